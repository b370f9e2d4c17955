import { formatDecimal, formatMoney, formatPercent, formatQuantity } from '@/lib/format';

it.each([
  [0, '0,00 €'],
  [5, '0,05 €'],
  [120450, '1 204,50 €'],
  [-120450, '−1 204,50 €'],
  [99999999999, '999 999 999,99 €'],
])('formats %i cents as %s with no-break spaces', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected.replaceAll(' ', '\u00A0'));
});

it.each([
  ['12.000', '12'],
  ['100', '100'],
  ['0.125', '0,125'],
  ['1200.500', '1\u00A0200,5'],
])('formats the decimal %s as %s', (decimal, expected) => {
  expect(formatDecimal(decimal)).toBe(expected);
});

it('joins a quantity and its unit with a no-break space', () => {
  expect(formatQuantity('12.500', 'm²')).toBe('12,5\u00A0m²');
});

it('uses the plural for two flat rates', () => {
  expect(formatQuantity('2', 'forfait')).toBe('2\u00A0forfaits');
});

it('formats a percentage with a decimal comma', () => {
  expect(formatPercent(5.5)).toBe('5,5\u00A0%');
});
