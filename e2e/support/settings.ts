import type { Page } from '@playwright/test';

export async function openSettingsItem(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Réglages' }).click();
  await page.getByRole('button', { name }).click();
}
