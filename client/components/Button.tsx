import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ButtonVariant = 'solid' | 'outline' | 'text' | 'destructive' | 'destructiveText' | 'onPrimary';
type ColorName = keyof Theme['colors'];

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName; border?: ColorName }> = {
  solid: { content: 'onPrimary', background: 'primary' },
  outline: { content: 'text', background: 'card', border: 'borderStrong' },
  text: { content: 'accent' },
  destructive: { content: 'onPrimary', background: 'destructive' },
  destructiveText: { content: 'danger' },
  onPrimary: { content: 'primary', background: 'onPrimary' },
};

/** A button that a component renders for its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  loading = false,
  variant = 'solid',
  size = 'regular',
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  const color = colors[content];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {loading ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
