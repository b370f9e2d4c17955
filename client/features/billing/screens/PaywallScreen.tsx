import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function PaywallScreen() {
  const { t } = useTranslation('billing');

  return <StackPage title={t('paywall.title')} leftAction="close" />;
}
