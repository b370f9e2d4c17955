import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width, borderRadius = radii.card }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, !isMotionReduced && animations.pulse]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
}

/** The loading state of a list or a detail screen. */
export function SkeletonList({ rowCount = 4 }: SkeletonListProps) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.titleRow}>
            <Skeleton width="45%" height={16} />
            <Skeleton width="22%" height={16} />
          </View>
          <Skeleton width="65%" height={12} />
          <Skeleton width="35%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const animations = css.create({
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
