const FULL_SCALE_AMPLITUDE = 32_768;
const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -12;

/** Maps the RMS amplitude of `samples`, in decibels, to the range 0 to 1. */
export function computeAudioLevel(samples: Int16Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const rmsAmplitude = Math.sqrt(sumOfSquares / Math.max(samples.length, 1));
  const decibels = 20 * Math.log10(rmsAmplitude / FULL_SCALE_AMPLITUDE);
  return Math.min(Math.max((decibels - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS), 0), 1);
}
