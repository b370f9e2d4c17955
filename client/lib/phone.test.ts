import { formatPhoneNumber } from './phone';

test.each([
  ['+33639981234', '06 39 98 12 34'],
  ['+262692123456', '+262692123456'],
])('%s is displayed as %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
