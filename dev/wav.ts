import type { PcmBuffer } from '@/services';

export const WAV_HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono int16 buffers as a WAV file, in the layout that expo-audio writes on a phone. */
export function encodeWav(buffers: PcmBuffer[], sampleRate: number): Uint8Array<ArrayBuffer> {
  const dataSize = buffers.reduce((size, buffer) => size + buffer.samples.byteLength, 0);
  const bytes = new Uint8Array(WAV_HEADER_SIZE + dataSize);
  const header = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();

  bytes.set(textEncoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // Integer PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(textEncoder.encode('data'), 36);
  header.setUint32(40, dataSize, true);

  let offset = WAV_HEADER_SIZE;
  for (const { samples } of buffers) {
    new Int16Array(bytes.buffer, offset, samples.length).set(samples);
    offset += samples.byteLength;
  }
  return bytes;
}
