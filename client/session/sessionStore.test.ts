import { createErrorResponse } from '@test/account';
import { buildClient } from '@test/builders';
import { setUpPhone, waitUntil } from '@test/phone';

import { createSessionStore } from './sessionStore';

async function setUpSecondAccount() {
  const { phone, services, stubNextRequest } = await setUpPhone({ clients: [buildClient()] });
  await phone.recordAudio();
  stubNextRequest(/^POST \/quotes/, () => createErrorResponse(401, 'invalid_session'));
  phone.addDraft();
  await waitUntil(() => phone.session.getState().status === 'expired');
  await phone.session.getState().signIn({ provider: 'google', identityToken: 'second-user' });
  return { services, session: phone.session, firstApi: phone.account.api, stubNextRequest };
}

afterEach(() => jest.restoreAllMocks());

test('signing out offline clears the token, the stored data and the recordings', async () => {
  const { phone, services } = await setUpPhone();
  phone.setOnline(false);
  await phone.recordAudio();
  phone.addDraft();

  await phone.session.getState().signOut();

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(services.files.listFileNames()).toEqual([]);
});

test('a response that arrives after signing out is not stored', async () => {
  const { phone, services, stubNextRequest } = await setUpPhone();
  stubNextRequest(/^POST \/quotes/, (forwardRequest) => phone.session.getState().signOut().then(forwardRequest));

  phone.addDraft();
  await phone.waitUntilSynced();

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a second account sees neither the cache nor the outbox of the first', async () => {
  const { session } = await setUpSecondAccount();

  const { account } = session.getState();

  expect(account?.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(account?.outbox.store.getState()).toMatchObject({ operations: [], dictations: [] });
});

test('signing out keeps the recordings of an account whose session expired', async () => {
  const { services, session } = await setUpSecondAccount();

  await session.getState().signOut();

  expect(services.files.listFileNames()).toHaveLength(1);
});

test('a late 401 to an earlier session does not end the current one', async () => {
  const { session, firstApi, stubNextRequest } = await setUpSecondAccount();
  stubNextRequest(/^GET/, () => createErrorResponse(401, 'invalid_session'));

  await firstApi.GET('/clients');

  expect(session.getState().status).toBe('signedIn');
});

test('unreadable storage fails the session instead of opening an empty outbox', async () => {
  const { services } = await setUpPhone();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));
  const session = createSessionStore(services);

  await session.getState().restoreSession();

  expect(session.getState().status).toBe('failed');
});
