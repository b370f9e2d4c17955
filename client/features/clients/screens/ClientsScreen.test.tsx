// Gives rows a height: without one, every row fits in the viewport.
import '@shopify/flash-list/jestSetup';

import { screen } from '@testing-library/react-native';

import type { Client } from '@/api/types';
import { createErrorResponse, setUpAccount } from '@test/account';
import { buildClient } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

const CLIENTS = [
  buildClient({ name: 'SCI Les Ormes', kind: 'business' }),
  buildClient({ name: 'Paul Renard' }),
  buildClient({ name: 'Émilie Faure' }),
];

async function renderClients(clients: Client[]) {
  const { services } = await setUpAccount({ clients });
  return renderScreen(services, 'Tabs', { screen: 'Clients' });
}

async function listVisibleNames() {
  return (await screen.findAllByText(/Ormes|Renard|Faure/)).map(({ props }) => props.children);
}

test('clients are sorted by name, ignoring accents', async () => {
  await renderClients(CLIENTS);

  expect(await listVisibleNames()).toEqual(['Émilie Faure', 'Paul Renard', 'SCI Les Ormes']);
});

test('a search ignores accents', async () => {
  await renderClients(CLIENTS);

  await pressButton('Rechercher');
  await fillField('Nom, ville ou téléphone', 'emilie');

  expect(await listVisibleNames()).toEqual(['Émilie Faure']);
});

test('the business filter hides private clients', async () => {
  await renderClients(CLIENTS);

  await selectOption(/^Pros/);

  expect(await listVisibleNames()).toEqual(['SCI Les Ormes']);
});

test('an empty list leads to the form', async () => {
  const { getCurrentRoute } = await renderClients([]);
  await screen.findByText('Ajoutez votre premier client');

  await pressButton('Ajouter un client');

  expect(getCurrentRoute()?.name).toBe('ClientForm');
});

test('a failed load can be retried', async () => {
  const { services, stubRequests } = await setUpAccount({ clients: CLIENTS });
  const removeStub = stubRequests(/^GET \/clients/, () => createErrorResponse(500, 'internal_error'));
  await renderScreen(services, 'Tabs', { screen: 'Clients' });
  await screen.findByText('Chargement impossible');
  removeStub();

  await pressButton('Réessayer');

  expect(await screen.findByText('Paul Renard')).toBeOnTheScreen();
});

test('a list of 2,000 clients mounts only the rows near the viewport', async () => {
  await renderClients(Array.from({ length: 2_000 }, (_, index) => buildClient({ name: `Renard ${index}` })));

  expect((await listVisibleNames()).length).toBeLessThan(50);
});
