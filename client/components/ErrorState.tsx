import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({ title, message, onRetry, retrying }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-triangle"
      tone="danger"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('states.errorMessage')}
      action={{ label: t('actions.retry'), icon: 'refresh-cw', onPress: onRetry, loading: retrying }}
    />
  );
}
