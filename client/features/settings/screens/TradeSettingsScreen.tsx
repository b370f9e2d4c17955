import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function TradeSettingsScreen() {
  const { t } = useTranslation('settings');

  return <StackPage title={t('trade.title')} />;
}
