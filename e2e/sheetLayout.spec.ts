import { createDraft, openFirstDraft, TILING_LINES } from './support/drafts';
import { expect, test } from './support/fixtures';

test('a sheet keeps its footer on screen when the window shrinks', async ({ page, server, openApp }) => {
  const account = await server.createAccount();
  await createDraft(account, { lines: TILING_LINES });
  await openApp(account);
  await openFirstDraft(page);
  await page.getByRole('button', { name: /^Fourniture/ }).click();
  const submitButton = page.getByRole('button', { name: /^Valider/ });
  // A trial click waits until the opening animation has ended.
  await submitButton.click({ trial: true });

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(submitButton).toBeInViewport({ ratio: 0.9 });
});
