import { act, screen, waitFor } from '@testing-library/react-native';

import type { Client } from '@/api/types';
import { createErrorResponse, setUpAccount } from '@test/account';
import { buildClient } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

const INVALID_PHONE_MESSAGE = 'Ce numéro de téléphone n’est pas valide.';
const SAVE_REQUEST_PATTERN = /^(POST|PATCH) \/clients/;

const rejectPhone = () => createErrorResponse(422, 'validation_failed', { phone: 'invalid_phone' });

async function renderForm(client?: Client) {
  const account = await setUpAccount({ clients: client && [client] });
  if (!client) {
    return { ...account, ...(await renderScreen(account.services, 'ClientForm')) };
  }
  const view = await renderScreen(account.services, 'ClientDetail', { clientId: client.id });
  await pressButton('Modifier le client');
  return { ...account, ...view };
}

/** Saves a phone number offline, lets the server reject it, and opens the form from the client's page. */
async function renderRejectedForm(client?: Client) {
  const context = await renderForm(client);
  context.stubNextRequest(SAVE_REQUEST_PATTERN, rejectPhone);
  await act(() => context.services.connectivity.setOnline(false));
  await fillField('Nom', 'Paul Renard');
  await fillField('Téléphone', '06 39 98 00');
  await pressButton('Enregistrer');
  await screen.findByText('En attente de connexion');
  await act(() => context.services.connectivity.setOnline(true));
  await pressButton(/Corriger la fiche/);
  return context;
}

test('saving a new business opens its page', async () => {
  const { backend } = await renderForm();
  await selectOption('Professionnel');
  await fillField('Raison sociale', ' SCI Les Ormes ');
  await fillField('SIREN', '123456782');

  await pressButton('Enregistrer');

  expect(await screen.findByRole('heading', { name: 'SCI Les Ormes' })).toBeOnTheScreen();
  expect([...backend.clients.values()]).toMatchObject([
    { name: 'SCI Les Ormes', kind: 'business', siren: '123456782' },
  ]);
});

test('a client needs a name', async () => {
  await renderForm();

  await pressButton('Enregistrer');

  expect(await screen.findByText('Ce champ est obligatoire.')).toBeOnTheScreen();
});

test('the page shows an edit after the save', async () => {
  await renderForm(buildClient());
  await fillField('Nom', 'Claire Durand');

  await pressButton('Enregistrer');

  expect(await screen.findByRole('heading', { name: 'Claire Durand' })).toBeOnTheScreen();
});

test('a value that the server refuses stays in its field with the reason', async () => {
  const { stubRequests } = await renderForm(buildClient());
  stubRequests(SAVE_REQUEST_PATTERN, rejectPhone);
  await fillField('Téléphone', '06 39 98 00');

  await pressButton('Enregistrer');

  expect(await screen.findByText(INVALID_PHONE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Téléphone')).toHaveDisplayValue('06 39 98 00');
});

test('leaving with typed text asks for a confirmation', async () => {
  await renderForm();
  await fillField('Nom', 'Paul');

  await pressButton('Retour');

  expect(await screen.findByRole('heading', { name: /Abandonner les modifications/ })).toBeOnTheScreen();
});

test('the form of a rejected client shows the reason', async () => {
  await renderRejectedForm();

  expect(await screen.findByText(INVALID_PHONE_MESSAGE)).toBeOnTheScreen();
});

test('a rejected client syncs once it is corrected', async () => {
  const { backend } = await renderRejectedForm();

  await fillField('Téléphone', '+33639980042');
  await pressButton('Enregistrer');

  await waitFor(() => expect([...backend.clients.values()]).toMatchObject([{ phone: '+33639980042' }]));
});

test('discarding a rejected edit restores the previous values', async () => {
  await renderRejectedForm(buildClient());

  await pressButton('Abandonner la saisie');
  await pressButton('Abandonner');

  expect(await screen.findByText('06 39 98 00 01')).toBeOnTheScreen();
});

test('discarding a rejected new client leaves its page', async () => {
  const { getCurrentRoute } = await renderRejectedForm();

  await pressButton('Abandonner la saisie');
  await pressButton('Abandonner');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Quotes'));
});
