import { test as baseTest } from '@playwright/test';
import { createServerClient, type TestAccount, type TestServer } from '@test/server/client';
import { startServerProcess } from '@test/server/process';

import { TOKEN_KEY } from '../../dev/browser/tokenStorage';
import { captureVariants } from './screenshots';

type TestFixtures = {
  server: TestServer;
  /** Opens the preview, signed in when `account` is given. dev/launchOptions.ts lists the launch options. */
  openApp(account?: TestAccount, launchOptions?: Record<string, string>): Promise<void>;
  /** Writes screenshots/`name`.light.png, .dark.png and .small.png for the page's current state. */
  captureScreen(name: string): Promise<void>;
};

export const test = baseTest.extend<TestFixtures, { serverUrl: string }>({
  // Each worker has its own server and database, unless E2E_API_PORT names a dev entry that already runs.
  serverUrl: [
    async ({}, provideFixture) => {
      if (process.env.E2E_API_PORT) {
        await provideFixture(`http://127.0.0.1:${process.env.E2E_API_PORT}`);
        return;
      }
      const serverProcess = await startServerProcess();
      await provideFixture(serverProcess.url);
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  async server({ serverUrl }, provideFixture) {
    const server = createServerClient(() => serverUrl);
    await provideFixture(server);
    await server.resetClock();
  },

  async openApp({ page, serverUrl }, provideFixture) {
    await provideFixture(async (account, launchOptions) => {
      if (account) {
        // Metro's status page gives access to the origin's storage without starting the app.
        await page.goto('/status');
        await page.evaluate(({ key, token }) => localStorage.setItem(key, token), {
          key: TOKEN_KEY,
          token: account.sessionToken,
        });
      }
      await page.goto(`/?${new URLSearchParams({ apiPort: new URL(serverUrl).port, ...launchOptions })}`);
    });
  },

  async captureScreen({ page }, provideFixture) {
    await provideFixture((name) => captureVariants(page, name));
  },
});

export { expect } from '@playwright/test';
