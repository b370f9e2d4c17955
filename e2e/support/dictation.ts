import type { Page } from '@playwright/test';

export const STREAM_URL = /\/dictations\/[^/]+\/stream$/;

const RECORDING_MARGIN_MS = 30_000;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Starts a recording from the quote list, and resolves when its timer shows `seconds`, which is below 60. */
export async function recordSpeech(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Dicter un devis');
  await pressButton(page, 'Commencer la dictée');
  await page.waitForFunction(
    (minimumSeconds) => Number(document.querySelector('[role=timer]')?.textContent?.slice(2, 4)) >= minimumSeconds,
    seconds,
    { timeout: seconds * 1000 + RECORDING_MARGIN_MS },
  );
}
