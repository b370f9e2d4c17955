import { formatFileSize } from './formatFileSize';

test.each([
  [12, '1\u00A0Ko'],
  [999_500, '1\u00A0Mo'],
  [16_840_000, '16,8\u00A0Mo'],
])('%d bytes are written as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
