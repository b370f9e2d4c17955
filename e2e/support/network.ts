import type { Page } from '@playwright/test';

/** Leaves the requests to `url` pending. The returned function answers them, and later ones, with a 500. */
export async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(url, async (route) => {
    await promise;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  return resolve;
}
