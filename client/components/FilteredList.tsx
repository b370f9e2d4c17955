import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DataResult } from '@/api/dataResult';
import { Banner } from '@/components/Banner';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { FilterPills } from '@/components/FilterPills';
import { NoResultsState } from '@/components/NoResultsState';
import { SkeletonList } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import { useTabContentStyle } from '@/hooks/useTabContentStyle';

interface FilteredListProps<Row, Status> {
  list: DataResult<Row[]> & { isFetchingNextPage?: boolean; fetchNextPage?(): void };
  renderRow: (row: Row) => ReactElement;
  /** Scrolls with the list, above the filters. It is hidden during a search. */
  header?: ReactNode;
  /** Scrolls with the list, under the rows. It is hidden during a search. */
  footer?: ReactNode;
  /** The first option selects every record. */
  filters: {
    options: readonly { value: Status; label: string; count?: number }[];
    value: Status;
    onChange: (value: Status) => void;
  };
  search: string;
  /** Shown when the account has no record at all. */
  emptyState: ReactElement | null;
  /** Refetches the data of `header` on a pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
}

/** A virtualized list with its filters and states, for a `TabPage` with `scrollable={false}`. */
export function FilteredList<Row extends { id: string }, Status>(props: FilteredListProps<Row, Status>) {
  const { list, renderRow, header, footer, filters, search, emptyState, onRefresh, hasFloatingButton = false } = props;
  const { t } = useTranslation();
  const contentStyle = useTabContentStyle({ hasFloatingButton });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  const [defaultFilter] = filters.options;
  const isSearching = search.trim() !== '';
  const isFiltered = defaultFilter !== undefined && filters.value !== defaultFilter.value;
  const hasNoRecords = list.data?.length === 0 && !isSearching && !isFiltered;
  const hasFailedUnfiltered = list.status === 'error' && !isFiltered;

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([list.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (list.status !== 'ready') {
      return <DataPlaceholder result={{ ...list, refetch: refreshList }} />;
    }
    if (isFiltered) {
      return (
        <EmptyState
          icon="inbox"
          tone="neutral"
          title={t('list.emptyFilterTitle')}
          message={t('list.emptyFilterMessage')}
          action={{ label: t('list.clearFilter'), onPress: () => filters.onChange(defaultFilter.value) }}
        />
      );
    }
    return isSearching ? <NoResultsState /> : emptyState;
  }

  return (
    <FlashList
      ref={listRef}
      data={list.data}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isSearching && header}
          {!hasNoRecords && !hasFailedUnfiltered && <FilterPills {...filters} />}
          {list.data && list.error && (
            <Banner
              tone="warning"
              message={t('list.refreshFailed')}
              action={{ label: t('actions.retry'), icon: 'refresh-cw', onPress: refreshList }}
            />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <>
          {list.isFetchingNextPage && <SkeletonList rowCount={1} />}
          {!isSearching && footer}
        </>
      }
      onEndReached={list.fetchNextPage}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      // The default would scroll to follow a row that a filter or an edit has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
