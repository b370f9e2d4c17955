import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';

const openLibraryTab = (page: Page) => page.getByRole('tab', { name: 'Bibliothèque' }).click();

test('library list and item sheet', async ({ page, context, server, openApp, captureScreen }) => {
  const firstRow = page.getByRole('button', { name: /HT \// }).first();
  await openApp(await server.createProAccount());
  await openLibraryTab(page);
  await expect(firstRow).toBeVisible();
  await captureScreen('library/list');

  await firstRow.click();
  await captureScreen('library/sheet');

  await context.setOffline(true);
  await page.getByLabel('Désignation').fill('Fourniture et pose d’un carrelage en grès cérame rectifié, grand format');
  await page.getByLabel('Prix unitaire HT').fill('9 999 999,99');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByText('En attente de connexion')).toBeVisible();
  await captureScreen('library/offline');

  await page.getByRole('button', { name: /grès cérame rectifié/ }).click();
  await page.getByRole('button', { name: 'Supprimer l’article' }).click();
  await captureScreen('library/deleted');
});

test('empty library', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await openLibraryTab(page);
  await expect(page.getByText('Suggestions pour votre métier')).toBeVisible();
  await captureScreen('library/empty');

  await page.getByRole('button', { name: /Main d’œuvre/ }).click();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await captureScreen('library/missing-price');

  await page.getByLabel('Prix unitaire HT').fill('55');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByText('Article enregistré')).toBeVisible();
  await captureScreen('library/first-item');
});

test('library that loads, then fails', async ({ page, server, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, /\/library-items$/);
  await openApp(await server.createAccount());
  await openLibraryTab(page);
  await captureScreen('library/loading');

  failRequests();
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen('library/error');
});
