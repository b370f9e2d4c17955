import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { AppStage } from '@/navigation/routes';

/** Opens Dictation over the tabs when onboarding ends. Neither route is registered before `stage` is `ready`. */
export function useOpenFirstDictation(stage: AppStage): void {
  const navigation = useNavigation();
  const previousStageRef = useRef(stage);

  useEffect(() => {
    if (previousStageRef.current === 'onboarding' && stage === 'ready') {
      navigation.navigate('Dictation');
    }
    previousStageRef.current = stage;
  }, [navigation, stage]);
}
