import type { Client, Company, Entitlement, LibraryItem, Quote, Schemas } from '@/api/types';

import { createFakeApi } from '../dev/fake-api';
import { saveRecord } from '../dev/fake-api/account';
import { buildCompany } from './builders';
import { createRequestInterceptor } from './fakes/interceptor';
import { createTestServices } from './services';

const SUBJECT = 'owner';

interface AccountSeed {
  /** `null` leaves the account at onboarding. */
  company?: Partial<Company> | null;
  entitlement?: Partial<Entitlement>;
  clients?: Client[];
  libraryItems?: LibraryItem[];
  quotes?: Quote[];
}

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  codesByField: Record<string, string> = {},
) {
  const fieldErrors = Object.entries(codesByField).map(([field, fieldCode]) => ({
    field,
    code: fieldCode,
    detail: '',
  }));
  return Response.json({ code, detail: '', fieldErrors }, { status });
}

/** Returns the services of a phone signed in to the fake API. `backend` holds the records on the API's side. */
export async function setUpAccount(seed: AccountSeed = {}) {
  const fakeApi = createFakeApi();
  const backend = fakeApi.signIn(`dev:${SUBJECT}`);
  backend.company = seed.company === null ? null : buildCompany(seed.company);
  backend.entitlement = { ...backend.entitlement, ...seed.entitlement };
  seed.clients?.forEach((client) => saveRecord(backend.clients, client));
  seed.libraryItems?.forEach((item) => saveRecord(backend.libraryItems, item));
  seed.quotes?.forEach((quote) => saveRecord(backend.quotes, quote));

  const { fetch, ...interceptor } = createRequestInterceptor(fakeApi.fetch);
  const services = createTestServices({ fetch, subject: SUBJECT });
  await services.tokenStorage.setToken(backend.sessionToken);
  return { services, backend, ...interceptor };
}
