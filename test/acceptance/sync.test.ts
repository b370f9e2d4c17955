import { createRequestInterceptor } from '../fakes/interceptor';
import { openPhone, restartPhone, waitUntil } from '../phone';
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
