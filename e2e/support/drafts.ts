import type { Page } from '@playwright/test';
import { unwrapData, type TestAccount } from '@test/server/client';

import type { Schemas } from '@/api/types';

export const TILING_LINES: Schemas['QuoteLineWrite'][] = [
  { label: 'Pose de carrelage', qty: '12', unit: 'm²', unitPriceHT: 4500, vatRate: 10 },
  { label: 'Fourniture', qty: '1', unit: 'forfait', unitPriceHT: 30_000, vatRate: 10 },
  { label: 'Main d’œuvre', qty: '3', unit: 'h', unitPriceHT: 5500, vatRate: 10 },
];

export function createDraft({ api }: TestAccount, body: Schemas['QuoteCreate']) {
  return unwrapData(api.POST('/quotes', { body }));
}

/** Opens the editor from the quote list. */
export async function openFirstDraft(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /Brouillon$/ })
    .first()
    .click();
  await page.getByRole('heading', { name: 'Brouillon' }).waitFor();
}
