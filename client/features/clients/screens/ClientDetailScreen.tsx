import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function ClientDetailScreen() {
  const { t } = useTranslation('clients');

  return <StackPage title={t('detailTitle')} />;
}
