import { defineConfig } from '@playwright/test';

import { buildLaunchOptions } from './e2e/support/chromium';
import { SPEECH_FILE_PATH } from './test/speech';

// With E2E_PREVIEW_PORT set, a preview that already runs on that port is reused.
const previewPort = process.env.E2E_PREVIEW_PORT ?? '8091';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: buildLaunchOptions(SPEECH_FILE_PATH),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx expo start dev --localhost --port ${previewPort}`,
    url: `${previewUrl}/status`,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' },
    reuseExistingServer: Boolean(process.env.E2E_PREVIEW_PORT),
    timeout: 120_000,
  },
});
