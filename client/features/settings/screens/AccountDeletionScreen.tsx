import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function AccountDeletionScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('deletion.title')} />;
}
