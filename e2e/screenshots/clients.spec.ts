import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';

const openClientsTab = (page: Page) => page.getByRole('tab', { name: 'Clients' }).click();
const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

test('client list and page', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await openClientsTab(page);
  await expect(page.getByRole('radio', { name: /^Pros \d/ })).toBeVisible();
  await captureScreen('clients/list');

  await pressButton(page, 'Rechercher');
  await page.getByRole('searchbox').fill('ormes');
  await captureScreen('clients/search');

  await pressButton(page, /SCI Les Ormes/);
  await expect(page.getByRole('button', { name: /Consulté/ })).toBeVisible();
  await captureScreen('clients/detail');

  await pressButton(page, 'Supprimer le client');
  await captureScreen('clients/deletion-refused');
  await pressButton(page, 'Compris');

  await pressButton(page, 'Modifier le client');
  await captureScreen('clients/form');

  await page.getByRole('textbox', { name: 'Raison sociale' }).fill('SCI Les Tilleuls');
  await pressButton(page, 'Retour');
  await expect(page.getByText('Abandonner les modifications')).toBeVisible();
  await captureScreen('clients/discard-question');

  await pressButton(page, 'Abandonner');
  await expect(page.getByRole('textbox', { name: 'Raison sociale' })).toBeHidden();
  await pressButton(page, 'Retour');
  await page.getByRole('searchbox').fill('costa');
  await pressButton(page, /Nadia Costa/);
  await page.getByRole('radio', { name: 'Factures' }).click();
  await expect(page.getByText('Facture d’acompte')).toBeVisible();
  await captureScreen('clients/detail-invoices');
});

test('client created offline, then rejected', async ({ page, context, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await openClientsTab(page);
  await expect(page.getByText('Ajoutez votre premier client')).toBeVisible();
  await captureScreen('clients/empty');

  await context.setOffline(true);
  await pressButton(page, 'Ajouter un client');
  await page.getByRole('textbox', { name: 'Nom' }).fill('Marie-Charlotte et Jean-Baptiste de La Villeneuve-Kergoat');
  await page.getByRole('textbox', { name: 'Téléphone' }).fill('06 39 98 00');
  await pressButton(page, 'Enregistrer');
  await expect(page.getByRole('button', { name: 'Appeler' })).toBeVisible();
  await captureScreen('clients/detail-offline');

  await context.setOffline(false);
  await expect(page.getByText('Fiche à corriger')).toBeVisible();
  await captureScreen('clients/detail-rejected');

  await pressButton(page, 'Corriger la fiche');
  await captureScreen('clients/form-rejected');

  await pressButton(page, 'Retour');
  await pressButton(page, 'Retour');
  await captureScreen('clients/list-rejected');
});

test('client list that loads, then fails', async ({ page, server, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, /\/clients$/);
  await openApp(await server.createAccount());
  await openClientsTab(page);
  await captureScreen('clients/loading');

  failRequests();
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen('clients/error');
});
