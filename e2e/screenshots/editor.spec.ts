import { randomUUID } from 'node:crypto';

import { unwrapData } from '@test/server/client';

import { createDraft, openFirstDraft, TILING_LINES } from '../support/drafts';
import { expect, test } from '../support/fixtures';

const LABOUR_ITEM = { label: 'Main d’œuvre', unit: 'h', unitPriceHT: 5500, vatRate: 10, kind: 'labour' } as const;
const UNPRICED_LINE = {
  label: 'Plinthes',
  qty: '9',
  unit: 'ml',
  unitPriceHT: 0,
  vatRate: 10,
  reviewReason: 'missing_price',
  sourceText: 'et 9 mètres de plinthes',
  dictationId: randomUUID(),
} as const;

const SHEET_BUTTON_NAMES = {
  line: /^Plinthes/,
  'client-picker': /^Claire Lefèvre/,
  terms: /^Validité et conditions/,
  pricing: /^Remise et acompte/,
  site: /^Détails du chantier/,
  menu: /^Plus d’actions/,
};

test('editor and its sheets', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount({ trade: 'tiler' });
  const client = await unwrapData(
    account.api.POST('/clients', { body: { name: 'Claire Lefèvre', address: '8 rue des Tanneurs\n44000 Nantes' } }),
  );
  const item = await unwrapData(account.api.POST('/library-items', { body: LABOUR_ITEM }));
  const lines = [...TILING_LINES.slice(0, 2), { ...LABOUR_ITEM, qty: '3', libraryItemId: item.id }, UNPRICED_LINE];
  await createDraft(account, { clientId: client.id, lines });
  await openApp(account);
  await openFirstDraft(page);
  await captureScreen('editor/draft');

  for (const [sheetName, name] of Object.entries(SHEET_BUTTON_NAMES)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(`editor/${sheetName}`);
    await page.getByRole('button', { name: 'Fermer' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.getByRole('button', { name: 'Ajouter une ligne' }).click();
  await page.getByRole('textbox', { name: 'Désignation' }).fill('main');
  await page.getByRole('textbox', { name: 'Prix unitaire HT' }).fill('1.200');
  await page.getByRole('button', { name: 'Valider' }).click();
  await captureScreen('editor/new-line');
});

test('editor with long texts and large amounts', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  const label = 'Dépose de l’ancienne couverture, évacuation des gravats et pose d’ardoises naturelles au crochet inox';
  await createDraft(account, {
    dictatedClientName: 'Syndicat des copropriétaires de la résidence Les Hauts de Chantenay',
    discountPercent: '7.5',
    depositPercent: '30',
    lines: [
      { label, qty: '12500.5', unit: 'm²', unitPriceHT: 1_234_567, vatRate: 20, reviewReason: 'uncertain_number' },
      { ...UNPRICED_LINE, unitPriceHT: 1200, vatRate: 5.5, reviewReason: 'unused_number' },
    ],
  });
  await openApp(account);
  await expect(page.getByText(/^Syndicat/)).toBeVisible();
  await captureScreen('quotes/long-text');
  await openFirstDraft(page);
  await captureScreen('editor/long-text');

  await page.getByText('Détails du chantier').scrollIntoViewIfNeeded();
  await captureScreen('editor/totals');

  await page.getByRole('button', { name: /^Choisir le client/ }).click();
  await page.getByRole('button', { name: /^Créer/ }).click();
  await captureScreen('editor/new-client');
});

test('editor offline, after its last line is deleted', async ({ page, context, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  await createDraft(account, { lines: [UNPRICED_LINE] });
  await openApp(account);
  await openFirstDraft(page);
  await page.getByRole('button', { name: /^Plinthes/ }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Supprimer la ligne' }).click();
  await captureScreen('editor/empty-offline');

  await page.getByRole('button', { name: 'Envoyer', exact: true }).click();
  await expect(page.getByText('Client requis')).toBeVisible();
  await captureScreen('sending/client-required');
  await page.getByRole('button', { name: 'Annuler' }).last().click();

  await page.getByRole('button', { name: 'Retour' }).click();
  await captureScreen('quotes/offline');
});

test('editor with a rejected edit', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  const draft = await createDraft(account, { lines: TILING_LINES });
  await openApp(account);
  await openFirstDraft(page);
  await page.getByRole('button', { name: /^Fourniture/ }).click();
  await page.route(`**/quotes/${draft.id}`, (route) =>
    route.fulfill({ status: 402, json: { code: 'subscription_required', detail: '' } }),
  );
  await page.getByRole('textbox', { name: 'Quantité' }).fill('2');
  await page.getByRole('button', { name: /^Valider/ }).click();
  await expect(page.getByText('Enregistré sur ce téléphone seulement')).toBeVisible();
  await captureScreen('editor/rejected');

  await page.getByRole('button', { name: 'Retour' }).click();
  await captureScreen('quotes/rejected');

  await page.getByRole('radio', { name: /^Envoyés/ }).click();
  await expect(page.getByText('Rien pour l’instant')).toBeVisible();
  await captureScreen('quotes/empty-filter');
});
