import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toDataResult, type DataResult } from '@/api/dataResult';
import { getLibraryItemsQuery } from '@/api/queries';
import type { LibraryItem } from '@/api/types';
import { sortByText } from '@/lib/sorting';
import { useApi } from '@/session';
import { useCommands, useOutboxState } from '@/sync/hooks';
import { mergeLibraryItems } from '@/sync/localCopies';
import { createLibraryCommands } from '@/sync/recordCommands';

function sortByUsage(items: LibraryItem[]): LibraryItem[] {
  return sortByText(items, ({ label }) => label).sort((first, second) => second.usageCount - first.usageCount);
}

/** Lists every item, most used first, unsynced changes included. */
export function useLibraryItems(): DataResult<LibraryItem[]> {
  const query = useQuery(getLibraryItemsQuery(useApi()));
  const operations = useOutboxState((state) =>
    state.operations.filter(({ type }) => type === 'saveLibraryItem' || type === 'deleteLibraryItem'),
  );
  const items = useMemo(() => sortByUsage(mergeLibraryItems(query.data ?? [], operations)), [query.data, operations]);
  return toDataResult(query, query.data || items.length > 0 ? items : undefined);
}

export function useLibraryCommands() {
  return useCommands(createLibraryCommands);
}
