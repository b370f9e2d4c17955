import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WAV_HEADER_SIZE } from '../dev/wav';

/** A synthetic voice, 16 kHz mono: « pose de 12 m² de carrelage à 45 euros, fourniture 300 euros ». */
export const SPEECH_FILE_PATH = path.join(__dirname, 'tiling-quote.wav');

export function readSpeechSamples(): Int16Array {
  const pcmBytes = Uint8Array.from(readFileSync(SPEECH_FILE_PATH).subarray(WAV_HEADER_SIZE));
  return new Int16Array(pcmBytes.buffer);
}
