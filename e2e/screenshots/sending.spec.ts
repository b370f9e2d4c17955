import type { Page } from '@playwright/test';
import { unwrapData } from '@test/server/client';

import { createDraft, openFirstDraft, TILING_LINES } from '../support/drafts';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/network';

const CLIENT = {
  name: 'Camille Durand',
  phone: '06 39 98 12 34',
  address: '8 rue des Tanneurs\n44000 Nantes',
};

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: 'Zone de signature' });
  await pad.hover({ position: { x: 60, y: 140 } });
  await page.mouse.down();
  for (const [x, y] of [
    [110, 50],
    [100, 150],
    [160, 100],
    [170, 140],
    [270, 110],
  ] as const) {
    await pad.hover({ position: { x, y } });
  }
  await page.mouse.up();
}

test.describe('complete draft', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    const account = await server.createProAccount();
    const client = await unwrapData(account.api.POST('/clients', { body: CLIENT }));
    await createDraft(account, { clientId: client.id, lines: TILING_LINES });
    await openApp(account);
    await openFirstDraft(page);
  });

  test('send', async ({ page, captureScreen }) => {
    await captureScreen('sending/actions');
    await clickButton(page, 'Envoyer');
    await captureScreen('sending/sheet');
    await clickButton(page, /^E-mail/);
    await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeFocused();
    await page.getByRole('textbox', { name: 'E-mail' }).fill('camille.durand@example.com');
    await captureScreen('sending/contact');
    await clickButton(page, 'Envoyer par e-mail');
    await expect(page.getByRole('heading', { name: /envoyé$/ })).toBeVisible();
    await captureScreen('sending/sent');
    await clickButton(page, 'Terminé');
    await captureScreen('quote-detail/sent');
  });

  test('send sheet on a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await clickButton(page, 'Envoyer');
    await expect(page.getByRole('button', { name: /^WhatsApp/ })).toBeInViewport({ ratio: 0.9 });
  });

  test('send while offline', async ({ page, context, captureScreen }) => {
    await context.setOffline(true);
    await clickButton(page, 'Aperçu');
    await captureScreen('preview/offline');
    await clickButton(page, 'Fermer');
    await clickButton(page, 'Signer ici');
    await captureScreen('signature/offline');
    await clickButton(page, 'Envoyer le lien');
    await clickButton(page, /^SMS/);
    await expect(page.getByRole('heading', { name: 'Envoi en attente' })).toBeVisible();
    await captureScreen('sending/queued');
  });

  test('preview', async ({ page, captureScreen }) => {
    await page.route('**/pdf', (route) => route.abort());
    await clickButton(page, 'Aperçu');
    await expect(page.getByText('Chargement impossible')).toBeVisible();
    await captureScreen('preview/error');
    await page.unroute('**/pdf');
    await clickButton(page, 'Réessayer');
    await page.getByRole('document', { name: 'Aperçu' }).locator('canvas').first().waitFor();
    await captureScreen('preview/draft');
  });

  test('signature', async ({ page, captureScreen }) => {
    await clickButton(page, 'Signer ici');
    await captureScreen('signature/warnings');
    await clickButton(page, /^Faire signer/);
    await expect(page.getByRole('heading', { name: 'Bon pour accord' })).toBeVisible();
    await captureScreen('signature/quote');
    await clickButton(page, /^Signer ·/);
    await captureScreen('signature/empty-pad');
    await drawSignature(page);
    await page.route('**/signature', (route) => route.abort(), { times: 1 });
    await clickButton(page, /^Signer ·/);
    await captureScreen('signature/failure');
    await clickButton(page, /^Signer ·/);
    await expect(page.getByRole('heading', { name: /signé$/ })).toBeVisible();
    await captureScreen('signature/signed');
  });
});

test('send with warnings', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  await unwrapData(
    account.api.PATCH('/company', { body: { legalForm: 'SARL', siretPending: true, address: 'Nantes' } }),
  );
  const client = await unwrapData(
    account.api.POST('/clients', { body: { name: 'Marie-Charlotte de La Rochefoucauld' } }),
  );
  const lines = TILING_LINES.map((line, index) =>
    index === 0 ? { ...line, unitPriceHT: 0, reviewReason: 'missing_price' as const } : line,
  );
  await createDraft(account, { clientId: client.id, lines });
  await openApp(account);
  await openFirstDraft(page);
  await clickButton(page, 'Envoyer');
  await captureScreen('sending/warnings');
  await clickButton(page, /^WhatsApp/);
  await captureScreen('sending/unpriced-line');
});

test.describe('detail', () => {
  const ROW_NAMES = {
    signed: /^Claire Lefèvre/,
    'failed-delivery': /^Thomas Girard/,
    refused: /^Sophie Marchand/,
    superseded: /Remplacé/,
    withdrawn: /^Émilie Faure/,
    invoiced: /^Nadia Costa/,
  };

  async function openQuote(page: Page, rowName: RegExp) {
    // The list is virtualized, and this height renders every row.
    await page.setViewportSize({ width: 390, height: 3000 });
    await clickButton(page, rowName);
    await expect(page.getByRole('heading', { name: 'Suivi' })).toBeVisible();
  }

  test.beforeEach(async ({ server, openApp }) => openApp(await server.createProAccount()));

  test('statuses', async ({ page, captureScreen }) => {
    for (const [state, rowName] of Object.entries(ROW_NAMES)) {
      await openQuote(page, rowName);
      await captureScreen(`quote-detail/${state}`);
      await clickButton(page, 'Retour');
    }
  });

  test('loading, then failure', async ({ page, captureScreen }) => {
    const failRequests = await holdRequests(page, /\/quotes\/[\da-f-]{36}$/);
    await clickButton(page, /Consulté$/);
    await captureScreen('quote-detail/loading');

    failRequests();
    await expect(page.getByText('Chargement impossible')).toBeVisible();
    await captureScreen('quote-detail/error');
  });

  test('menu and paper signature', async ({ page, captureScreen }) => {
    await openQuote(page, /^Hélène Morvan/);
    await clickButton(page, 'Plus d’actions');
    await captureScreen('quote-detail/menu');
    await clickButton(page, 'Signé sur papier');
    await clickButton(page, 'Enregistrer la signature');
    await captureScreen('signature/paper');
  });
});
