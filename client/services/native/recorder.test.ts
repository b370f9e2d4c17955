import { AppState, type AppStateStatus } from 'react-native';

import { recorder } from './recorder';

const mockStream = {
  start: jest.fn(),
  startFileRecordingAsync: jest.fn(),
  addListener: jest.fn((_eventName: string, _listener: (buffer: unknown) => void) => ({ remove: jest.fn() })),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));

const options = { fileName: 'dictation.wav', onBuffer: jest.fn(), onInterruption: jest.fn() };

function emitBuffer(samples: Int16Array, sampleRate: number) {
  mockStream.addListener.mock.lastCall?.[1]({ data: samples.buffer, sampleRate });
}

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('writes the file under its given name in the document directory', async () => {
  await recorder.startRecording(options);

  expect(mockStream.startFileRecordingAsync).toHaveBeenCalledWith({
    uri: expect.stringMatching(/document\/recordings\/dictation\.wav$/),
    format: 'wav',
  });
});

test('delivers samples with the rate that the device chose', async () => {
  await recorder.startRecording(options);

  emitBuffer(Int16Array.of(1, -2), 48_000);

  expect(options.onBuffer).toHaveBeenCalledWith({ samples: Int16Array.of(1, -2), sampleRate: 48_000 });
});

test('reports an interruption when the app moves to the background', async () => {
  await recorder.startRecording(options);

  emitAppState('background');

  expect(options.onInterruption).toHaveBeenCalledTimes(1);
  expect(mockStream.stop).toHaveBeenCalledTimes(1);
});

test('keeps recording under the notification centre', async () => {
  await recorder.startRecording(options);

  emitAppState('inactive');

  expect(mockStream.stop).not.toHaveBeenCalled();
});

test('reports one interruption when buffers cease', async () => {
  await recorder.startRecording(options);

  jest.advanceTimersByTime(10_000);

  expect(options.onInterruption).toHaveBeenCalledTimes(1);
});

test('reports no interruption while buffers arrive', async () => {
  await recorder.startRecording(options);
  setInterval(() => emitBuffer(new Int16Array(1600).fill(1), 16_000), 100);

  jest.advanceTimersByTime(10_000);

  expect(options.onInterruption).not.toHaveBeenCalled();
});

test('reports an interruption after 10 seconds of zero samples', async () => {
  await recorder.startRecording(options);

  emitBuffer(new Int16Array(80_000), 16_000);
  emitBuffer(new Int16Array(80_000), 16_000);

  expect(options.onInterruption).toHaveBeenCalledTimes(1);
});

test('does not add up zero samples that a sound separates', async () => {
  await recorder.startRecording(options);

  emitBuffer(new Int16Array(80_000), 16_000);
  emitBuffer(Int16Array.of(0, 1), 16_000);
  emitBuffer(new Int16Array(80_000), 16_000);

  expect(options.onInterruption).not.toHaveBeenCalled();
});

test('stop returns what was recorded before an interruption', async () => {
  const recording = await recorder.startRecording(options);
  emitBuffer(new Int16Array(24_000), 48_000);
  emitAppState('background');

  const result = await recording.stop();

  expect(result).toEqual({ sampleCount: 24_000, durationSeconds: 0.5 });
  expect(mockStream.release).toHaveBeenCalledTimes(1);
});

test('releases the microphone when the file cannot be created', async () => {
  mockStream.startFileRecordingAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(recorder.startRecording(options)).rejects.toThrow('No space left on device');

  expect(mockStream.stop).toHaveBeenCalledTimes(1);
});
