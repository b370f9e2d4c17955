import { screen } from '@testing-library/react-native';

import { computeTotals, type PricedDocument } from '@/lib/totals';
import { renderWithServices } from '@test/render';

import { TotalsCard } from './TotalsCard';

async function renderTotals(terms: Partial<PricedDocument>) {
  const lines = [
    { qty: '1', unitPriceHT: 100_000, vatRate: 10 },
    { qty: '1', unitPriceHT: 200_000, vatRate: 20 },
  ];
  const quote: PricedDocument = { lines, vatRegime: 'standard', discountPercent: '0', depositPercent: '0', ...terms };
  await renderWithServices(<TotalsCard {...quote} totals={computeTotals(quote)} />);
}

const findRow = async (label: string) => (await screen.findByText(label)).parent;

test('a discount is shown as a deduction from the subtotal', async () => {
  await renderTotals({ discountPercent: '10' });

  expect(await findRow('Sous-total HT')).toHaveTextContent(/3 000,00 €/);
  expect(await findRow('Remise de 10 %')).toHaveTextContent(/−300,00 €/);
});

test('a deposit is shown with the balance', async () => {
  await renderTotals({ depositPercent: '30' });

  expect(await findRow('Acompte de 30 %')).toHaveTextContent(/1 050,00 €/);
  expect(await findRow('Solde')).toHaveTextContent(/2 450,00 €/);
});

test.each([
  { vatRegime: 'exempt', wording: /TVA non applicable/ },
  { vatRegime: 'reverse_charge', wording: /Autoliquidation/ },
] as const)('the $vatRegime wording replaces the VAT rows', async ({ vatRegime, wording }) => {
  await renderTotals({ vatRegime });

  expect(await screen.findByText(wording)).toBeOnTheScreen();
  expect(screen.queryByText(/TVA 20 %/)).not.toBeOnTheScreen();
});
