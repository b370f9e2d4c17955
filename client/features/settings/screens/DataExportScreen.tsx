import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function DataExportScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('export.title')} />;
}
