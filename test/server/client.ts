import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema';

type DevMessage = { channel: 'sms' | 'email' | 'push'; recipient: string; body: string; html?: string };

/** `api` calls the server directly with the account's session, as a second phone would. */
export type TestAccount = { subject: string; sessionToken: string; api: Client<paths> };

export type TestServer = ReturnType<typeof createServerClient>;

type CompanyInput = { name?: string; trade?: components['schemas']['TradeCode'] };

/** Returns the body of a successful call, and throws the API's error otherwise. */
export async function unwrapData<Data>(call: Promise<{ data?: Data; error?: unknown; response: Response }>): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) {
    throw new Error(`${response.url} returned status=${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}

/** Drives the server's dev entry. The address is read at each call, because the port is chosen at start-up. */
export function createServerClient(getUrl: () => string) {
  let clockOffsetDays = 0;

  async function signIn(subject = `user-${randomUUID()}`): Promise<TestAccount> {
    const baseUrl = getUrl();
    const { sessionToken } = await unwrapData(
      createClient<paths>({ baseUrl }).POST('/auth/session', { body: { provider: 'google', identityToken: `dev:${subject}` } }),
    );
    const api = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${sessionToken}` } });
    return { subject, sessionToken, api };
  }

  async function callDevRoute(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(`${getUrl()}${path}`, { headers: { 'Content-Type': 'application/json' }, ...init });
    if (!response.ok) {
      throw new Error(`${path} returned status=${response.status}: ${await response.text()}`);
    }
    return response;
  }

  async function moveClock(offsetDays: number): Promise<void> {
    clockOffsetDays = offsetDays;
    await callDevRoute('/dev/clock', { method: 'POST', body: JSON.stringify({ offsetDays }) });
  }

  return {
    getUrl,
    /** Opens a session. The default subject is a new user, who has no company yet. */
    signIn,
    /** Creates a user who has finished onboarding. */
    async createAccount({ name = 'Atelier Test', trade = 'painter' }: CompanyInput = {}): Promise<TestAccount> {
      const account = await signIn();
      await unwrapData(account.api.POST('/company', { body: { name, trade } }));
      return account;
    },
    /** Creates a subscriber with a private copy of the seed data. */
    createProAccount: () => signIn(`pro-${randomUUID()}`),
    listMessages: async (): Promise<DevMessage[]> => (await callDevRoute('/dev/messages')).json(),
    /** Sets the date to `offsetDays` after today and runs the daily job. */
    moveClock,
    async resetClock() {
      if (clockOffsetDays !== 0) {
        await moveClock(0);
      }
    },
  };
}
