import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import type { RecordingStore } from '../recording/recordingSession';

const BAR_WIDTH = 4;
const MIN_BAR_SCALE = 0.08;
const TIMING_CONFIG = { duration: 100 };

interface LevelMeterProps {
  store: RecordingStore;
  /** Must not change while the meter is mounted. */
  barCount: number;
  height: number;
}

/** One bar a buffer, newest last. Levels reach the bars through a shared value, so a buffer causes no render. */
export const LevelMeter = memo(function LevelMeter({ store, barCount, height }: LevelMeterProps) {
  const levels = useSharedValue(Array<number>(barCount).fill(0));

  useEffect(
    () =>
      store.subscribe(({ sampleCount, audioLevel }, previousState) => {
        if (sampleCount !== previousState.sampleCount) {
          levels.set((previousLevels) => [...previousLevels.slice(1), audioLevel]);
        }
      }),
    [store, levels],
  );

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {Array.from({ length: barCount }, (_, index) => (
        <LevelBar key={index} levels={levels} index={index} />
      ))}
    </View>
  );
});

interface LevelBarProps {
  levels: SharedValue<number[]>;
  index: number;
}

function LevelBar({ levels, index }: LevelBarProps) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    // Squaring separates syllables, whose levels in decibels are close.
    const scale = Math.max((levels.get()[index] ?? 0) ** 2, MIN_BAR_SCALE);
    return { transform: [{ scaleY: withTiming(scale, TIMING_CONFIG) }] };
  });

  return <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
