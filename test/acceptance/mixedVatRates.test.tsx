import { screen, waitFor } from '@testing-library/react-native';

import { submitSheet } from '../editor';
import { fillField, pressButton, selectOption } from '../interactions';
import { unwrapData } from '../server/client';
import { launchApp, setUpServer } from './harness';

const server = setUpServer();

async function addLine(label: string, price: string, vatRate: string) {
  await pressButton('Ajouter une ligne');
  await fillField('Désignation', label);
  await fillField('Prix unitaire HT', price);
  await selectOption(vatRate);
  await submitSheet();
}

test('check 4: 100 € at 20 % and 200 € at 10 % give 40 € of VAT and a total of 340 €', async () => {
  const account = await server.createAccount();
  const { id } = await unwrapData(account.api.POST('/quotes', { body: { title: 'Salon' } }));
  await launchApp(server, account);
  await pressButton(/Salon/);

  await addLine('Fourniture', '100,00', '20 %');
  await addLine('Peinture', '200,00', '10 %');

  expect(screen.getByText('Total TVA').parent).toHaveTextContent('Total TVA40,00 €');
  expect(screen.getByText('Total TTC').parent).toHaveTextContent('Total TTC340,00 €');
  await waitFor(async () => {
    const serverQuote = await unwrapData(account.api.GET('/quotes/{id}', { params: { path: { id } } }));
    expect(serverQuote).toMatchObject({ totalVAT: 4000, totalTTC: 34_000 });
  });
});
