import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useAccount } from '@/session';

import { getSyncState, type SyncSnapshot, type SyncState } from './syncState';
import type { Outbox, OutboxState } from './types';

/** The selected value is compared shallowly. */
export function useOutboxState<Selection>(selector: (state: OutboxState) => Selection): Selection {
  return useStore(useAccount().outbox.store, useShallow(selector));
}

export function useSyncSnapshot(): SyncSnapshot {
  return useOutboxState(({ operations, notices, isOnline }) => ({ operations, notices, isOnline }));
}

export function useCommands<Commands>(createCommands: (outbox: Outbox) => Commands): Commands {
  const { outbox } = useAccount();
  return useMemo(() => createCommands(outbox), [createCommands, outbox]);
}

/** For a quote, a client or a library item. A list row that calls it renders only when its own state changes. */
export function useSyncState(recordId: string): SyncState {
  return useOutboxState((state) => getSyncState(state, recordId));
}

/** Counts the records and dictations that signing out would lose. */
export function useUnsyncedCount(): number {
  return useOutboxState(
    ({ operations, dictations }) => new Set(operations.map(({ recordId }) => recordId)).size + dictations.length,
  );
}

function createItemCache<Item extends { id: string }>() {
  let itemsById = new Map<string, Item>();
  return (items: Item[]): Item[] => {
    itemsById = new Map(items.map((item) => [item.id, replaceEqualDeep(itemsById.get(item.id), item)]));
    return [...itemsById.values()];
  };
}

/** Returns a function that keeps the reference of each item whose content is unchanged, for memoized rows. */
export function useItemCache<Item extends { id: string }>() {
  const [reuseItems] = useState(createItemCache<Item>);
  return reuseItems;
}
