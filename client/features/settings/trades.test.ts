import { searchTrades } from './trades';

test('a blank query lists the 14 trades', () => {
  expect(new Set(searchTrades(' ')).size).toBe(14);
});

test.each([
  ['chauffagiste', 'plumber'],
  ['Placo ', 'drywall_fitter'],
  ['macon', 'mason'],
  ['ELECTRICIEN', 'electrician'],
  ['plombier-chauffagiste', 'plumber'],
])('"%s" finds %s', (query, expectedTrade) => {
  expect(searchTrades(query)).toEqual([expectedTrade]);
});
