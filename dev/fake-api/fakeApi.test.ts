import { createApiClient, createUploadOptions, unwrapResponse } from '@/api/client';
import { setUpAccount } from '@test/account';
import { buildClient, buildLine, buildSentQuote } from '@test/builders';

import { createFakeApi } from '.';

async function setUpApi(seed?: Parameters<typeof setUpAccount>[0]) {
  const { services, backend } = await setUpAccount(seed);
  return createApiClient(services, { sessionToken: backend.sessionToken, onUnauthorized: jest.fn() });
}

test('creating a quote answers 402 when the trial is over', async () => {
  const api = await setUpApi({ entitlement: { state: 'expired' } });

  const { response } = await api.POST('/quotes', { body: {} });

  expect(response.status).toBe(402);
});

test('quotes are still listed when the trial is over', async () => {
  const api = await setUpApi({ entitlement: { state: 'expired' }, quotes: [buildSentQuote()] });

  const page = await unwrapResponse(api.GET('/quotes'));

  expect(page.items).toHaveLength(1);
});

test('a second invoice answers 409', async () => {
  const client = buildClient();
  const quote = buildSentQuote({ status: 'signed', clientId: client.id });
  const api = await setUpApi({ clients: [client], quotes: [quote] });
  const params = { path: { id: quote.id } };
  await unwrapResponse(api.POST('/quotes/{id}/invoice', { params }));

  const { response } = await api.POST('/quotes/{id}/invoice', { params });

  expect(response.status).toBe(409);
});

test('a quote has the totals of its lines', async () => {
  const api = await setUpApi();
  const lines = [
    buildLine({ qty: '1', unitPriceHT: 10_000, vatRate: 20 }),
    buildLine({ qty: '1', unitPriceHT: 20_000 }),
  ];

  const quote = await unwrapResponse(api.POST('/quotes', { body: { lines } }));

  expect(quote).toMatchObject({ totalVAT: 4000, totalTTC: 34_000 });
});

test('the lines of a dictation are marked as a demonstration', async () => {
  const api = await setUpApi();

  const { lines } = await unwrapResponse(
    api.POST('/dictations', createUploadOptions({ id: '1', transcript: 'une porte' })),
  );

  expect(lines.map(({ label }) => label)).toEqual(['Pose de carrelage (démonstration)', 'Fourniture (démonstration)']);
});

test('the Pro account has a subscription and sample records', () => {
  const account = createFakeApi().signIn('dev:pro');

  expect([account.entitlement.state, account.quotes.size, account.invoices.size]).toEqual(['active', 3, 1]);
});
