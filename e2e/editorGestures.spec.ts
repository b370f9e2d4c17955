import type { Page } from '@playwright/test';
import { unwrapData, type TestAccount } from '@test/server/client';

import { waitForAnimations } from './support/animations';
import { createDraft, openFirstDraft, TILING_LINES } from './support/drafts';
import { expect, test } from './support/fixtures';

const HANDLE_INSET = 24;
const AMOUNT_INSET = 70;
const STEP_COUNT = 20;
const FRAME_DURATION_MS = 16;

let account: TestAccount;

test.beforeEach(async ({ page, server, openApp }) => {
  account = await server.createAccount();
  await createDraft(account, { lines: TILING_LINES });
  await openApp(account);
  await openFirstDraft(page);
  // The sortable list ignores touches until 100 ms after its first layout.
  await waitForAnimations(page);
});

/** Drags a finger from `rightInset` points inside the first row's right edge. Playwright's touchscreen only taps. */
async function dragFirstRow(page: Page, { rightInset = 0, deltaX = 0, deltaY = 0 }) {
  const { right, top } = await page
    .getByRole('button', { name: /^Pose de carrelage/ })
    .evaluate((row) => row.getBoundingClientRect().toJSON());
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = (step / STEP_COUNT) ** 2;
    const touchPoints = [{ x: right - rightInset + deltaX * progress, y: top + HANDLE_INSET + deltaY * progress }];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function listServerLabels() {
  return (await unwrapData(account.api.GET('/quotes'))).items[0]?.firstLabels;
}

test('a swipe deletes a line', async ({ page }) => {
  await dragFirstRow(page, { rightInset: AMOUNT_INSET, deltaX: -220 });

  await expect.poll(listServerLabels).toEqual(['Fourniture', 'Main d’œuvre']);
});

test('dragging a handle reorders the lines', async ({ page }) => {
  await dragFirstRow(page, { rightInset: HANDLE_INSET, deltaY: 80 });

  await expect.poll(listServerLabels).toEqual(['Fourniture', 'Pose de carrelage', 'Main d’œuvre']);
});

test('a row that grows after an edit does not overlap the next one', async ({ page }) => {
  const getBounds = (name: RegExp) =>
    page.getByRole('button', { name }).evaluate((row) => row.getBoundingClientRect().toJSON());
  await page.getByRole('button', { name: /^Pose de carrelage/ }).click();

  await page
    .getByRole('textbox', { name: 'Désignation' })
    .fill('Pose de carrelage en grès cérame, colle et joints compris');
  await page.getByRole('button', { name: /^Valider/ }).click();

  await expect
    .poll(async () => (await getBounds(/^Fourniture/)).top - (await getBounds(/joints compris/)).bottom)
    .toBeGreaterThanOrEqual(0);
});
