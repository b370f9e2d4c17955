import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/TabPage';

export function ClientsScreen() {
  const { t } = useTranslation('clients');

  return <TabPage title={t('title')} />;
}
