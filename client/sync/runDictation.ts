import { createUploadOptions, unwrapOptionalResponse, unwrapResponse } from '@/api/client';
import { toApiFailure } from '@/api/errors';
import type { Dictation } from '@/api/types';

import { applyDictationResult, findDictation, updateDictation } from './dictationResult';
import { isRejected } from './operationQueue';
import type { TaskOutcome } from './taskRunner';
import type { Operation, OutboxContext, PendingDictation, PersistedOutbox } from './types';

function isQueued(dictation: PendingDictation): boolean {
  return dictation.stage === 'queued' && !isRejected(dictation);
}

/**
 * Lists what must complete before a dictation is analysed: the clients and library items that the server matches it
 * against, and the earlier dictations of its quote, whose lines come first.
 */
export function listDictationPrerequisites(
  { operations, dictations }: Pick<PersistedOutbox, 'operations' | 'dictations'>,
  dictationId: string,
): (Operation | PendingDictation)[] {
  const dictationIndex = dictations.findIndex(({ id }) => id === dictationId);
  const quoteId = dictations[dictationIndex]?.quoteId;
  return [
    ...operations.filter((operation) => 'record' in operation && !isRejected(operation)),
    ...dictations.filter((other, index) => index < dictationIndex && other.quoteId === quoteId && isQueued(other)),
  ];
}

export function listRunnableDictations(outbox: PersistedOutbox): PendingDictation[] {
  return outbox.dictations.filter(
    (dictation) => isQueued(dictation) && listDictationPrerequisites(outbox, dictation.id).length === 0,
  );
}

// These requests need no Idempotency-Key: the server creates one dictation for an id, however often it is posted.
async function submitTranscript({ api }: OutboxContext, dictation: PendingDictation, transcript: string) {
  const { serverId: id, isCorrection } = dictation;
  const options = { params: { path: { id } }, body: { transcript } };
  const correctedResult = isCorrection ? await unwrapOptionalResponse(api.PATCH('/dictations/{id}', options)) : null;
  return correctedResult ?? unwrapResponse(api.POST('/dictations', createUploadOptions({ id, transcript })));
}

async function submitAudio({ api, services }: OutboxContext, dictation: PendingDictation): Promise<Dictation> {
  const { serverId: id, fileName } = dictation;
  // This request polls, and also avoids a second upload when only the response to the first one was lost.
  const storedResult = await unwrapOptionalResponse(api.GET('/dictations/{id}', { params: { path: { id } } }));
  if (storedResult) {
    return storedResult;
  }
  const file = fileName && (await services.files.getRecording(fileName));
  if (!file) {
    // The app was killed before the recorder created the file.
    return { id, state: 'failed', error: 'no_speech', transcript: null, lines: [], durationSec: 0 };
  }
  const audio = await services.files.createUploadPart(file);
  return unwrapResponse(api.POST('/dictations', createUploadOptions({ id, audio })));
}

export async function runDictation(context: OutboxContext, dictation: PendingDictation): Promise<TaskOutcome> {
  const { id, transcript } = dictation;

  /** Returns undefined when the dictation was completed, discarded or corrected during the request. */
  function findUnchangedDictation() {
    const current = findDictation(context, id);
    return current?.transcript === transcript ? current : undefined;
  }

  try {
    const result = await (transcript === null
      ? submitAudio(context, dictation)
      : submitTranscript(context, dictation, transcript));
    const current = findUnchangedDictation();
    if (!current) {
      return 'finished';
    }
    if (result.state === 'done' || result.state === 'failed') {
      applyDictationResult(context, current, result);
      return 'finished';
    }
    if (current.failure) {
      updateDictation(context, id, { failure: null });
    }
    return 'pending';
  } catch (error) {
    if (findUnchangedDictation()) {
      updateDictation(context, id, { failure: toApiFailure(error) });
    }
    return 'failed';
  }
}
