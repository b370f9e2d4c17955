import type { Page } from '@playwright/test';

import { openDictation, pressButton, recordSpeech, STREAM_URL } from '../support/dictation';
import { TILING_LINES } from '../support/drafts';
import { expect, test } from '../support/fixtures';

const UPLOAD_URL = /\/dictations$/;
const TRANSCRIPT = 'Pose de 12 m² de carrelage à 45 euros, fourniture 300 euros, 3 heures de main d’œuvre';

/** Replaces the server's partial results, so that the picture does not depend on the recognizer's timing. */
function stubStream(page: Page, partialResult?: object) {
  return page.routeWebSocket(STREAM_URL, (socket) => {
    socket.onMessage((message) => {
      if (partialResult && typeof message === 'string') {
        socket.send(JSON.stringify({ type: 'partial', ...partialResult }));
      }
    });
  });
}

async function submitText(page: Page, text: string) {
  await openDictation(page);
  await pressButton(page, 'Écrire plutôt');
  await page.getByRole('textbox').fill(text);
  await pressButton(page, 'Créer les lignes');
}

test('idle and typing', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount({ trade: 'tiler' }));
  await openDictation(page);
  await expect(page.getByText('Par exemple')).toBeVisible();
  await captureScreen('dictation/idle');

  await pressButton(page, 'Écrire plutôt');
  await captureScreen('dictation/typing');
});

test('live recording', async ({ page, server, openApp, captureScreen }) => {
  const lines = TILING_LINES.map((line) => ({ ...line, libraryItemId: line.unit === 'h' ? 'labour' : null }));
  await stubStream(page, { transcript: `${TRANSCRIPT}, et 9 mètres de plinthes`, lines, clientName: 'Madame Lefèvre' });
  await page.route(UPLOAD_URL, () => {});
  await openApp(await server.createAccount());
  await recordSpeech(page, 3);
  await captureScreen('dictation/recording');

  await pressButton(page, 'Fermer');
  await captureScreen('dictation/discard-question');

  await pressButton(page, 'Continuer la dictée');
  await pressButton(page, 'Terminer la dictée');
  await captureScreen('dictation/analysis');
});

test('offline recording', async ({ page, context, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await openDictation(page);
  await expect(page.getByText('Par exemple')).toBeVisible();
  await context.setOffline(true);
  await captureScreen('dictation/idle-offline');

  await pressButton(page, 'Commencer la dictée');
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('dictation/recording-offline');

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await captureScreen('dictation/interrupted');

  await pressButton(page, 'Compris');
  await captureScreen('dictation/waiting');
});

test('silent recording', async ({ page, server, openApp, captureScreen }) => {
  await stubStream(page);
  await page.route(UPLOAD_URL, (route) => route.fulfill({ json: { state: 'failed', error: 'no_speech', lines: [] } }));
  await openApp(await server.createAccount());
  await recordSpeech(page, 0);
  await captureScreen('dictation/listening');

  await pressButton(page, 'Terminer la dictée');
  await expect(page.getByText('Aucune parole entendue')).toBeVisible();
  await captureScreen('dictation/no-speech');
});

test('failed transcript, then its review', async ({ page, server, openApp, captureScreen }) => {
  await openApp(await server.createAccount());
  await submitText(page, 'Bonjour, je vous rappelle demain');
  await expect(page.getByText('Aucune prestation reconnue')).toBeVisible();
  await captureScreen('dictation/no-work-found');

  await page.getByRole('textbox').fill(TRANSCRIPT);
  await pressButton(page, 'Analyser à nouveau');
  await pressButton(page, 'Plus d’actions');
  await page.getByRole('button', { name: /^Relire/ }).click();
  await captureScreen('dictation/review');
});

test('subscription required', async ({ page, server, openApp, captureScreen }) => {
  const json = { code: 'subscription_required', detail: '' };
  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 402, json }));
  await openApp(await server.createAccount());
  await submitText(page, TRANSCRIPT);
  await expect(page.getByRole('button', { name: 'Passer à Pro' })).toBeVisible();
  await captureScreen('dictation/subscription-required');
});

test.describe('without the microphone', () => {
  test.use({ permissions: [] });

  test('denied permission', async ({ page, server, openApp, captureScreen }) => {
    await openApp(await server.createAccount());
    await openDictation(page);
    await expect(page.getByText('Le micro est désactivé')).toBeVisible();
    await captureScreen('dictation/denied');
  });
});
