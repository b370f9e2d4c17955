import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createServerClient, type TestAccount, type TestServer } from '../server/client';
import { startServerProcess, type ServerProcess } from '../server/process';
import { createTestServices, type TestServices } from '../services';

/** Call at the top of a test file. The file gets its own server and database, and each test starts at today's date. */
export function setUpServer(): TestServer {
  let serverProcess: ServerProcess;
  const server = createServerClient(() => serverProcess.url);
  beforeAll(async () => {
    serverProcess = await startServerProcess();
  });
  afterEach(() => server.resetClock());
  afterAll(() => serverProcess?.stop());
  return server;
}

/** Creates the services of a phone that reaches `server`, signed in when `account` is given. */
export async function createPhone(server: TestServer, account?: TestAccount): Promise<TestServices> {
  const services = createTestServices({ apiUrl: server.getUrl(), fetch, subject: account?.subject });
  if (account) {
    await services.tokenStorage.setToken(account.sessionToken);
  }
  return services;
}

export async function renderApp(services: TestServices): Promise<void> {
  await render(<App services={services} />);
}

export async function launchApp(server: TestServer, account?: TestAccount): Promise<TestServices> {
  const services = await createPhone(server, account);
  await renderApp(services);
  return services;
}

/** Keeps the phone's storage, files and connectivity. */
export async function restartApp(services: TestServices): Promise<void> {
  await screen.unmount();
  await renderApp(services);
}

export async function setOnline(services: TestServices, isOnline: boolean): Promise<void> {
  await act(() => services.connectivity.setOnline(isOnline));
}
