import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function ControlPanel({ children }: PropsWithChildren) {
  const { colors, shadows } = useTheme();
  const paddingTop = useIsCompactHeight() ? spacing.md : spacing.xxl;
  const paddingBottom = useSafeAreaInsets().bottom + paddingTop;

  return (
    <View style={[styles.panel, { paddingTop, paddingBottom, backgroundColor: colors.card, boxShadow: shadows.bar }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
