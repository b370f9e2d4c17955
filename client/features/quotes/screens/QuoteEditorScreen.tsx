import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function QuoteEditorScreen() {
  const { t } = useTranslation('editor');

  return <StackPage title={t('title')} />;
}
