import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

export function PendingConnectionChip() {
  const { t } = useTranslation();

  return <Chip icon="wifi-off" label={t('states.pendingConnection')} />;
}
