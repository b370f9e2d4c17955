// Gives rows a height: without one, every row fits in the viewport.
import '@shopify/flash-list/jestSetup';

import { act, screen, waitFor } from '@testing-library/react-native';

import type { LibraryItem } from '@/api/types';
import { createErrorResponse, setUpAccount } from '@test/account';
import { buildLibraryItem } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

const plasterItem = buildLibraryItem({ label: 'Enduit', unit: 'm²', unitPriceHT: 1200, usageCount: 1 });
const tileItem = buildLibraryItem({ label: 'Faïence', unit: 'm²', kind: 'supply', usageCount: 7 });

async function renderLibrary(libraryItems: LibraryItem[] = [plasterItem, tileItem]) {
  const account = await setUpAccount({ libraryItems });
  await renderScreen(account.services, 'Tabs', { screen: 'Library' });
  return account;
}

async function listVisibleLabels() {
  return (await screen.findAllByText(/^(Enduit|Faïence)/)).map(({ props }) => props.children);
}

async function savePrice(price: string) {
  await fillField('Prix unitaire HT', price);
  await pressButton('Enregistrer');
}

async function renderOfflineEdit() {
  const account = await renderLibrary();
  await pressButton(/Enduit/);
  await act(() => account.services.connectivity.setOnline(false));
  await savePrice('15');
  return account;
}

async function renderRejectedEdit() {
  const { services, stubNextRequest } = await renderOfflineEdit();
  stubNextRequest(/^PATCH \/library-items/, () => createErrorResponse(422, 'validation_failed'));
  await act(() => services.connectivity.setOnline(true));
}

test('the most used item comes first', async () => {
  await renderLibrary();

  expect(await listVisibleLabels()).toEqual(['Faïence', 'Enduit']);
});

test('a search ignores accents', async () => {
  await renderLibrary();

  await pressButton('Rechercher');
  await fillField('Prestation ou fourniture', 'faience');

  expect(await listVisibleLabels()).toEqual(['Faïence']);
});

test('the labour filter hides supplies', async () => {
  await renderLibrary();

  await selectOption(/^Main-d’œuvre/);

  expect(await listVisibleLabels()).toEqual(['Enduit']);
});

test('a new item is saved with its price in cents', async () => {
  const { backend } = await renderLibrary([]);
  await pressButton('Ajouter un article');
  await fillField('Désignation', 'Plinthes');
  await selectOption('mètre linéaire');

  await savePrice('1 204,5');

  await screen.findByText('Article enregistré');
  expect([...backend.libraryItems.values()]).toMatchObject([{ label: 'Plinthes', unit: 'ml', unitPriceHT: 120_450 }]);
});

test('a second item with the same label and unit is refused', async () => {
  await renderLibrary();
  await pressButton('Ajouter un article');
  await fillField('Désignation', 'faience');

  await savePrice('30');

  expect(await screen.findByText('Cet article existe déjà avec cette unité.')).toBeOnTheScreen();
});

test('a usual item of the trade comes without a price', async () => {
  await renderLibrary([]);

  await pressButton(/Fixer mon prix.*Déplacement/);

  expect(await screen.findByLabelText('Désignation')).toHaveDisplayValue('Déplacement');
  expect(screen.getByLabelText('Prix unitaire HT')).toHaveDisplayValue('');
});

test('pricing a usual item leaves only the others proposed', async () => {
  await renderLibrary([]);
  await pressButton(/Fixer mon prix.*Déplacement/);

  await savePrice('40');

  await screen.findByRole('button', { name: /40,00/ });
  expect(screen.getByRole('button', { name: /Fixer mon prix/ })).toHaveAccessibleName(/Main d’œuvre/);
});

test('a deleted item leaves the list', async () => {
  await renderLibrary();
  await pressButton(/Faïence/);

  await pressButton('Supprimer l’article');

  await waitFor(async () => expect(await listVisibleLabels()).toEqual(['Enduit']));
});

test('undoing a deletion restores the item with its usage count', async () => {
  await renderLibrary();
  await pressButton(/Faïence/);
  await pressButton('Supprimer l’article');

  await pressButton('Annuler');

  expect(await screen.findByText(/7.devis/)).toBeOnTheScreen();
});

test('an offline edit shows in the list with the waiting chip', async () => {
  await renderOfflineEdit();

  expect(await screen.findByRole('button', { name: /15,00/ })).toHaveTextContent(/En attente de connexion/);
});

test('a rejected edit shows its reason', async () => {
  await renderRejectedEdit();

  expect(await screen.findByText(/Une information n’est pas valide/)).toBeOnTheScreen();
});

test('discarding a rejected edit restores the previous price', async () => {
  await renderRejectedEdit();
  await pressButton(/Une information n’est pas valide/);

  await pressButton(/^Revenir à la version précédente/);

  expect(await screen.findByText(/12,00/)).toBeOnTheScreen();
});

test('a list of 2,000 items mounts only the rows near the viewport', async () => {
  await renderLibrary(Array.from({ length: 2_000 }, (_, index) => buildLibraryItem({ label: `Enduit ${index}` })));

  expect((await listVisibleLabels()).length).toBeLessThan(50);
});
