import { createFakeSocket } from '@test/fakes/socket';
import { createTestServices } from '@test/services';

import { openDictationStream } from './dictationStream';

const BUFFER = { samples: Int16Array.from([1, 2, 3]), sampleRate: 48_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpStream() {
  const socket = createFakeSocket();
  const services = createTestServices({ apiUrl: 'https://api.example.com', createWebSocket: socket.createWebSocket });
  const listeners = { onPartialResult: jest.fn(), onResult: jest.fn(), onFailure: jest.fn() };
  const stream = openDictationStream(services, { dictationId: 'id', sessionToken: 'token', ...listeners });
  return { socket, stream, ...listeners };
}

function setUpEndedStream() {
  const testContext = setUpStream();
  const onEnd = jest.fn();
  testContext.socket.emitOpen();
  void testContext.stream.endStream(3).then(onEnd);
  return { ...testContext, onEnd };
}

test('keeps the session token out of the URL', () => {
  const { socket } = setUpStream();

  expect(socket.createWebSocket).toHaveBeenCalledWith('wss://api.example.com/dictations/id/stream');
});

test('sends the buffers recorded before the connection opened, with their sample rate', () => {
  const { socket, stream } = setUpStream();
  stream.sendBuffer(BUFFER);

  socket.emitOpen();
  stream.sendBuffer(BUFFER);
  void stream.endStream(6);

  expect(socket.listSentPayloads()).toEqual([
    { type: 'start', sessionToken: 'token', sampleRate: 48_000 },
    BUFFER.samples,
    BUFFER.samples,
    { type: 'end', sampleCount: 6 },
  ]);
});

test('fails when the connection does not open', () => {
  const { onFailure } = setUpStream();

  jest.advanceTimersByTime(5000);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('reports one failure for an error message followed by a close', () => {
  const { socket, onFailure } = setUpEndedStream();

  socket.emitMessage({ type: 'error', code: 'service_unavailable', detail: '' });
  socket.emitClose();

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('stops waiting for the result of a silent server', async () => {
  const { onEnd } = setUpEndedStream();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onEnd).toHaveBeenCalled();
});

test('keeps waiting while partial results arrive', async () => {
  const { socket, onEnd } = setUpEndedStream();

  await jest.advanceTimersByTimeAsync(2000);
  socket.emitMessage({ type: 'partial', transcript: 'pose', lines: [] });
  await jest.advanceTimersByTimeAsync(2000);

  expect(onEnd).not.toHaveBeenCalled();
});

test('delivers a result that arrives after the timeout', async () => {
  const { socket, onResult } = setUpEndedStream();
  await jest.advanceTimersByTimeAsync(3000);

  socket.emitMessage({ type: 'result', dictation: { id: 'id' } });

  expect(onResult).toHaveBeenCalledWith({ id: 'id' });
});
