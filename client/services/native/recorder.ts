import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStream,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import type { RecorderService, Recording, RecordingOptions, RecordingResult } from '../types';
import { getRecordingDirectory } from './directories';
import { toPermissionStatus } from './permission';

const REQUESTED_SAMPLE_RATE = 16_000;
const STALL_CHECK_INTERVAL_MS = 500;
const MAX_STALLED_CHECK_COUNT = 4;
const MAX_MUTED_SECONDS = 10;

function closeStream(stream: AudioStream): void {
  // stop() also finalizes the WAV file.
  stream.stop();
  stream.release();
}

function monitorStream(stream: AudioStream, { onBuffer, onInterruption }: RecordingOptions): Recording {
  let result: RecordingResult = { sampleCount: 0, durationSeconds: 0 };
  let stalledCheckCount = 0;
  let mutedSampleCount = 0;
  let isStopped = false;

  const bufferSubscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
    const samples = new Int16Array(data);
    const sampleCount = result.sampleCount + samples.length;
    result = { sampleCount, durationSeconds: sampleCount / sampleRate };
    stalledCheckCount = 0;
    onBuffer({ samples, sampleRate });

    // During a call Android keeps delivering buffers, filled with zeros. An open microphone always has some noise.
    mutedSampleCount = samples.every((sample) => sample === 0) ? mutedSampleCount + samples.length : 0;
    if (mutedSampleCount >= MAX_MUTED_SECONDS * sampleRate) {
      interruptRecording();
    }
  });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      interruptRecording();
    }
  });

  // AudioStream emits no event when a call takes the microphone on iOS: its buffers only cease. Counting checks
  // instead of elapsed time keeps a blocked JavaScript thread from being mistaken for a stall.
  const stallTimer = setInterval(() => {
    stalledCheckCount += 1;
    if (stalledCheckCount > MAX_STALLED_CHECK_COUNT) {
      interruptRecording();
    }
  }, STALL_CHECK_INTERVAL_MS);

  function stopRecording(): RecordingResult {
    if (!isStopped) {
      isStopped = true;
      clearInterval(stallTimer);
      appStateSubscription.remove();
      bufferSubscription.remove();
      closeStream(stream);
    }
    return result;
  }

  function interruptRecording(): void {
    stopRecording();
    onInterruption();
  }

  return { stop: async () => stopRecording() };
}

async function startRecording(options: RecordingOptions): Promise<Recording> {
  const directory = getRecordingDirectory();
  directory.create({ idempotent: true });
  const stream = new AudioModule.AudioStream({ sampleRate: REQUESTED_SAMPLE_RATE, channels: 1, encoding: 'int16' });
  try {
    await stream.start();
    await stream.startFileRecordingAsync({ uri: new File(directory, options.fileName).uri, format: 'wav' });
  } catch (error) {
    closeStream(stream);
    throw error;
  }
  return monitorStream(stream, options);
}

export const recorder: RecorderService = {
  getPermission: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestRecordingPermissionsAsync()),
  startRecording,
};
