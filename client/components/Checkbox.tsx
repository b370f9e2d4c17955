import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldLayout } from '@/components/FieldLayout';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps) {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.textSecondary };

  return (
    <FieldLayout error={error} style={styles.field}>
      <SpringPressable
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        pressedScale={1}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, boxColors]}>{value && <Icon name="check" size={16} tone="onPrimary" />}</View>
        <AppText style={styles.label}>{label}</AppText>
      </SpringPressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  box: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: 6 },
  label: { flex: 1 },
});
