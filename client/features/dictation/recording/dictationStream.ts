import type { Dictation, Schemas } from '@/api/types';
import type { PcmBuffer, Services } from '@/services';

const CONNECTION_TIMEOUT_MS = 5000;
const RESULT_TIMEOUT_MS = 3000;

export type PartialResult = Schemas['StreamPartialMessage'];
type ClientMessage = Schemas['StreamStartMessage'] | Schemas['StreamEndMessage'];
type ServerMessage = PartialResult | Schemas['StreamResultMessage'] | Schemas['StreamErrorMessage'];

interface DictationStreamOptions {
  dictationId: string;
  sessionToken: string;
  onPartialResult(partialResult: PartialResult): void;
  /** Can be called after `endStream` has timed out. */
  onResult(result: Dictation): void;
  /** The stream has closed without a result. */
  onFailure(): void;
}

interface DictationStream {
  /** Does nothing once the stream is closed. */
  sendBuffer(buffer: PcmBuffer): void;
  /** Resolves after the result, a failure, or `RESULT_TIMEOUT_MS` without a message from the server. */
  endStream(sampleCount: number): Promise<void>;
  closeStream(): void;
}

export function openDictationStream(services: Services, options: DictationStreamOptions): DictationStream {
  const baseUrl = services.config.apiUrl.replace(/^http/, 'ws');
  const socket = services.createWebSocket(`${baseUrl}/dictations/${options.dictationId}/stream`);
  const connectionTimer = setTimeout(failStream, CONNECTION_TIMEOUT_MS);
  const queuedPayloads: (string | PcmBuffer['samples'])[] = [];
  let state: 'connecting' | 'open' | 'closed' = 'connecting';
  let hasSentStart = false;
  let resultTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveEnd: (() => void) | undefined;

  function sendPayload(payload: (typeof queuedPayloads)[number]) {
    if (state === 'open') {
      socket.send(payload);
    } else if (state === 'connecting') {
      queuedPayloads.push(payload);
    }
  }

  function sendMessage(message: ClientMessage) {
    sendPayload(JSON.stringify(message));
  }

  function restartResultTimer() {
    clearTimeout(resultTimer);
    resultTimer = resolveEnd && setTimeout(resolveEnd, RESULT_TIMEOUT_MS);
  }

  function closeStream() {
    state = 'closed';
    clearTimeout(connectionTimer);
    clearTimeout(resultTimer);
    socket.close();
    resolveEnd?.();
  }

  function failStream() {
    if (state !== 'closed') {
      closeStream();
      options.onFailure();
    }
  }

  function handleMessage(message: ServerMessage) {
    switch (message.type) {
      case 'partial':
        // A server that is still working through the audio will finish sooner than an upload of the whole file.
        restartResultTimer();
        options.onPartialResult(message);
        break;
      case 'result':
        options.onResult(message.dictation);
        closeStream();
        break;
      case 'error':
        failStream();
    }
  }

  socket.onopen = () => {
    if (state === 'connecting') {
      state = 'open';
      clearTimeout(connectionTimer);
      queuedPayloads.splice(0).forEach(sendPayload);
    }
  };
  socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
  socket.onerror = failStream;
  socket.onclose = failStream;

  return {
    sendBuffer({ samples, sampleRate }) {
      // The device's sample rate is known only from its first buffer.
      if (!hasSentStart) {
        hasSentStart = true;
        sendMessage({ type: 'start', sessionToken: options.sessionToken, sampleRate });
      }
      sendPayload(samples);
    },
    async endStream(sampleCount) {
      if (state === 'closed') {
        return;
      }
      await new Promise<void>((resolve) => {
        resolveEnd = resolve;
        restartResultTimer();
        sendMessage({ type: 'end', sampleCount });
      });
    },
    closeStream,
  };
}
