import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuoteRow, Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { FilterPills } from '@/components/FilterPills';
import { SkeletonList } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import { InvoiceListRow } from '@/features/invoices/components/InvoiceListRow';
import { useInvoiceList } from '@/features/invoices/queries';
import { QuoteListRow } from '@/features/quotes/components/QuoteListRow';
import { useQuoteList } from '@/features/quotes/queries';

const DOCUMENT_TYPES = ['quotes', 'invoices'] as const;

type HistoryRow = QuoteRow | Schemas['InvoiceRow'];

interface ClientHistoryListProps {
  clientId: string;
  /** Scrolls with the list. */
  header: ReactNode;
}

/** The quotes or the invoices of a client, paged. */
export function ClientHistoryList({ clientId, header }: ClientHistoryListProps) {
  const { t } = useTranslation('clients');
  const [documentType, setDocumentType] = useState<(typeof DOCUMENT_TYPES)[number]>('quotes');
  const lists = { quotes: useQuoteList({ clientId }), invoices: useInvoiceList({ clientId }) };
  const list = lists[documentType];
  const options = DOCUMENT_TYPES.map((value) => ({ value, label: t(`history.${value}.title`) }));

  function renderEmptyList() {
    switch (list.status) {
      case 'ready':
        return <Banner tone="neutral" icon="file-text" message={t(`history.${documentType}.empty`)} />;
      case 'offline':
        return <Banner tone="neutral" icon="wifi-off" message={t('history.offline')} />;
      default:
        return <DataPlaceholder result={list} />;
    }
  }

  return (
    <FlashList<HistoryRow>
      data={list.data}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {'validUntil' in item ? (
            <QuoteListRow quote={item} showClientName={false} />
          ) : (
            <InvoiceListRow invoice={item} showClientName={false} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <FilterPills options={options} value={documentType} onChange={setDocumentType} />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={list.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      onEndReached={list.fetchNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
