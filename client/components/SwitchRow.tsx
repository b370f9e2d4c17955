import { StyleSheet, Switch, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the control; the native switch only displays `value`. */
export function SwitchRow({ label, help, value, onChange, disabled, style }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <SpringPressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={help}
      disabled={disabled}
      pressedScale={1}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {help ? (
          <AppText variant="small" tone="secondary">
            {help}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
        />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
