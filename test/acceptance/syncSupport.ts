import { unwrapData, type TestAccount, type TestServer } from '../server/client';

/** Creates an account with no records, whose identity is complete enough to send a quote. */
export async function createIssuerAccount(server: TestServer): Promise<TestAccount> {
  const account = await server.createAccount();
  const body = { legalForm: 'EI', siretPending: true, address: '4 rue des Artisans, 44000 Nantes' } as const;
  await unwrapData(account.api.PATCH('/company', { body }));
  return account;
}

/** Lists the account's quotes in full, by title. */
export async function listServerQuotes({ api }: TestAccount) {
  const { items } = await unwrapData(api.GET('/quotes', { params: { query: { limit: 100 } } }));
  items.sort((first, second) => first.title.localeCompare(second.title));
  return Promise.all(items.map(({ id }) => unwrapData(api.GET('/quotes/{id}', { params: { path: { id } } }))));
}
