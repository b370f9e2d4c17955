import { addDays, countDaysBetween, formatLongDate, formatRelativeDate, formatTimestamp, getToday } from '@/lib/dates';

afterEach(() => jest.useRealTimers());

it.each([
  ['2026-12-31T22:59:00Z', '2026-12-31'],
  ['2026-12-31T23:30:00Z', '2027-01-01'],
  ['2027-06-30T22:30:00Z', '2027-07-01'],
])('at %s, reads today in Europe/Paris as %s', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date(timestamp) });

  expect(getToday()).toBe(expected);
});

it.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('shifts %s by %i days to %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-30')).toBe(3);
});

it.each([
  ['2027-02-08', '8\u00A0février 2027'],
  ['2027-01-01', '1er\u00A0janvier 2027'],
])('formats %s in full as %s', (date, expected) => {
  expect(formatLongDate(date)).toBe(expected);
});

it.each([
  ['2027-01-09', 'aujourd’hui'],
  ['2027-01-08', 'hier'],
  ['2027-01-10', 'demain'],
  ['2027-01-06', '6\u00A0janv.'],
  ['2026-12-24', '24\u00A0déc. 2026'],
])('on 2027-01-09, formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expected);
});

it('formats a timestamp in Europe/Paris', () => {
  expect(formatTimestamp('2027-01-08T23:05:00Z', '2027-01-09')).toBe('aujourd’hui, 00:05');
});
