import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toDataResult, type DataResult } from '@/api/dataResult';
import { getClientsQuery } from '@/api/queries';
import type { Client } from '@/api/types';
import { sortByText } from '@/lib/sorting';
import { useApi } from '@/session';
import { useCommands, useOutboxState } from '@/sync/hooks';
import { mergeClients } from '@/sync/localCopies';
import { createClientCommands } from '@/sync/recordCommands';

/** Lists every client by name, unsynced changes included. */
export function useClients(): DataResult<Client[]> {
  const query = useQuery(getClientsQuery(useApi()));
  const operations = useOutboxState((state) =>
    state.operations.filter(({ type }) => type === 'saveClient' || type === 'deleteClient'),
  );
  const clients = useMemo(
    () => sortByText(mergeClients(query.data ?? [], operations), ({ name }) => name),
    [query.data, operations],
  );
  return toDataResult(query, query.data || clients.length > 0 ? clients : undefined);
}

/** The data is null when the client was deleted. */
export function useClient(clientId: string): DataResult<Client | null> {
  const result = useClients();
  return result.status === 'ready'
    ? { ...result, data: result.data.find(({ id }) => id === clientId) ?? null }
    : result;
}

export function useClientCommands() {
  return useCommands(createClientCommands);
}
