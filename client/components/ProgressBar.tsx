import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const animatedStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, animatedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
