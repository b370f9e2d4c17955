import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Schemas } from '@/api/types';

import { unwrapData, type TestServer } from './client';

const COMPANY_DETAILS: Schemas['CompanyUpdate'] = {
  legalForm: 'SARL',
  siret: '12345678200010',
  vatNumber: 'FR11123456782',
  address: '12 rue des Artisans, 44000 Nantes',
  iban: 'FR1420041010050500013M02606',
};

const LINES: Schemas['QuoteLineWrite'][] = [
  { label: 'Peinture du séjour', qty: '1', unit: 'forfait', unitPriceHT: 100_000, vatRate: 10 },
  { label: 'Peinture de l’extension', qty: '1', unit: 'forfait', unitPriceHT: 200_000, vatRate: 20 },
];

/** Creates an account with one draft of 3 500,00 € TTC. No other account has the client's `email`. */
async function createAccountWithDraft(server: TestServer, quoteFields: Schemas['QuoteCreate'] = {}) {
  const account = await server.createAccount();
  const { api } = account;
  const name = 'Claire Martin';
  const email = `claire.${randomUUID().slice(0, 8)}@example.com`;
  

  await unwrapData(api.PATCH('/company', { body: COMPANY_DETAILS }));
  const client = await unwrapData(api.POST('/clients', { body: { name, email, address: '8 rue des Tanneurs, Nantes' } }));
  const { id, revision } = await unwrapData(
    api.POST('/quotes', { body: { clientId: client.id, lines: LINES, ...quoteFields } }),
  );
  return { account, client, params: { path: { id } }, revision };
}

export async function createAccountWithSentQuote(server: TestServer) {
const { account, params, revision } = await createAccountWithDraft(server);
await unwrapData(account.api.POST('/quotes/{id}/send', { params, body: { channel: 'share', revision } }));
return account;
}

export async function createAccountWithSignedQuote(server: TestServer, quoteFields?: Schemas['QuoteCreate']) {
const { account, client, params, revision } = await createAccountWithDraft(server, quoteFields);
const { api } = account;
const imageBase64 = readFileSync(path.join(__dirname, '../fakes/signature.png'), 'base64');
  await unwrapData(api.POST('/quotes/{id}/signature', { params, body: { signerName: client.name, imageBase64, revision } }));

  return { account, client, createInvoice: () => unwrapData(api.POST('/quotes/{id}/invoice', { params })) };
}
