import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { googleButtonColors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { GoogleLogo } from './GoogleLogo';

interface GoogleButtonProps {
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function GoogleButton({ loading, disabled, onPress }: GoogleButtonProps) {
  const { t } = useTranslation('auth');
  const { color, ...surfaceColors } = googleButtonColors[useTheme().isDark ? 'dark' : 'light'];
  const label = t('googleButton');

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, surfaceColors]}
    >
      <View style={styles.logo}>
        {loading ? <ActivityIndicator color={color} aria-hidden /> : <GoogleLogo size={20} />}
      </View>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={[styles.label, { color }]}>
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
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  logo: { width: 24, alignItems: 'center' },
  label: { flexShrink: 1 },
});
