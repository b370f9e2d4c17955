import type {
  PcmBuffer,
  PermissionStatus,
  RecorderService,
  Recording,
  RecordingOptions,
  RecordingResult,
} from '@/services';

import { encodeWav } from '../wav';
import { openMicrophone, SAMPLE_RATE } from './microphone';
import { writeRecording } from './recordingStore';

const SAVE_INTERVAL_MS = 1000;

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<PermissionStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch {
    return 'denied';
  }
}

async function startRecording({ fileName, onBuffer, onInterruption }: RecordingOptions): Promise<Recording> {
  const buffers: PcmBuffer[] = [];
  let lastSave = Promise.resolve();
  let result: Promise<RecordingResult> | undefined;

  function saveFile(): Promise<void> {
    lastSave = lastSave.then(() => writeRecording(fileName, encodeWav(buffers, SAMPLE_RATE)));
    return lastSave;
  }

  const closeMicrophone = await openMicrophone((buffer) => {
    buffers.push(buffer);
    onBuffer(buffer);
  });
  const saveTimer = setInterval(saveFile, SAVE_INTERVAL_MS);

  async function finishRecording(): Promise<RecordingResult> {
    clearInterval(saveTimer);
    document.removeEventListener('visibilitychange', interruptRecording);
    await closeMicrophone();
    await saveFile();
    const sampleCount = buffers.reduce((count, buffer) => count + buffer.samples.length, 0);
    return { sampleCount, durationSeconds: sampleCount / SAMPLE_RATE };
  }

  function stopRecording(): Promise<RecordingResult> {
    result ??= finishRecording();
    return result;
  }

  async function interruptRecording(): Promise<void> {
    await stopRecording();
    onInterruption();
  }

  // Leaving the tab stands for a call or a switch to another app.
  document.addEventListener('visibilitychange', interruptRecording);
  return { stop: stopRecording };
}

export const browserRecorder: RecorderService = { getPermission, requestPermission, startRecording };
