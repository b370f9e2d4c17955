import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function SignInScreen() {
  const { t } = useTranslation('auth');

  return <StackPage title={t('title')} leftAction="none" />;
}
