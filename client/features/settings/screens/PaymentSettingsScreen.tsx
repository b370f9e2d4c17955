import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function PaymentSettingsScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('payment.title')} />;
}
