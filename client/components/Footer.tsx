import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** The action bar of `StackPage` and `Sheet`. */
export function Footer({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <View
      style={[styles.footer, { paddingBottom, backgroundColor: colors.card, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
