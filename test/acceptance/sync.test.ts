import { buildLine } from '../builders';
import { createRequestInterceptor } from '../fakes/interceptor';
import { openPhone, restartPhone, waitUntil } from '../phone';
import { unwrapData } from '../server/client';
import { readSpeechSamples } from '../speech';
import { createPhone, setUpServer } from './harness';
import { createIssuerAccount, listServerQuotes } from './syncSupport';

const server = setUpServer();

async function setUpTwoPhones() {
  const account = await createIssuerAccount(server);
  const firstPhone = await openPhone(await createPhone(server, account));
  const client = await firstPhone.saveClient({ name: 'Claire Martin', phone: '06 39 98 00 01' });
  const quoteId = firstPhone.addDraft({ clientId: client.id, title: 'Entrée' });
  await firstPhone.waitUntilSynced();
  const secondPhone = await openPhone(await createPhone(server, await server.signIn(account.subject)));
  await secondPhone.fetchQuote(quoteId);
  return { account, firstPhone, secondPhone, quoteId };
}

afterEach(() => jest.restoreAllMocks());

test('work done offline survives a restart and arrives once', async () => {
  const account = await createIssuerAccount(server);
  const phone = await openPhone(await createPhone(server, account));
  phone.setOnline(false);
  const client = await phone.saveClient({ name: 'Paul Renard', phone: '06 39 98 00 42' });
  const libraryItemId = phone.saveLineToLibrary(buildLine());
  const quoteId = phone.addDraft({ clientId: client.id, title: 'Salon', lines: [buildLine({ libraryItemId })] });
  phone.submitRecording(await phone.recordAudio(readSpeechSamples()));
  await phone.sendQuote(quoteId, 'sms');
  const listMessages = async () =>
    (await server.listMessages()).filter(({ recipient }) => recipient === '+33639980042');

  const restartedPhone = await restartPhone(phone);
  restartedPhone.setOnline(true);
  await restartedPhone.waitUntilSynced();
  await waitUntil(async () => (await listMessages()).length > 0);

  expect(await unwrapData(account.api.GET('/clients'))).toMatchObject([{ id: client.id }]);
  expect(await unwrapData(account.api.GET('/library-items'))).toMatchObject([{ id: libraryItemId, usageCount: 1 }]);
  expect(await listServerQuotes(account)).toMatchObject([
    { status: 'draft', totalHT: 84_000 },
    { id: quoteId, status: 'sent', deliveries: [{ channel: 'sms' }] },
  ]);
  expect(await listMessages()).toHaveLength(1);
});

test('two phones that edit one draft keep both versions', async () => {
  const { account, firstPhone, secondPhone, quoteId } = await setUpTwoPhones();
  firstPhone.setTitle(quoteId, 'Cuisine');
  await firstPhone.waitUntilSynced();

  secondPhone.setTitle(quoteId, 'Salon');
  await secondPhone.waitUntilSynced();

  expect(await listServerQuotes(account)).toMatchObject([
    { id: quoteId, title: 'Cuisine' },
    { id: secondPhone.getState().notices[0]?.copyId, title: 'Salon', totalTTC: 22_000 },
  ]);
});

test('an edit of a draft that the other phone has sent becomes a new draft', async () => {
  const { account, firstPhone, secondPhone, quoteId } = await setUpTwoPhones();
  await firstPhone.sendQuote(quoteId, 'sms');
  await firstPhone.waitUntilSynced();

  secondPhone.setTitle(quoteId, 'Salon');
  await secondPhone.waitUntilSynced();

  expect(await listServerQuotes(account)).toMatchObject([
    { id: quoteId, title: 'Entrée', status: 'sent' },
    { title: 'Salon', status: 'draft' },
  ]);
  expect(secondPhone.getState().notices).toMatchObject([{ failure: { code: 'quote_locked' } }]);
});

test('a request that hangs times out and is retried without a duplicate', async () => {
  const account = await server.createAccount();
  const services = await createPhone(server, account);
  const { fetch, stubNextRequest, listRequests } = createRequestInterceptor(services.fetch);
  const phone = await openPhone({ ...services, fetch });
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
  stubNextRequest(/^POST \/quotes/, (forwardRequest, signal) => {
    void forwardRequest().then(() => timeout.abort());
    return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
  });

  phone.addDraft();
  await phone.waitUntilSynced();

  expect(listRequests(/^POST/)).toEqual(['POST /quotes', 'POST /quotes']);
  expect(await listServerQuotes(account)).toHaveLength(1);
});

test('work queued when the session expires is sent after the next sign-in', async () => {
  const account = await server.createAccount();
  const phoneSession = await server.signIn(account.subject);
  const phone = await openPhone(await createPhone(server, phoneSession));
  await phoneSession.api.DELETE('/auth/session');
  const quoteId = phone.addDraft();
  await waitUntil(() => phone.session.getState().status === 'expired');

  await phone.session.getState().signIn({ provider: 'google', identityToken: `dev:${account.subject}` });
  await (await restartPhone(phone)).waitUntilSynced();

  expect(await listServerQuotes(account)).toMatchObject([{ id: quoteId }]);
});
