import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { toDataResult, type DataResult } from '@/api/dataResult';
import { getDictationQuery } from '@/api/queries';
import type { Dictation } from '@/api/types';
import { useApi } from '@/session';
import { createDictationCommands } from '@/sync/dictationCommands';
import { useCommands, useOutboxState, useSyncSnapshot } from '@/sync/hooks';
import { isRejected } from '@/sync/operationQueue';
import { listDictationPrerequisites } from '@/sync/runDictation';
import { getNetworkFailure, type SyncSnapshot } from '@/sync/syncState';
import type { PendingDictation } from '@/sync/types';

/**
 * - `waiting`: offline, or retrying after `failure`. It completes by itself.
 * - `rejected`: the request was refused for `failure`. After a 402 it resumes with the purchase.
 * - `failed`: the analysis ended with `error`; `transcript` is kept when there is one.
 */
export interface PendingDictationView extends PendingDictation {
  status: 'recording' | 'analyzing' | 'waiting' | 'rejected' | 'failed';
}

type DictationProgress = PendingDictationView | { status: 'done'; quoteId: string };

function toDictationView(
  dictation: PendingDictation,
  dictations: PendingDictation[],
  snapshot: SyncSnapshot,
): PendingDictationView {
  if (dictation.stage !== 'queued') {
    return { ...dictation, status: dictation.stage };
  }
  if (isRejected(dictation)) {
    return { ...dictation, status: 'rejected' };
  }
  const prerequisites = listDictationPrerequisites({ ...snapshot, dictations }, dictation.id);
  const failedEntry = [dictation, ...prerequisites].find((entry) => entry.failure);
  const failure = getNetworkFailure(snapshot) ?? failedEntry?.failure ?? null;
  return { ...dictation, status: failure ? 'waiting' : 'analyzing', failure };
}

function useDictationViews(): PendingDictationView[] {
  const dictations = useOutboxState((state) => state.dictations);
  const snapshot = useSyncSnapshot();
  return useMemo(
    () => dictations.map((dictation) => toDictationView(dictation, dictations, snapshot)),
    [dictations, snapshot],
  );
}

/** Lists the dictations that have not become a draft yet, newest first. */
export function usePendingDictations(): PendingDictationView[] {
  const dictations = useDictationViews();
  return useMemo(() => dictations.filter(({ status }) => status !== 'recording').reverse(), [dictations]);
}

/** Returns null for an unknown or discarded dictation. When it is `done`, open `quoteId`: it can be a new draft. */
export function useDictationProgress(dictationId: string | undefined): DictationProgress | null {
  const pendingDictation = useDictationViews().find(({ id }) => id === dictationId);
  const quoteId = useOutboxState(({ dictatedQuoteIds }) => dictationId && dictatedQuoteIds[dictationId]);
  return useMemo(() => pendingDictation ?? (quoteId ? { status: 'done', quoteId } : null), [pendingDictation, quoteId]);
}

/** Loads the transcript and result behind a line's `dictationId`. */
export function useDictationResult(dictationId: string): DataResult<Dictation> {
  const query = useQuery(getDictationQuery(useApi(), dictationId));
  return toDataResult(query, query.data);
}

export function useDictationCommands() {
  return useCommands(createDictationCommands);
}
