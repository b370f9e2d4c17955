import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { StackPage } from '@/components/StackPage';
import type { RootScreenProps } from '@/navigation/routes';

import { QuoteDetail } from '../detail/QuoteDetail';
import { useQuote } from '../queries';

/** Opens the editor instead when the quote is a draft, so a link to a quote need not know its status. */
export function QuoteDetailScreen({ route, navigation }: RootScreenProps<'QuoteDetail'>) {
  const { quoteId } = route.params;
  const { t } = useTranslation(['quoteDetail', 'editor']);
  const result = useQuote(quoteId);
  const view = result.data;
  const isDraft = view?.status === 'draft';

  useEffect(() => {
    if (isDraft) {
      navigation.replace('QuoteEditor', { quoteId });
    }
  }, [isDraft, navigation, quoteId]);

  if (view?.serverQuote && !isDraft) {
    return <QuoteDetail key={quoteId} view={view} quote={view.serverQuote} />;
  }
  return (
    <StackPage title={t('title')}>
      <DataPlaceholder result={result} />
      {view === null && (
        <EmptyState
          icon="file-minus"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('editor:notFound.back'), onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
