import { StyleSheet, View } from 'react-native';

import { AppText, type TextTone } from '@/components/AppText';
import { spacing } from '@/constants/theme';

interface ValueRowProps {
  label: string;
  value: string;
  emphasized?: boolean;
  valueTone?: TextTone;
}

/** A label and its right-aligned value, as in a totals card. */
export function ValueRow({ label, value, emphasized, valueTone }: ValueRowProps) {
  const variant = emphasized ? 'bodyStrong' : 'small';

  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} tone={emphasized ? 'default' : 'secondary'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} tone={valueTone} align="right" tabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
