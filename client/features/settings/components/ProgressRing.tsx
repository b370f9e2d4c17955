import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const STROKE_WIDTH = 4;
const CENTER = sizes.tile / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressRing({ progress, label }: ProgressRingProps) {
  const { colors, tones } = useTheme();

  return (
    <View style={styles.container}>
      <Svg width={sizes.tile} height={sizes.tile} style={styles.ring}>
        <Circle {...CIRCLE_PROPS} stroke={tones.accent.fill} />
        <Circle {...CIRCLE_PROPS} stroke={colors.accent} strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]} />
      </Svg>
      <AppText variant="captionStrong" tone="accent" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: sizes.tile, height: sizes.tile, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
