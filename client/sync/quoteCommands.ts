import { replaceEqualDeep } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import type { Quote } from '@/api/types';

import { createDefaultDraft, createDraftChange, enqueueChange, getCachedQuote, getLocalQuote } from './changes';
import type { Draft } from './draft';
import { findLastOperation, isRejected } from './operationQueue';
import { cacheQuote, invalidateQuotes } from './queryCache';
import { requireSync, waitForSync } from './syncState';
import type { Outbox, SendChannel } from './types';

const SEND_WAIT_TIMEOUT_MS = 8000;

export function createQuoteCommands(outbox: Outbox) {
  const { store, services, queryClient } = outbox;

  /** Returns the id of a blank draft, which is saved at its first edit. */
  function createDraft(clientId: string | null = null): string {
    const quoteId = services.generateId();
    const draft = createDefaultDraft(outbox, clientId);
    store.setState(({ blankDrafts }) => ({ blankDrafts: { ...blankDrafts, [quoteId]: draft } }));
    return quoteId;
  }

  /** `getChanges` receives the latest draft. An edit that changes nothing, or of a deleted draft, is ignored. */
  function updateDraft(quoteId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
    const quote = getLocalQuote(outbox, quoteId);
    if (!quote) {
      return;
    }
    const draft: Draft = replaceEqualDeep(quote.draft, { ...quote.draft, ...getChanges(quote.draft) });
    if (draft === quote.draft) {
      return;
    }
    if (quote.isLockedBySend) {
      throw new Error(`quoteId=${quoteId} is locked by a queued send`);
    }
    enqueueChange(outbox, createDraftChange(outbox, quoteId, draft));
  }

  function deleteDraft(quoteId: string): void {
    const quote = getLocalQuote(outbox, quoteId);
    if (quote) {
      enqueueChange(outbox, { type: 'deleteDraft', recordId: quoteId, revision: quote.revision });
    }
  }

  /** Resolves with the server's quote once it and its client are synced. Rejects with an `ApiError` otherwise. */
  async function syncQuote(quoteId: string): Promise<Quote> {
    // A refused SMS or e-mail must not prevent the user from sharing or signing the quote instead.
    const send = findLastOperation(store.getState().operations, quoteId, 'sendQuote');
    if (send && isRejected(send)) {
      cancelSend(quoteId);
    }
    const displayedLineIds = new Set(getLocalQuote(outbox, quoteId)?.draft.lines.map(({ id }) => id));
    await requireSync(outbox, quoteId);
    const quote = getCachedQuote(outbox, quoteId);
    if (!quote) {
      throw new ApiError({ status: 422, code: 'lines_required', fieldErrors: [] });
    }
    // A dictation that completes meanwhile adds lines that the user has not seen, and so has not agreed to issue.
    if (quote.lines.some(({ id }) => !displayedLineIds.has(id))) {
      throw new ApiError({ status: 409, code: 'revision_conflict', fieldErrors: [] });
    }
    if (quote.clientId) {
      // Issuing copies the client's name and address into a PDF that is never rendered again.
      await requireSync(outbox, quote.clientId);
    }
    return quote;
  }

  /** `mayHaveBeenSent` is true when a request had already left and got no response. */
  function cancelSend(quoteId: string): { mayHaveBeenSent: boolean } {
    const send = findLastOperation(store.getState().operations, quoteId, 'sendQuote');
    store.setState(({ operations }) => ({ operations: operations.filter((operation) => operation !== send) }));
    const mayHaveBeenSent = send !== undefined && send.isAttempted && !isRejected(send);
    if (mayHaveBeenSent) {
      invalidateQuotes(queryClient);
    }
    return { mayHaveBeenSent };
  }

  /**
   * Resolves with `queued` when the send waits for the network. When the server refuses it at once, it rejects with an
   * `ApiError` and nothing stays queued. A quote has one queued send at most.
   */
  async function sendQuote(quoteId: string, channel: SendChannel): Promise<'sent' | 'queued'> {
    const quote = getLocalQuote(outbox, quoteId);
    if (!quote?.draft.lines.length) {
      throw new ApiError({ status: 422, code: 'lines_required', fieldErrors: [] });
    }
    if (!quote.isLockedBySend) {
      const { revision, draft } = quote;
      enqueueChange(outbox, { type: 'sendQuote', recordId: quoteId, channel, clientId: draft.clientId, revision });
    }
    const { status, failure } = await waitForSync(outbox, quoteId, SEND_WAIT_TIMEOUT_MS);
    if (status === 'rejected' || status === 'conflict') {
      cancelSend(quoteId);
      throw new ApiError(failure);
    }
    return status === 'synced' ? 'sent' : 'queued';
  }

  /** Call with the response of a request made outside the outbox, such as a signature or a duplication. */
  async function storeQuote(quote: Quote): Promise<void> {
    await cacheQuote(queryClient, quote.id, quote);
    invalidateQuotes(queryClient);
  }

  return { createDraft, updateDraft, deleteDraft, syncQuote, sendQuote, cancelSend, storeQuote };
}
