import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function QuoteSettingsScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('quote.title')} />;
}
