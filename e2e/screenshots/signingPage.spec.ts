import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { fillSignatureForm, sendSampleQuote, submitSignature } from '../support/signingPage';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('signature, then withdrawal', async ({ page, server, captureScreen }) => {
  await page.goto((await sendSampleQuote(server)).signUrl);
  await captureScreen('signing-page/open');
  await scrollToHeading(page, 'Devis complet');
  await captureScreen('signing-page/pages');
  await submitSignature(page);
  await captureScreen('signing-page/form-errors');
  await fillSignatureForm(page);
  await scrollToHeading(page, 'Votre accord');
  await captureScreen('signing-page/form');
  await submitSignature(page);
  await page.getByRole('heading', { name: 'Devis signé' }).waitFor();
  await captureScreen('signing-page/signed');
  await page.getByRole('button', { name: 'Renoncer au contrat ici' }).click();
  await captureScreen('signing-page/withdrawal');
  await page.getByRole('button', { name: 'Confirmer la rétractation' }).click();
  await page.getByRole('heading', { name: 'Rétractation enregistrée' }).waitFor();
  await captureScreen('signing-page/withdrawn');
});

test('refusal, then a new version', async ({ page, server, captureScreen }) => {
  const { signUrl, createVersion } = await sendSampleQuote(server);
  await page.goto(signUrl);
  await page.getByRole('button', { name: 'Refuser ce devis' }).click();
  await captureScreen('signing-page/refusal');
  await page.getByRole('button', { name: 'Confirmer le refus' }).click();
  await page.getByRole('heading', { name: 'Devis refusé' }).waitFor();
  await captureScreen('signing-page/refused');
  await createVersion();
  await page.reload();
  await captureScreen('signing-page/revoked');
});

test('expired and unknown links', async ({ page, server, captureScreen }) => {
  const { signUrl } = await sendSampleQuote(server);
  await server.moveClock(32);
  await page.goto(signUrl);
  await captureScreen('signing-page/expired');
  await page.goto(signUrl.slice(0, -1));
  await captureScreen('signing-page/unknown');
});

test('e-mail', async ({ page, server, captureScreen }) => {
  const { listEmails } = await sendSampleQuote(server);
  await expect.poll(listEmails).toHaveLength(1);
  const [email] = await listEmails();
  await page.setContent(email?.html ?? '');
  await captureScreen('signing-page/email');
});
