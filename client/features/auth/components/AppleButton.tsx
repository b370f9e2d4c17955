import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useServices } from '@/services';

interface AppleButtonProps {
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Adds the loading and disabled states that the system's button lacks. */
export function AppleButton({ loading, disabled, onPress }: AppleButtonProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { AppleSignInButton } = useServices();

  if (!AppleSignInButton) {
    return null;
  }
  if (loading) {
    return <ActivityIndicator aria-label={t('states.loading')} style={styles.indicator} />;
  }
  return (
    <View style={disabled && styles.disabled}>
      <AppleSignInButton height={sizes.button} isDarkTheme={isDark} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { height: sizes.button },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
});
