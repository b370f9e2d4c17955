import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import { i18n } from '@/i18n';
import { formatShortDate, getParisDate } from '@/lib/dates';
import { useEntitlement } from '@/session';

import { useOpenSubscriptionManagement } from '../purchases';

const CARD_HEIGHT = 80;

function describeEntitlement({ state, plan, expiresAt, trialDaysLeft }: Entitlement): {
  title: string;
  detail: string;
} {
  const t = i18n.getFixedT(null, 'billing');
  if (state === 'trial') {
    return { title: t('status.trialTitle'), detail: t('status.trialDetail', { count: trialDaysLeft }) };
  }
  if (state === 'active' && plan && expiresAt) {
    const date = formatShortDate(getParisDate(expiresAt));
    return {
      title: t('status.activeTitle'),
      detail: t('status.activeDetail', { plan: t(`plans.${plan}.name`), date }),
    };
  }
  return { title: t(plan ? 'status.expiredPlanTitle' : 'status.expiredTrialTitle'), detail: t('status.expiredDetail') };
}

export function SubscriptionCard() {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const { data: entitlement, isFetching, refetch } = useEntitlement();

  if (!entitlement) {
    const retryAction = { label: t('common:actions.retry'), icon: 'refresh-cw', onPress: () => refetch() } as const;
    return isFetching ? (
      <Skeleton height={CARD_HEIGHT} />
    ) : (
      <Banner tone="neutral" message={t('status.unavailable')} action={retryAction} />
    );
  }
  const { title, detail } = describeEntitlement(entitlement);

  return (
    <GradientCard style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" tone="onPrimary">
          {title}
        </AppText>
        <AppText variant="small" tone="onPrimary">
          {detail}
        </AppText>
      </View>
      {entitlement.state === 'active' ? (
        <Button
          label={t('status.manage')}
          accessibilityLabel={t('status.manageLabel')}
          variant="onPrimary"
          size="small"
          onPress={openSubscriptionManagement}
        />
      ) : (
        <Button label={t('upgrade')} variant="onPrimary" size="small" onPress={() => navigation.navigate('Paywall')} />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CARD_HEIGHT,
    padding: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: 120 },
});
