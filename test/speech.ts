import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WAV_HEADER_SIZE } from '../dev/wav';

/** A synthetic voice, 16 kHz mono. */
const SPEECH_FILE_PATHS = {
  /** « Pose de 12 m² de carrelage à 45 euros, fourniture 300 euros » */
  tiling: path.join(__dirname, 'tiling-quote.wav'),
  /** « 3 heures de main d’œuvre » */
  labour: path.join(__dirname, 'labour-quote.wav'),
  /** « Devis pour Madame Martin. Peinture du plafond, 20 m² à 30 euros » */
  client: path.join(__dirname, 'client-quote.wav'),
};

export const SPEECH_FILE_PATH = SPEECH_FILE_PATHS.tiling;

export function readSpeechSamples(name: keyof typeof SPEECH_FILE_PATHS = 'tiling'): Int16Array {
  const pcmBytes = Uint8Array.from(readFileSync(SPEECH_FILE_PATHS[name]).subarray(WAV_HEADER_SIZE));
  return new Int16Array(pcmBytes.buffer);
}
