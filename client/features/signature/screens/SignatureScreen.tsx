import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function SignatureScreen() {
  const { t } = useTranslation('signature');

  return <StackPage title={t('title')} leftAction="close" />;
}
