import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/TabPage';

export function QuotesScreen() {
  const { t } = useTranslation('quotes');

  return <TabPage title={t('title')} />;
}
