import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

const QUOTE_LIST_URL = /\/quotes(\/summary)?(\?|$)/;

function getQuoteRow(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).first();
}

test('quote list', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await expect(getQuoteRow(page, /Claire Lefèvre/)).toBeVisible();
  await captureScreen('quotes/list');

  await getQuoteRow(page, /Claire Lefèvre/).hover();
  await page.mouse.wheel(0, 700);
  await captureScreen('quotes/list-scrolled');
  await page.mouse.wheel(0, -2000);

  await page.getByRole('button', { name: 'Rechercher' }).click();
  await page.getByRole('searchbox').fill('ormes');
  await captureScreen('quotes/search');

  await page.getByRole('searchbox').fill('introuvable');
  await expect(page.getByText('Aucun résultat')).toBeVisible();
  await captureScreen('quotes/no-results');
});

test('empty quote list', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await expect(page.getByText('Dictez votre premier devis')).toBeVisible();
  await captureScreen('quotes/empty');
});

test('loading quote list', async ({ page, server, openApp, captureScreen }) => {
  await page.route(QUOTE_LIST_URL, () => {});
  await openApp(await server.createAccount());
  await expect(page.getByRole('radio', { name: 'Tous' })).toBeVisible();
  await captureScreen('quotes/loading');
});

test('quote list that failed to load', async ({ page, server, openApp, captureScreen }) => {
  await page.route(QUOTE_LIST_URL, (route) => route.fulfill({ status: 500 }));
  await openApp(await server.createAccount());
  await expect(page.getByText('Chargement impossible')).toBeVisible();
  await captureScreen('quotes/error');
});

test('quote list with a pending dictation', async ({ page, context, server, openApp, captureScreen }) => {
  await openApp(await server.createProAccount());
  await expect(getQuoteRow(page, /Claire Lefèvre/)).toBeVisible();
  await page.getByRole('button', { name: 'Dicter un devis' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Commencer la dictée' }).click();
  await expect(page.getByText(/0:0[2-9]/)).toBeVisible();
  await page.getByRole('button', { name: 'Terminer la dictée' }).click();
  await expect(page.getByRole('button', { name: 'Terminer la dictée' })).toBeHidden();
  await page.getByRole('button', { name: 'Fermer' }).click();
  await expect(getQuoteRow(page, /Dictée enregistrée/)).toBeVisible();
  await captureScreen('quotes/pending-dictation');
});
