import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { SkeletonList } from '@/components/Skeleton';
import { StackPage } from '@/components/StackPage';
import { spacing } from '@/constants/theme';
import type { PlanId } from '@/services';

import { usePlans } from '../queries';
import { useCheckout } from '../useCheckout';
import { PaywallBenefits } from './PaywallBenefits';
import { PaywallTerms } from './PaywallTerms';
import { PlanPicker } from './PlanPicker';

const NOTICE_TONES = {
  cancelled: 'neutral',
  pending: 'info',
  failed: 'danger',
  activationDelayed: 'info',
  activationFailed: 'danger',
} as const;

export function SubscriptionOffer() {
  const { t } = useTranslation(['billing', 'common']);
  const { data: plans = [], isFetching, isPaused, refetch } = usePlans();
  const { purchasePlan, isBusy, notice } = useCheckout();
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];

  function renderPlans() {
    if (plan) {
      return <PlanPicker plans={plans} value={plan.id} onChange={setPlanId} />;
    }
    if (isFetching) {
      return <SkeletonList rowCount={2} />;
    }
    return (
      <Banner
        tone="warning"
        title={t('plans.unavailableTitle')}
        message={t(isPaused ? 'common:states.offlineMessage' : 'storeUnavailable')}
        action={{ label: t('common:actions.retry'), icon: 'refresh-cw', onPress: () => refetch() }}
      />
    );
  }

  const footer = plan ? (
    <>
      {notice && (
        <Banner
          tone={NOTICE_TONES[notice]}
          title={t(`purchase.${notice}.title`)}
          message={t(`purchase.${notice}.message`)}
        />
      )}
      <OnlineActionFooter
        label={t('paywall.subscribeWithPrice', { price: plan.displayPrice, period: t(`plans.${plan.id}.period`) })}
        loading={isBusy}
        onPress={() => purchasePlan(plan.id)}
      />
    </>
  ) : null;

  return (
    <StackPage leftAction="close" footer={footer} contentStyle={styles.content}>
      <PaywallBenefits />
      {renderPlans()}
      <PaywallTerms />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
