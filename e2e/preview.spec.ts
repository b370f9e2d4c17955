import { expect, test } from './support/fixtures';

test('the browser preview opens an account without a script error', async ({ page, server, openApp }) => {
  const account = await server.createAccount();

  await openApp(account);

  await expect(page.getByRole('tab', { name: 'Devis' })).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
