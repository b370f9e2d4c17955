import { createStore, type StoreApi } from 'zustand';

import type { PcmBuffer } from '@/services';
import type { Account } from '@/session/account';
import { createDictationCommands, type DictationTarget } from '@/sync/dictationCommands';
import { listDictationPrerequisites } from '@/sync/runDictation';
import type { OutboxState } from '@/sync/types';

import { computeAudioLevel } from './audioLevel';
import { openDictationStream, type PartialResult } from './dictationStream';

export const MAX_RECORDING_SECONDS = 180;

export type AutoStopReason = 'interruption' | 'maxDuration';

interface RecordingState {
  elapsedSeconds: number;
  sampleCount: number;
  /** The loudness of the last buffer, from 0 to 1. */
  audioLevel: number;
  partialResult: PartialResult | null;
  /** False when the recording will be uploaded instead of streamed. */
  isLive: boolean;
  isStopped: boolean;
}

/** It changes at each buffer: read it with a selector. */
export type RecordingStore = StoreApi<RecordingState>;

export interface RecordingSession {
  dictationId: string;
  store: RecordingStore;
  /** Waits for the stream's result, and queues the file for upload when there is none. */
  stopRecording(): Promise<void>;
  /** Stops and queues the file without waiting for the stream, so that the quote list shows the dictation at once. */
  detachRecording(): Promise<void>;
  discardRecording(): Promise<void>;
}

function canStream(state: OutboxState, dictationId: string): boolean {
  return state.isOnline && listDictationPrerequisites(state, dictationId).length === 0;
}

/** Records to a file of the outbox and streams the same buffers. Rejects when the microphone is unavailable. */
export async function startRecordingSession(
  { outbox, sessionToken }: Account,
  target: DictationTarget,
  onAutoStop: (reason: AutoStopReason) => void,
): Promise<RecordingSession> {
  const commands = createDictationCommands(outbox);
  const { dictationId, fileName } = await commands.registerRecording(target);
  const isLive = canStream(outbox.store.getState(), dictationId);
  const store = createStore<RecordingState>(() => ({
    elapsedSeconds: 0,
    sampleCount: 0,
    audioLevel: 0,
    partialResult: null,
    isLive,
    isStopped: false,
  }));
  const stream = isLive
    ? openDictationStream(outbox.services, {
        dictationId,
        sessionToken,
        onPartialResult: (partialResult) => store.setState({ partialResult }),
        onResult: commands.completeDictation,
        onFailure: () => store.setState({ isLive: false }),
      })
    : null;
  const recording = await outbox.services.recorder
    .startRecording({ fileName, onBuffer: handleBuffer, onInterruption: () => stopAutomatically('interruption') })
    .catch((error: unknown) => {
      stream?.closeStream();
      commands.discardDictation(dictationId);
      throw error;
    });

  function handleBuffer(buffer: PcmBuffer) {
    stream?.sendBuffer(buffer);
    const sampleCount = store.getState().sampleCount + buffer.samples.length;
    const elapsedSeconds = Math.floor(sampleCount / buffer.sampleRate);
    store.setState({ sampleCount, elapsedSeconds, audioLevel: computeAudioLevel(buffer.samples) });
    if (elapsedSeconds >= MAX_RECORDING_SECONDS) {
      stopAutomatically('maxDuration');
    }
  }

  function stopAutomatically(reason: AutoStopReason) {
    if (!store.getState().isStopped) {
      void stopRecording();
      onAutoStop(reason);
    }
  }

  async function stopRecording() {
    if (store.getState().isStopped) {
      return;
    }
    store.setState({ isStopped: true });
    const { sampleCount } = await recording.stop();
    await stream?.endStream(sampleCount);
    commands.submitRecording(dictationId);
  }

  async function detachRecording() {
    void stopRecording();
    await recording.stop();
    commands.submitRecording(dictationId);
  }

  async function discardRecording() {
    store.setState({ isStopped: true });
    stream?.closeStream();
    await recording.stop();
    commands.discardDictation(dictationId);
  }

  return { dictationId, store, stopRecording, detachRecording, discardRecording };
}
