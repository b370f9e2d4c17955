import type { PcmBuffer, Recording, RecordingOptions } from '@/services';

import { encodeWav } from '../../dev/wav';
import type { FakeFiles } from './files';
import { createFakePermission } from './permission';

const SAMPLE_RATE = 16_000;

type Session = { options: RecordingOptions; buffers: PcmBuffer[] };

/** Like the phone's recorder, it keeps a valid WAV file in `files` from the start of a recording. */
export function createFakeRecorder(files: FakeFiles) {
  let activeSession: Session | null = null;

  function getActiveSession(): Session {
    if (!activeSession) {
      throw new Error('No recording is in progress');
    }
    return activeSession;
  }

  function writeFile({ options, buffers }: Session) {
    files.addFile(options.fileName, 'audio/wav', encodeWav(buffers, buffers[0]?.sampleRate ?? SAMPLE_RATE));
  }

  return {
    ...createFakePermission('granted'),
    startRecording: jest.fn(async (options: RecordingOptions): Promise<Recording> => {
      const buffers: PcmBuffer[] = [];
      activeSession = { options, buffers };
      writeFile(activeSession);
      return {
        async stop() {
          if (activeSession?.options === options) {
            activeSession = null;
          }
          const sampleCount = buffers.reduce((count, buffer) => count + buffer.samples.length, 0);
          return { sampleCount, durationSeconds: sampleCount / (buffers[0]?.sampleRate ?? SAMPLE_RATE) };
        },
      };
    }),
    isRecording: () => activeSession !== null,
    /** Delivers `samples` in buffers of 100 ms, until the app stops the recording. */
    emitSamples(samples: Int16Array, sampleRate = SAMPLE_RATE) {
      const session = getActiveSession();
      const bufferLength = sampleRate / 10;
      for (let offset = 0; offset < samples.length && activeSession === session; offset += bufferLength) {
        const buffer = { samples: samples.slice(offset, offset + bufferLength), sampleRate };
        session.buffers.push(buffer);
        session.options.onBuffer(buffer);
      }
      writeFile(session);
    },
    interruptRecording() {
      const { options } = getActiveSession();
      activeSession = null;
      options.onInterruption();
    },
  };
}
