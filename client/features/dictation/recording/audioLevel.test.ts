import { computeAudioLevel } from './audioLevel';

test.each([
  ['an empty buffer', [], 0],
  ['silence', [0, 0], 0],
  ['speech at -30 dBFS', [1036, -1036], 0.58],
  ['clipped samples', [32_767, -32_768], 1],
])('computes the level of %s', (_description, samples, expected) => {
  expect(computeAudioLevel(Int16Array.from(samples))).toBeCloseTo(expected);
});
