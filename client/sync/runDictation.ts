import { createUploadOptions, unwrapOptionalResponse, unwrapResponse } from '@/api/client';
import { toApiFailure } from '@/api/errors';
import type { Dictation } from '@/api/types';

import { applyDictationResult, findDictation, updateDictation } from './dictationResult';
import { isRejected } from './operationQueue';
import type { TaskOutcome } from './taskRunner';
import type { Operation, OutboxContext, PendingDictation, PersistedOutbox } from './types';

/** The server matches a dictation against its own clients and library, so it must have them first. */
export function listDictationPrerequisites(operations: Operation[]): Operation[] {
  return operations.filter((operation) => 'record' in operation && !isRejected(operation));
}

export function listRunnableDictations({ operations, dictations }: PersistedOutbox): PendingDictation[] {
  if (listDictationPrerequisites(operations).length > 0) {
    return [];
  }
  return dictations.filter((dictation) => dictation.stage === 'queued' && !isRejected(dictation));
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
    if (result.state !== 'pending') {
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
