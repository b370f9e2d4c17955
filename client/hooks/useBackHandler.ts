import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button while the component is mounted. The component mounted last has priority. */
export function useBackHandler(onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
