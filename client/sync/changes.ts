import { queryKeys } from '@/api/queryKeys';
import type { Company, Quote } from '@/api/types';

import { createBlankDraft, type Draft } from './draft';
import { mergeQuote } from './localCopies';
import { appendOperation, createOperation } from './operationQueue';
import type { Change, OutboxContext, OutboxState } from './types';

export function getCachedQuote({ queryClient }: OutboxContext, quoteId: string) {
  return queryClient.getQueryData<Quote | null>(queryKeys.quote(quoteId));
}

export function getLocalQuote(context: OutboxContext, quoteId: string) {
  return mergeQuote(quoteId, getCachedQuote(context, quoteId), context.store.getState());
}

/** Returns null when the quote is unknown, deleted, issued or locked by a queued send. */
export function getEditableDraft(context: OutboxContext, quoteId: string): Draft | null {
  const quote = getLocalQuote(context, quoteId);
  const status = getCachedQuote(context, quoteId)?.status ?? 'draft';
  return quote && status === 'draft' && !quote.isLockedBySend ? quote.draft : null;
}

export function createDefaultDraft({ queryClient }: OutboxContext, clientId: string | null): Draft {
  const company = queryClient.getQueryData<Company | null>(queryKeys.company);
  if (!company) {
    throw new Error('A draft requires a completed onboarding');
  }
  return createBlankDraft(company, clientId);
}

export function createDraftChange(context: OutboxContext, quoteId: string, draft: Draft): Change {
  const revision = getLocalQuote(context, quoteId)?.revision ?? null;
  return { type: 'saveDraft', recordId: quoteId, draft, revision, updatedAt: new Date().toISOString() };
}

/** Queues `change`. `otherState` is set in the same update, so that storage holds both or neither. */
export function enqueueChange({ store, services }: OutboxContext, change: Change, otherState?: Partial<OutboxState>) {
  store.setState(({ operations, blankDrafts }) => ({
    ...otherState,
    operations: appendOperation(operations, createOperation(services.generateId(), change)),
    blankDrafts: { ...blankDrafts, [change.recordId]: undefined },
  }));
}
