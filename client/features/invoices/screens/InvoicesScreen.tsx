import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/TabPage';

export function InvoicesScreen() {
  const { t } = useTranslation('invoices');

  return <TabPage title={t('title')} />;
}
