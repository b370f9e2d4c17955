import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';
import { useTheme } from '@/hooks/useTheme';

export interface FloatingButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, accessibilityLabel = label, onPress }: FloatingButtonProps) {
  const { colors, shadows } = useTheme();
  const bottom = useTabBarHeight() + spacing.lg;

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      pressedScale={0.9}
      haptic="medium"
      style={[styles.button, { bottom, backgroundColor: colors.primary, boxShadow: shadows.primary }]}
    >
      <Icon name={icon} size={22} tone="onPrimary" />
      <AppText variant="bodyStrong" tone="onPrimary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.floatingButton,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xxl,
    borderRadius: radii.pill,
  },
});
