import { screen } from '@testing-library/react-native';

import { buildLine } from '@test/builders';
import { renderWithServices } from '@test/render';

import { LineRow } from './LineRow';

const unpricedLine = buildLine({ unitPriceHT: 0, reviewReason: 'missing_price', libraryItemId: 'item-1' });

test('with hints, a chip replaces the amount of a line that has no price', async () => {
  await renderWithServices(<LineRow line={unpricedLine} showHints />);

  expect(await screen.findByText('Prix à saisir')).toBeOnTheScreen();
  expect(screen.queryByText(/0,00 €/)).not.toBeOnTheScreen();
});

test('hints are hidden by default', async () => {
  await renderWithServices(<LineRow line={unpricedLine} />);

  expect(await screen.findByText('0,00 €')).toBeOnTheScreen();
  expect(screen.queryByText(/Prix à saisir|Bibliothèque/)).not.toBeOnTheScreen();
});

test.each([
  ['1.5', '1,5 forfait × 20,00 €'],
  ['2', '2 forfaits × 20,00 €'],
])('the flat-rate unit agrees with a quantity of %s', async (qty, expectedText) => {
  await renderWithServices(<LineRow line={buildLine({ qty, unit: 'forfait' })} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
