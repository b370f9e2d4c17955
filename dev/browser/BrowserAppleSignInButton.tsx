import FontAwesome from '@expo/vector-icons/FontAwesome';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import type { AppleSignInButtonProps } from '@/services';

export function BrowserAppleSignInButton({ height, isDarkTheme, onPress }: AppleSignInButtonProps) {
  const [backgroundColor, color] = isDarkTheme ? ['white', 'black'] : ['black', 'white'];

  return (
    <SpringPressable onPress={onPress} style={[styles.button, { height, backgroundColor }]}>
      <FontAwesome name="apple" size={22} color={color} aria-hidden />
      <AppText variant="bodyStrong" style={{ color }}>
        Continuer avec Apple
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radii.pill,
  },
});
