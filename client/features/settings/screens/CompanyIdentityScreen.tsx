import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function CompanyIdentityScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('identity.title')} />;
}
