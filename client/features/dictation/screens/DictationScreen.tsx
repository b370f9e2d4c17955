import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function DictationScreen() {
  const { t } = useTranslation('dictation');

  return <StackPage title={t('title')} leftAction="close" />;
}
