import { useTranslation } from 'react-i18next';

import { TabPage } from '@/components/TabPage';

export function LibraryScreen() {
  const { t } = useTranslation('library');

  return <TabPage title={t('title')} />;
}
