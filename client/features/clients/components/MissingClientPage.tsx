import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { DataResult } from '@/api/dataResult';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { StackPage } from '@/components/StackPage';

interface MissingClientPageProps {
  result: DataResult<unknown>;
}

/** The page of a client that is not loaded yet, or was deleted. */
export function MissingClientPage({ result }: MissingClientPageProps) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();

  return (
    <StackPage title={t('detail.title')}>
      {result.status === 'ready' ? (
        <EmptyState
          icon="user-x"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.back'), onPress: navigation.goBack }}
        />
      ) : (
        <DataPlaceholder result={result} />
      )}
    </StackPage>
  );
}
