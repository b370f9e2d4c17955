import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  drawWithFinger,
  fillApprovalFields,
  fillSignatureForm,
  sendSampleQuote,
  submitSignature,
} from './support/signingPage';

async function expectAccessiblePage(page: Page, heading: string | RegExp): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await page.waitForLoadState();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('acceptance check 7: signing the link marks the quote signed and notifies the owner', async ({ page, server }) => {
  const { signUrl, getQuote, listNotifications } = await sendSampleQuote(server);
  await page.goto(signUrl);

  await fillSignatureForm(page);
  await submitSignature(page);

  await expect(page.getByRole('heading', { name: 'Devis signé' })).toBeInViewport();
  await expectAccessiblePage(page, 'Devis signé');
  expect(await getQuote()).toMatchObject({ status: 'signed' });
  await expect.poll(listNotifications).toMatchObject([{ body: expect.stringContaining('a signé') }]);
});

test('acceptance check 8: an expired link shows the message and no form', async ({ page, server }) => {
  const { signUrl } = await sendSampleQuote(server);
  await server.moveClock(32);

  await page.goto(signUrl);

  await expectAccessiblePage(page, "Devis expiré, contactez l'artisan");
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('acceptance check 8: a page opened before the expiry can no longer be signed', async ({ page, server }) => {
  const { signUrl, getQuote } = await sendSampleQuote(server);
  await page.goto(signUrl);
  await page.getByRole('link', { name: 'Aller à la signature' }).click();
  await fillSignatureForm(page);
  await server.moveClock(32);

  await submitSignature(page);

  await expect(page.getByRole('heading', { name: 'Devis expiré' })).toBeVisible();
  expect(await getQuote()).toMatchObject({ status: 'expired' });
});

test('opening the link marks the quote viewed', async ({ page, server }) => {
  const { signUrl, getQuote } = await sendSampleQuote(server);

  await page.goto(signUrl);

  await expect.poll(getQuote).toMatchObject({ status: 'viewed' });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`an empty form says what is missing, accessibly in ${colorScheme} mode`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto((await sendSampleQuote(server)).signUrl);

    await submitSignature(page);

    await expect(page.getByText(/Cochez cette case|Indiquez votre prénom|Dessinez votre signature/)).toHaveCount(3);
    await expectAccessiblePage(page, /^Devis D-/);
  });
}

test('"Effacer" empties the pad', async ({ page, server }) => {
  await page.goto((await sendSampleQuote(server)).signUrl);
  await fillSignatureForm(page);

  await page.getByRole('button', { name: 'Effacer' }).click();
  await submitSignature(page);

  await expect(page.getByText('Dessinez votre signature')).toBeVisible();
});

test('the first tap after a fast finger stroke signs the quote', async ({ page, server }) => {
  await page.goto((await sendSampleQuote(server)).signUrl);
  await fillApprovalFields(page);
  await drawWithFinger(page);

  await page.getByRole('button', { name: /^Signer/ }).tap();

  await expect(page.getByRole('heading', { name: 'Devis signé' })).toBeVisible();
});

test('a drawn signature survives a failed request', async ({ page, context, server }) => {
  await page.goto((await sendSampleQuote(server)).signUrl);
  await fillSignatureForm(page);
  await context.setOffline(true);
  await submitSignature(page);
  await expect(page.getByRole('alert')).toContainText('Vérifiez votre connexion');

  await context.setOffline(false);
  await submitSignature(page);

  await expect(page.getByRole('heading', { name: 'Devis signé' })).toBeVisible();
});

test('a client declines with a reason', async ({ page, server }) => {
  const { signUrl, getQuote } = await sendSampleQuote(server);
  await page.goto(signUrl);

  await page.getByRole('button', { name: 'Refuser ce devis' }).click();
  await page.getByRole('textbox', { name: 'Motif' }).fill('Projet reporté');
  await page.getByRole('button', { name: 'Confirmer le refus' }).click();

  await expectAccessiblePage(page, 'Devis refusé');
  expect(await getQuote()).toMatchObject({ status: 'refused', refusalReason: 'Projet reporté' });
});

test('a consumer withdraws after signing', async ({ page, server }) => {
  await page.goto((await sendSampleQuote(server)).signUrl);
  await fillSignatureForm(page);
  await submitSignature(page);

  await page.getByRole('button', { name: 'Renoncer au contrat ici' }).click();
  await page.getByRole('button', { name: 'Confirmer la rétractation' }).click();

  await expectAccessiblePage(page, 'Rétractation enregistrée');
});

test('the first screen transfers less than 300 KB', async ({ page, server }) => {
  const { signUrl } = await sendSampleQuote(server);

  await page.goto(signUrl, { waitUntil: 'networkidle' });

  const byteCount = await page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, entry) => sum + (entry instanceof PerformanceResourceTiming ? entry.transferSize : 0), 0),
  );
  expect(byteCount).toBeLessThan(300_000);
});
