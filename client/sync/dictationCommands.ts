import type { Dictation } from '@/api/types';

import { applyDictationResult, deleteRecording, findDictation, updateDictation } from './dictationResult';
import type { Outbox, PendingDictation } from './types';

/** Without `quoteId`, the lines go to a new draft, for `clientId` if it is given. */
export interface DictationTarget {
  quoteId?: string;
  clientId?: string;
}

export function createDictationCommands(outbox: Outbox) {
  const { store, services } = outbox;

  function addDictation(id: string, target: DictationTarget, fields: Partial<PendingDictation>) {
    const dictation: PendingDictation = {
      id,
      serverId: id,
      quoteId: target.quoteId ?? services.generateId(),
      clientId: target.clientId ?? null,
      createdAt: new Date().toISOString(),
      stage: 'queued',
      fileName: null,
      transcript: null,
      isCorrection: false,
      previousResult: null,
      error: null,
      failure: null,
      ...fields,
    };
    store.setState(({ dictations }) => ({ dictations: [...dictations.filter((other) => other.id !== id), dictation] }));
  }

  function queueDictation(dictationId: string, changes?: Partial<PendingDictation>) {
    updateDictation(outbox, dictationId, { ...changes, stage: 'queued', error: null, failure: null });
    outbox.resetBackoff();
  }

  /**
   * Await this before the recorder starts: if the app is killed, the file is queued at the next launch. Every
   * recording must end with `submitRecording`, `completeDictation` or `discardDictation`.
   */
  async function registerRecording(target: DictationTarget): Promise<{ dictationId: string; fileName: string }> {
    const dictationId = services.generateId();
    const fileName = `${dictationId}.wav`;
    addDictation(dictationId, target, { stage: 'recording', fileName });
    await outbox.flushStorage();
    return { dictationId, fileName };
  }

  /** Queues the closed file for upload. It does nothing once the dictation has a result. */
  function submitRecording(dictationId: string): void {
    if (findDictation(outbox, dictationId)?.stage === 'recording') {
      queueDictation(dictationId);
    }
  }

  /** Applies the result that the live stream delivered, unless an upload has already produced it. */
  function completeDictation(result: Dictation): void {
    const dictation = findDictation(outbox, result.id);
    if (dictation?.transcript === null) {
      applyDictationResult(outbox, dictation, result);
    }
  }

  /** Returns the dictation's id. */
  function submitText(transcript: string, target: DictationTarget): string {
    const dictationId = services.generateId();
    addDictation(dictationId, target, { transcript });
    outbox.resetBackoff();
    return dictationId;
  }

  /** Retries a failed or rejected dictation, with `transcript` in place of its text or audio when it is given. */
  function retryDictation(dictationId: string, transcript?: string): void {
    if (transcript !== undefined) {
      queueDictation(dictationId, { transcript, isCorrection: true });
      return;
    }
    const dictation = findDictation(outbox, dictationId);
    // The server keeps the failure under the old id, so the audio is uploaded under a new one.
    const isFailedAudio = dictation?.stage === 'failed' && dictation.transcript === null;
    queueDictation(dictationId, isFailedAudio ? { serverId: services.generateId() } : { isCorrection: true });
  }

  /** Analyses a corrected transcript of `result`, and replaces only its lines in the quote. The id is `result.id`. */
  function reanalyzeDictation(result: Dictation, quoteId: string, transcript: string): void {
    const previousResult = findDictation(outbox, result.id)?.previousResult ?? result;
    addDictation(result.id, { quoteId }, { transcript, isCorrection: true, previousResult });
    outbox.resetBackoff();
  }

  function discardDictation(dictationId: string): void {
    const dictation = findDictation(outbox, dictationId);
    if (dictation) {
      store.setState(({ dictations }) => ({ dictations: dictations.filter(({ id }) => id !== dictationId) }));
      deleteRecording(outbox, dictation);
    }
  }

  /** Discards a dictation only if it has no speech and no text, so nothing that a retry could use. */
  function discardSilentDictation(dictationId: string): void {
    const dictation = findDictation(outbox, dictationId);
    if (dictation?.error === 'no_speech' && dictation.transcript === null) {
      discardDictation(dictationId);
    }
  }

  return {
    registerRecording,
    submitRecording,
    completeDictation,
    submitText,
    retryDictation,
    reanalyzeDictation,
    discardDictation,
    discardSilentDictation,
  };
}
