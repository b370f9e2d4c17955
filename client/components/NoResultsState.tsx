import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoResultsState() {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
    />
  );
}
