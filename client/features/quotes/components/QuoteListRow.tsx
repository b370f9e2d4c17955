import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteRow } from '@/api/types';
import { Chip } from '@/components/Chip';
import { SyncStateChip } from '@/components/SyncStateChip';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { formatRelativeDate, getParisDate } from '@/lib/dates';
import { useSyncState } from '@/sync/hooks';

import { QuoteStatusChip } from './QuoteStatusChip';

interface QuoteListRowProps {
  quote: QuoteRow;
  /** When `false`, the work is the title of the row. */
  showClientName?: boolean;
}

/** Opens the editor for a draft, and the detail for an issued quote. */
export const QuoteListRow = memo(function QuoteListRow({ quote, showClientName = true }: QuoteListRowProps) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const syncState = useSyncState(quote.id);
  const date = formatRelativeDate(quote.issueDate ?? getParisDate(quote.updatedAt));
  const clientName = quote.clientName ?? quote.dictatedClientName ?? t('row.noClient');
  const workSummary = quote.title || quote.firstLabels.join(', ') || t('row.noLines');

  function renderNotice() {
    if (syncState.status === 'waiting' || syncState.status === 'rejected') {
      return <SyncStateChip syncState={syncState} />;
    }
    if (quote.hasUnseenAnswer) {
      return <Chip tone="accent" icon="bell" label={t('row.unseenAnswer')} />;
    }
    if (quote.hasFailedDelivery && quote.status === 'sent') {
      return <Chip tone="danger" icon="alert-circle" label={t('row.failedDelivery')} />;
    }
    return null;
  }

  return (
    <DocumentRow
      title={showClientName ? clientName : workSummary}
      description={showClientName ? workSummary : undefined}
      caption={quote.number ? `${quote.number} · ${date}` : date}
      cents={quote.totalTTC}
      statusChip={<QuoteStatusChip quote={quote} />}
      notice={renderNotice()}
      highlighted={quote.hasUnseenAnswer}
      onPress={() =>
        navigation.navigate(quote.status === 'draft' ? 'QuoteEditor' : 'QuoteDetail', { quoteId: quote.id })
      }
    />
  );
});
