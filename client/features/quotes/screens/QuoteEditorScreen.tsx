import { useTranslation } from 'react-i18next';

import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { StackPage } from '@/components/StackPage';
import type { RootScreenProps } from '@/navigation/routes';

import { DraftEditor } from '../editor/DraftEditor';
import { useQuote } from '../queries';

export function QuoteEditorScreen({ route, navigation }: RootScreenProps<'QuoteEditor'>) {
  const { t } = useTranslation('editor');
  const result = useQuote(route.params.quoteId);

  if (result.data) {
    return <DraftEditor key={result.data.id} quote={result.data} />;
  }
  return (
    <StackPage title={t('title')}>
      <DataPlaceholder result={result} />
      {result.data === null && (
        <EmptyState
          icon="trash-2"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.back'), onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
