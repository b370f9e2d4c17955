import type { Page } from '@playwright/test';

export const STREAM_URL = /\/dictations\/[^/]+\/stream$/;

const RECORDING_MARGIN_MS = 30_000;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openDictation(page: Page): Promise<void> {
  await page.getByText('Dictez votre premier devis').waitFor();
  await pressButton(page, 'Dicter un devis');
}

/** Starts a recording from an empty quote list, and resolves when its timer shows `seconds`, which is below 60. */
export async function recordSpeech(page: Page, seconds: number): Promise<void> {
  await openDictation(page);
  await pressButton(page, 'Commencer la dictée');
  await page.waitForFunction(
    (minimumSeconds) => Number(document.querySelector('[role=timer]')?.textContent?.slice(2, 4)) >= minimumSeconds,
    seconds,
    { timeout: seconds * 1000 + RECORDING_MARGIN_MS },
  );
}
