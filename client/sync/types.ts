import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { ApiClient } from '@/api/client';
import type { ApiFailure } from '@/api/errors';
import type { Client, Dictation, LibraryItem } from '@/api/types';
import type { Services } from '@/services';

import type { Draft } from './draft';

export type SendChannel = 'sms' | 'email';

/** A save carries the whole record. `revision` is the server's revision that the change is based on, if it has one. */
export type Change = { recordId: string } & (
  | { type: 'saveClient'; record: Client; isNew: boolean }
  | { type: 'deleteClient' }
  | { type: 'saveLibraryItem'; record: LibraryItem; isNew: boolean }
  | { type: 'deleteLibraryItem'; notBefore: number }
  | { type: 'saveDraft'; draft: Draft; updatedAt: string; revision: number | null }
  | { type: 'deleteDraft'; revision: number | null }
  | { type: 'sendQuote'; channel: SendChannel; clientId: string | null; revision: number | null }
);

export type Operation = Change & {
  /** Sent as the `Idempotency-Key` header. */
  id: string;
  /** The server may have applied the operation, so it must be replayed unchanged until a response arrives. */
  isAttempted: boolean;
  /** The result of the last attempt. */
  failure: ApiFailure | null;
};

export type OperationOfType<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

export interface PendingDictation {
  id: string;
  /** Equals `id`, unless the audio was uploaded again after the server failed to transcribe it. */
  serverId: string;
  quoteId: string;
  clientId: string | null;
  createdAt: string;
  stage: 'recording' | 'queued' | 'failed';
  fileName: string | null;
  /** When set, it is analysed instead of the audio. */
  transcript: string | null;
  isCorrection: boolean;
  /** The result that the quote already received, when a transcript is analysed again. */
  previousResult: Dictation | null;
  /** Why `stage` is `failed`. */
  error: Dictation['error'];
  /** The result of the last request. */
  failure: ApiFailure | null;
}

/** A refused operation that left the outbox, kept until the user has read about it. */
export interface Notice {
  id: string;
  /** The last operation that the record had queued. */
  operationType: Operation['type'];
  recordId: string;
  failure: ApiFailure;
  /** The new draft that holds the local changes. */
  copyId: string | null;
}

export interface PersistedOutbox {
  /** Oldest first. The last save of a record is its local copy. */
  operations: Operation[];
  dictations: PendingDictation[];
  notices: Notice[];
}

export interface OutboxState extends PersistedOutbox {
  isOnline: boolean;
  /** Writes to the phone's storage that failed since the last one that succeeded. */
  failedWriteCount: number;
  /** New drafts that were never edited, by quote id. */
  blankDrafts: Record<string, Draft | undefined>;
  /** The quote that received each completed dictation, by dictation id. */
  dictatedQuoteIds: Record<string, string>;
}

export interface OutboxContext {
  store: StoreApi<OutboxState>;
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  /** Resolves once the current state is stored, or its write has failed. */
  flushStorage(): Promise<void>;
}

export interface Outbox extends OutboxContext {
  startSync(): void;
  stopSync(): Promise<void>;
  /** Retries at once everything that waits after a retryable failure. */
  resetBackoff(): void;
}
