import { globSync } from 'node:fs';
import path from 'node:path';

const CACHED_MODEL_PATTERN = path.join(__dirname, '../server/.cache/vosk-model-*');

export const SPEECH_SKIP_REASON = 'no speech model: set SPEECH_MODEL_PATH';

/** In CI, a missing model fails the tests instead. */
export const IS_SPEECH_TEST_SKIPPED =
  !process.env.CI && !process.env.SPEECH_MODEL_PATH && globSync(CACHED_MODEL_PATTERN).length === 0;
