import { screen, waitFor } from '@testing-library/react-native';

import type { Client, Quote } from '@/api/types';
import { setUpAccount } from '@test/account';
import { buildClient, buildQuote, buildSentQuote } from '@test/builders';
import { pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

import { createFinalInvoice } from '../../../../dev/fake-api/invoices';

const client = buildClient();

async function renderClient(quotes: Quote[] = [], fields: Partial<Client> = {}) {
  const account = await setUpAccount({ clients: [{ ...client, ...fields }], quotes });
  return { ...account, ...(await renderScreen(account.services, 'ClientDetail', { clientId: client.id })) };
}

test.each([
  ['Appeler', 'tel:+33639980001'],
  ['SMS', 'sms:+33639980001'],
  ['E-mail', 'mailto:claire.martin@example.com'],
])('the shortcut "%s" opens %s', async (name, expectedUrl) => {
  const { services } = await renderClient();

  await pressButton(name);

  expect(services.linking.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a client without a phone number cannot be called', async () => {
  await renderClient([], { phone: null });

  expect(await screen.findByRole('button', { name: 'Appeler' })).toBeDisabled();
});

test('the page lists only the quotes of its client', async () => {
  await renderClient([buildSentQuote({ clientId: client.id, title: 'Cuisine' }), buildQuote({ title: 'Garage' })]);

  expect(await screen.findByText('Cuisine')).toBeOnTheScreen();
  expect(screen.queryByText('Garage')).not.toBeOnTheScreen();
});

test('the page lists the invoices of its client', async () => {
  const quote = buildSentQuote({ clientId: client.id, status: 'signed' });
  const { services, backend } = await setUpAccount({ clients: [client], quotes: [quote] });
  const invoice = createFinalInvoice(backend, quote.id);
  await renderScreen(services, 'ClientDetail', { clientId: client.id });

  await selectOption('Factures');

  expect(await screen.findByText(new RegExp(invoice.number))).toBeOnTheScreen();
});

test('a dictation started from the page is bound to the client', async () => {
  const { getCurrentRoute } = await renderClient();
  await screen.findByRole('heading', { name: client.name });

  await pressButton('Dicter un devis');

  expect(getCurrentRoute()).toMatchObject({ name: 'Dictation', params: { clientId: client.id } });
});

test('a client that only drafts refer to is deleted after a confirmation', async () => {
  const { backend } = await renderClient([buildQuote({ clientId: client.id })]);

  await pressButton('Supprimer le client');
  await pressButton('Supprimer');

  await waitFor(() => expect(backend.clients.size).toBe(0));
});

test('deleting the client of a sent quote is refused with the reason', async () => {
  const { listRequests } = await renderClient([buildSentQuote({ clientId: client.id })]);
  await screen.findByText(/D-2027-0001/);

  await pressButton('Supprimer le client');

  expect(await screen.findByText(/figure sur un devis envoyé/)).toBeOnTheScreen();
  expect(listRequests(/^DELETE/)).toEqual([]);
});

test('the page of a deleted client says so', async () => {
  const { services } = await setUpAccount();

  await renderScreen(services, 'ClientDetail', { clientId: client.id });

  expect(await screen.findByText('Ce client a été supprimé')).toBeOnTheScreen();
});
