import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntitlementQuery } from '@/api/queries';
import { Button } from '@/components/Button';
import { StackPage } from '@/components/StackPage';
import { SuccessState } from '@/components/SuccessState';
import type { RootScreenProps } from '@/navigation/routes';
import { useApi } from '@/session';

import { SubscriptionOffer } from '../components/SubscriptionOffer';
import { notifyPaywallClose } from '../paywallRequest';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation(['billing', 'common']);
  // The cache can still say `active` when a 402 has opened this screen.
  const { data: entitlement, isFetchedAfterMount } = useQuery({
    ...getEntitlementQuery(useApi()),
    refetchOnMount: 'always',
  });

  useEffect(() => notifyPaywallClose, []);

  if (entitlement?.state !== 'active' || !isFetchedAfterMount) {
    return <SubscriptionOffer />;
  }

  return (
    <StackPage leftAction="none" footer={<Button label={t('common:actions.continue')} onPress={navigation.goBack} />}>
      <SuccessState title={t('paywall.successTitle')} message={t('paywall.successMessage')} />
    </StackPage>
  );
}
