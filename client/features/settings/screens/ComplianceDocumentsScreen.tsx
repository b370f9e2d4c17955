import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function ComplianceDocumentsScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('documents.title')} />;
}
