import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useEntitlement } from '@/session';

const WARNING_DAY_COUNT = 2;

/** Renders nothing outside the last two days of the trial. */
export function TrialBanner() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { tones } = useTheme();
  const { data: entitlement } = useEntitlement();

  if (entitlement?.state !== 'trial' || entitlement.trialDaysLeft > WARNING_DAY_COUNT) {
    return null;
  }

  return (
    <SpringPressable
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.banner, { backgroundColor: tones.warning.surface }]}
    >
      <Icon name="clock" tone="warning" />
      <AppText variant="small" tone="warning" style={styles.message}>
        {t('trialBanner', { count: entitlement.trialDaysLeft })}
      </AppText>
      <AppText variant="smallStrong" tone="warning" style={styles.action}>
        {t('upgrade')}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
