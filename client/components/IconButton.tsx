import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { TextTone } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: TextTone;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, tone, iconSize = 24, disabled, style }: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      pressedScale={0.9}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
