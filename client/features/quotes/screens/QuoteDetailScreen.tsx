import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function QuoteDetailScreen() {
  const { t } = useTranslation('quotes');

  return <StackPage title={t('title')} />;
}
