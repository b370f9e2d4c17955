import path from 'node:path';

import type { Page } from '@playwright/test';

import { waitForAnimations } from './animations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const DEFAULT_VARIANT = { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } } as const;
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, suffix: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, suffix: 'small', viewport: { width: 320, height: 568 } },
] as const;

async function applyVariant(page: Page, { colorScheme, viewport }: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
}

export async function captureVariants(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitForAnimations(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.suffix}.png`) });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
