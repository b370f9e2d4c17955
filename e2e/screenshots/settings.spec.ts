import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openSettingsItem } from '../support/settings';

const IMAGE_PATH = path.join(__dirname, '../../assets/images/icon.png');

async function pickImage(page: Page, buttonName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(IMAGE_PATH);
}

test('new company', async ({ page, context, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount({ name: 'Entreprise Générale de Peinture Martin-Delacroix et Fils' }));
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await expect(page.getByText('Essai gratuit')).toBeVisible();
  await captureScreen('settings/menu-trial');

  await openSettingsItem(page, /^Attestations/);
  await captureScreen('settings/documents-empty');
  await page.getByRole('button', { name: 'Kbis' }).click();
  await pickImage(page, 'Choisir un fichier');
  await page.getByRole('img', { name: 'Aperçu du document' }).first().waitFor();
  await captureScreen('settings/document-photo');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByRole('button', { name: 'Retour' }).click();

  await openSettingsItem(page, 'Identité et logo');
  await pickImage(page, 'Ajouter un logo');
  await expect(page.getByText('Changer le logo')).toBeVisible();
  await page.getByRole('textbox', { name: 'SIRET' }).fill('123 456 789 00011');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByText('Ce numéro comporte une erreur')).toBeVisible();
  await captureScreen('settings/identity-error');

  await context.setOffline(true);
  await captureScreen('settings/identity-offline');
});

test('checklist', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await page.getByRole('button', { name: 'Profil à compléter' }).click();
  await expect(page.getByText('Obligatoire avant le premier envoi')).toBeVisible();
  await captureScreen('settings/checklist');

  await page.getByText('Obligatoire avant le premier envoi').click();
  await page.getByRole('radio', { name: 'EURL' }).click();
  await page.getByRole('textbox', { name: 'SIRET' }).fill('123 456 782 00010');
  await page.getByRole('radio', { name: 'Oui' }).click();
  await expect(page.getByRole('textbox', { name: 'Numéro de TVA' })).toHaveValue('FR11123456782');
  await captureScreen('settings/identity-sheet');
});

test('complete company', async ({ page, server, openApp, captureScreen }) => {
  const itemNames = {
    identity: /Identité et logo/,
    payment: /^Paiement/,
    quote: /Validité/,
    trade: /^Métier/,
    deletion: /^Supprimer/,
  };
  await openApp(await server.createProAccount());
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await expect(page.getByText('Aussitôt Pro')).toBeVisible();
  await captureScreen('settings/menu');

  for (const [screenName, itemName] of Object.entries(itemNames)) {
    await openSettingsItem(page, itemName);
    await captureScreen(`settings/${screenName}`);
    await page.getByRole('button', { name: 'Retour' }).click();
  }
  await captureScreen('settings/menu-end');

  await openSettingsItem(page, 'Se déconnecter');
  await captureScreen('settings/sign-out-question');
  await page.getByRole('button', { name: 'Annuler' }).click();

  await openSettingsItem(page, /^Attestations/);
  await captureScreen('settings/documents');
  await page.getByRole('button', { name: 'Assurance décennale' }).click();
  await captureScreen('settings/document-decennale');
});

test('export', async ({ page, server, openApp, captureScreen }) => {
  const downloadRelease = Promise.withResolvers<void>();
  await page.route('**/export/files/*', (route) => downloadRelease.promise.then(() => route.continue()));
  await page.route('**/export/files/*', (route) => route.continue(), { times: 12 });
  await openApp(await server.createProAccount());
  await openSettingsItem(page, 'Exporter mes données');
  await captureScreen('settings/export');

  await page.getByRole('button', { name: 'Préparer l’export' }).click();
  await captureScreen('settings/export-progress');

  downloadRelease.resolve();
  await expect(page.getByText('Votre export est prêt')).toBeVisible();
  await captureScreen('settings/export-ready');
});
