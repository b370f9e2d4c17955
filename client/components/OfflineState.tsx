import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry?: () => void;
}

/** Replaces content that is not cached and cannot be fetched without a network. */
export function OfflineState({ message, onRetry }: OfflineStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="wifi-off"
      tone="neutral"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
