import { queryKeys } from '@/api/queryKeys';
import type { Dictation } from '@/api/types';

import { createDefaultDraft, createDraftChange, enqueueChange, getEditableDraft, getLocalQuote } from './changes';
import { mergeDictation } from './dictatedDraft';
import { MAX_LINE_COUNT } from './draft';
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

/** The lines go to a new draft when the dictation's quote is deleted, locked or full. */
function buildDictatedDraft(context: OutboxContext, dictation: PendingDictation, result: Dictation) {
  const { generateId } = context.services;
  const { quoteId, clientId, previousResult } = dictation;
  const lines = result.lines.map((line) => ({ ...line, id: generateId(), dictationId: result.id }));
  const defaultDraft = createDefaultDraft(context, null);
  const editableDraft = getEditableDraft(context, quoteId);

  if (editableDraft) {
    const draft = mergeDictation(editableDraft, { result, previousResult, lines, defaultDraft });
    if (draft.lines.length <= MAX_LINE_COUNT) {
      return { quoteId, draft };
    }
  }
  const quote = getLocalQuote(context, quoteId);
  const blankDraft = { ...defaultDraft, clientId: quote?.draft.clientId ?? clientId };
  return {
    quoteId: quote === undefined ? quoteId : generateId(),
    draft: mergeDictation(blankDraft, { result, previousResult: null, lines, defaultDraft }),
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
