import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/TabPage';

export function SettingsScreen() {
  const { t } = useTranslation('settings');

  return <TabPage title={t('title')} />;
}
