import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function InvoiceDetailScreen() {
  const { t } = useTranslation('invoices');

  return <StackPage title={t('kinds.final')} />;
}
