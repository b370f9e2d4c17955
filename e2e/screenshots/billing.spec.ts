import { expect, test } from '../support/fixtures';
import { openSettingsItem } from '../support/settings';

test('purchase', async ({ page, server, openApp, captureScreen }) => {
  const subscribeButton = page.getByRole('button', { name: 'S’abonner' });
  await openApp(await server.createAccount());
  await openSettingsItem(page, 'Passer à Pro');
  await expect(subscribeButton).toBeVisible();
  await captureScreen('billing/paywall');

  await subscribeButton.click();
  await page.getByText('Paiement refusé').click();
  await captureScreen('billing/failed');

  await subscribeButton.click();
  await page.getByText('Paiement en attente').click();
  await captureScreen('billing/pending');

  await page.getByRole('button', { name: 'Restaurer mes achats' }).click();
  await page.getByText('Aucun achat').click();
  await captureScreen('billing/nothing-to-restore');

  await subscribeButton.click();
  await page.getByText('Paiement accepté').click();
  await expect(page.getByText('Bienvenue dans Aussitôt Pro')).toBeVisible();
  await captureScreen('billing/success');
});

for (const plans of ['loading', 'unavailable']) {
  test(`plans ${plans}`, async ({ page, server, openApp, captureScreen }) => {
    await openApp(await server.createAccount(), { plans });

    await openSettingsItem(page, 'Passer à Pro');

    await expect(page.getByText('Passez à Aussitôt Pro')).toBeVisible();
    await captureScreen(`billing/plans-${plans}`);
  });
}

test('end of the trial', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  await server.moveClock(5);
  await openApp(account);
  await expect(page.getByText('Plus que 2 jours d’essai')).toBeVisible();
  await captureScreen('billing/trial-banner');

  await server.moveClock(8);
  await page.reload();
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await expect(page.getByText('Essai terminé')).toBeVisible();
  await captureScreen('billing/expired-settings');

  await page.getByRole('button', { name: 'Passer à Pro' }).click();
  await captureScreen('billing/expired-paywall');
});
