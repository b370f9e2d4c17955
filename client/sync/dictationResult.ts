import { queryKeys } from '@/api/queryKeys';
import type { Dictation } from '@/api/types';

import { createDefaultDraft, createDraftChange, enqueueChange, getCachedQuote, getLocalQuote } from './changes';
import { MAX_LINE_COUNT, type Draft, type DraftLine } from './draft';
import type { OutboxContext, PendingDictation } from './types';

export function findDictation({ store }: OutboxContext, dictationId: string): PendingDictation | undefined {
  return store.getState().dictations.find(({ id }) => id === dictationId);
}

export function updateDictation({ store }: OutboxContext, dictationId: string, changes: Partial<PendingDictation>) {
  store.setState(({ dictations }) => ({
    dictations: dictations.map((pending) => (pending.id === dictationId ? { ...pending, ...changes } : pending)),
  }));
}

export function deleteRecording({ services }: OutboxContext, { fileName }: PendingDictation): void {
  if (fileName) {
    services.files.deleteRecording(fileName).catch((error) => console.warn(`Deleting ${fileName} failed`, error));
  }
}

/** Puts `newLines` where the dictation's former lines were, or at the end. */
function replaceDictatedLines(lines: DraftLine[], dictationId: string, newLines: DraftLine[]): DraftLine[] {
  const otherLines = lines.filter((line) => line.dictationId !== dictationId);
  const formerIndex = lines.findIndex((line) => line.dictationId === dictationId);
  const index = formerIndex === -1 ? lines.length : formerIndex;
  return [...otherLines.slice(0, index), ...newLines, ...otherLines.slice(index)];
}

/** A term that `previousResult` already had is not applied again, because the user may have edited it since. */
function mergeResult(draft: Draft, result: Dictation, lines: DraftLine[], previousResult: Dictation | null): Draft {
  const getNewTerm = <Name extends keyof Dictation>(name: Name) =>
    result[name] === previousResult?.[name] ? null : result[name];

  return {
    ...draft,
    lines: replaceDictatedLines(draft.lines, result.id, lines),
    clientId: getNewTerm('clientId') ?? draft.clientId,
    dictatedClientName: getNewTerm('clientName') ?? draft.dictatedClientName,
    validityDays: getNewTerm('validityDays') ?? draft.validityDays,
    discountPercent: getNewTerm('discountPercent') ?? draft.discountPercent,
    depositPercent: getNewTerm('depositPercent') ?? draft.depositPercent,
  };
}

/** The lines go to a new draft when the dictation's quote is deleted, locked or full. */
function buildDictatedDraft(context: OutboxContext, dictation: PendingDictation, result: Dictation) {
  const { generateId } = context.services;
  const lines = result.lines.map((line) => ({ ...line, id: generateId(), dictationId: result.id }));
  const quote = getLocalQuote(context, dictation.quoteId);
  const status = getCachedQuote(context, dictation.quoteId)?.status ?? 'draft';

  if (quote && status === 'draft' && !quote.isLockedBySend) {
    const draft = mergeResult(quote.draft, result, lines, dictation.previousResult);
    if (draft.lines.length <= MAX_LINE_COUNT) {
      return { quoteId: dictation.quoteId, draft };
    }
  }
  const blankDraft = createDefaultDraft(context, quote?.draft.clientId ?? dictation.clientId);
  return {
    quoteId: quote === undefined ? dictation.quoteId : generateId(),
    draft: mergeResult(blankDraft, result, lines, null),
  };
}

export function applyDictationResult(context: OutboxContext, dictation: PendingDictation, result: Dictation): void {
  if (result.state === 'failed') {
    const transcript = dictation.transcript ?? (result.transcript || null);
    updateDictation(context, dictation.id, { stage: 'failed', error: result.error, transcript, failure: null });
    return;
  }
  const { quoteId, draft } = buildDictatedDraft(context, dictation, result);
  const { dictations, dictatedQuoteIds } = context.store.getState();
  context.queryClient.setQueryData(queryKeys.dictation(result.id), result);
  enqueueChange(context, createDraftChange(context, quoteId, draft), {
    dictations: dictations.filter(({ id }) => id !== dictation.id),
    dictatedQuoteIds: { ...dictatedQuoteIds, [dictation.id]: quoteId },
  });
  deleteRecording(context, dictation);
}
