import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByRole('button', { name: 'Continuer avec Apple' })).toBeVisible();
  await captureScreen('auth/sign-in');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Continuer avec Google' }).click();
  await page.getByText('Nouveau compte').click();
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen('auth/offline');

  await context.setOffline(false);
  await page.route('**/auth/session', (route) =>
    route.continue({ postData: { provider: 'google', identityToken: 'invalid' } }),
  );
  await page.getByRole('button', { name: 'Réessayer' }).click();
  await page.getByText('Nouveau compte').click();
  await expect(page.getByText('La connexion a été refusée')).toBeVisible();
  await captureScreen('auth/refused');
});

test('expired session', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.createAccount();
  await account.api.DELETE('/auth/session');

  await openApp(account);

  await expect(page.getByText('Votre session a expiré')).toBeVisible();
  await captureScreen('auth/expired-session');
});

test('onboarding', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.signIn());
  await page.getByRole('textbox', { name: 'Nom de l’entreprise' }).fill('Atelier Rousseau');
  await captureScreen('onboarding/name');

  await page.getByRole('button', { name: 'Continuer' }).click();
  await page.getByRole('radio', { name: 'Carreleur' }).click();
  await captureScreen('onboarding/trade');

  await page.getByRole('searchbox').fill('ramoneur');
  await expect(page.getByText('Aucun métier ne correspond')).toBeVisible();
  await captureScreen('onboarding/no-results');
});
