import { queryKeys } from '@/api/queryKeys';
import { createErrorResponse } from '@test/account';
import { buildClient, buildLine, buildQuote } from '@test/builders';
import { loseResponse } from '@test/fakes/interceptor';
import { restartPhone, setUpPhone, waitUntil } from '@test/phone';

const client = buildClient({ email: null });
const quote = buildQuote({ clientId: client.id });
const setUpDraft = () => setUpPhone({ clients: [client], quotes: [quote] });

describe('drafts', () => {
  test('a blank draft is never saved', async () => {
    const { phone } = await setUpPhone();

    phone.createDraft();

    expect(phone.getState().operations).toEqual([]);
  });

  test('an edit that changes nothing is not queued', async () => {
    const { phone } = await setUpDraft();

    phone.updateDraft(quote.id, ({ lines }) => ({ lines: lines.map((line) => ({ ...line })) }));

    expect(phone.getState().operations).toEqual([]);
  });

  test('offline edits coalesce into one request', async () => {
    const { phone, backend, listRequests } = await setUpPhone();
    phone.setOnline(false);
    const quoteId = phone.addDraft({ title: 'Cuisine' });
    phone.setTitle(quoteId, 'Salon');

    phone.setOnline(true);
    await phone.waitUntilSynced();

    expect(listRequests(/^(POST|PATCH)/)).toEqual(['POST /quotes']);
    expect(backend.quotes.get(quoteId)?.title).toBe('Salon');
  });

  test('an offline edit survives a restart', async () => {
    const { phone } = await setUpDraft();
    phone.setOnline(false);
    phone.setTitle(quote.id, 'Salon');

    const restartedPhone = await restartPhone(phone);

    expect(restartedPhone.getDraft(quote.id)?.title).toBe('Salon');
    expect(restartedPhone.getSyncState(quote.id).status).toBe('waiting');
  });

  test('an edit after a lost response takes its revision from the replay', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    stubNextRequest(/^PATCH/, loseResponse);
    phone.setTitle(quote.id, 'Cuisine');
    await waitUntil(() => phone.getSyncState(quote.id).status === 'waiting');

    phone.setTitle(quote.id, 'Salon');

    expect(await phone.syncQuote(quote.id)).toMatchObject({ title: 'Salon', revision: 3 });
  });

  test.each([
    ['429', () => createErrorResponse(429, 'daily_limit_reached')],
    ['503', () => createErrorResponse(503, 'service_unavailable')],
    ['404 page from a proxy', () => new Response('<html></html>', { status: 404 })],
  ])('a %s is retried', async (_name, createResponse) => {
    const { phone, backend, stubNextRequest } = await setUpDraft();
    stubNextRequest(/^PATCH/, createResponse);

    phone.setTitle(quote.id, 'Salon');
    await phone.waitUntilSynced();

    expect([...backend.quotes.values()].map(({ title }) => title)).toEqual(['Salon']);
  });

  test('a rejected edit keeps its local copy and its reason', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    stubNextRequest(/^PATCH/, () => createErrorResponse(422, 'total_too_large'));

    phone.setTitle(quote.id, 'Salon');

    await expect(phone.syncQuote(quote.id)).rejects.toMatchObject({ code: 'total_too_large' });
    expect(phone.getDraft(quote.id)?.title).toBe('Salon');
  });

  test('a quote is not synced until the edit of its client is', async () => {
    const { phone, stubRequests } = await setUpDraft();
    stubRequests(/^PATCH \/clients/, () => createErrorResponse(503, 'service_unavailable'));

    await phone.saveClient({ name: client.name, address: '3 rue du Port' }, client.id);

    await expect(phone.syncQuote(quote.id)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('a line added during the sync stops the quote from being issued unseen', async () => {
    const { phone } = await setUpDraft();
    phone.setTitle(quote.id, 'Salon');
    const syncedQuote = phone.syncQuote(quote.id);

    phone.updateDraft(quote.id, ({ lines }) => ({ lines: [...lines, buildLine()] }));

    await expect(syncedQuote).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('an edit replaces the rejected operation', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    stubNextRequest(/^PATCH/, () => createErrorResponse(422, 'total_too_large'));
    phone.setTitle(quote.id, 'Cuisine');
    await waitUntil(() => phone.getSyncState(quote.id).status === 'rejected');

    phone.setTitle(quote.id, 'Salon');

    expect(await phone.syncQuote(quote.id)).toMatchObject({ title: 'Salon', revision: 2 });
  });

  test('an edit made during a request replaces it when it is rejected', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    stubNextRequest(/^PATCH/, () => createErrorResponse(422, 'total_too_large'));

    phone.setTitle(quote.id, 'Cuisine');
    phone.setTitle(quote.id, 'Salon');

    expect(await phone.syncQuote(quote.id)).toMatchObject({ title: 'Salon' });
  });

  test('other records sync past a rejected one', async () => {
    const { phone } = await setUpPhone({ quotes: [quote], entitlement: { state: 'expired' } });
    phone.addDraft();

    phone.setTitle(quote.id, 'Salon');

    expect(await phone.syncQuote(quote.id)).toMatchObject({ title: 'Salon' });
  });

  test('a draft rejected with 402 resumes after the purchase', async () => {
    const { phone, backend } = await setUpPhone({ entitlement: { state: 'expired' } });
    const quoteId = phone.addDraft();
    await waitUntil(() => phone.getSyncState(quoteId).status === 'rejected');

    backend.entitlement = { ...backend.entitlement, state: 'active' };
    phone.account.queryClient.setQueryData(queryKeys.entitlement, backend.entitlement);
    await phone.waitUntilSynced();

    expect(backend.quotes.has(quoteId)).toBe(true);
  });

  test('a draft deleted during its creation is deleted on the server', async () => {
    const { phone, backend } = await setUpPhone();

    phone.deleteDraft(phone.addDraft());
    await phone.waitUntilSynced();

    expect(backend.quotes.size).toBe(0);
  });

  test('a slow fetch does not overwrite a later save', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    const staleResponse = Promise.withResolvers<Response>();
    stubNextRequest(/^GET \/quotes/, () => staleResponse.promise);
    const slowFetch = phone.fetchQuote(quote.id);
    phone.setTitle(quote.id, 'Salon');
    await phone.waitUntilSynced();

    staleResponse.resolve(Response.json(quote));
    await slowFetch;

    expect(phone.getDraft(quote.id)?.title).toBe('Salon');
  });
});

describe('conflicts', () => {
  test('an edit of a draft deleted from another phone becomes a new draft', async () => {
    const { phone, backend } = await setUpDraft();
    backend.quotes.clear();

    phone.setTitle(quote.id, 'Salon');
    await phone.waitUntilSynced();

    expect([...backend.quotes.values()]).toMatchObject([{ id: phone.getState().notices[0]?.copyId, title: 'Salon' }]);
  });

  test('a conflict cancels the queued send', async () => {
    const { phone, backend, listRequests } = await setUpDraft();
    phone.setOnline(false);
    phone.setTitle(quote.id, 'Salon');
    await phone.sendQuote(quote.id, 'sms');
    backend.quotes.set(quote.id, { ...quote, revision: 2 });

    phone.setOnline(true);
    await phone.waitUntilSynced();

    expect(listRequests(/send$/)).toEqual([]);
    expect(phone.getState().notices).toMatchObject([{ operationType: 'sendQuote' }]);
  });

  test('a draft edited from another phone is not deleted', async () => {
    const { phone, backend } = await setUpDraft();
    backend.quotes.set(quote.id, { ...quote, revision: 2 });

    phone.deleteDraft(quote.id);
    await phone.waitUntilSynced();

    expect(backend.quotes.has(quote.id)).toBe(true);
    expect(phone.getState().notices).toMatchObject([{ operationType: 'deleteDraft', copyId: null }]);
  });
});

describe('sends', () => {
  test('a send follows the edits made before it', async () => {
    const { phone, backend } = await setUpDraft();
    phone.setTitle(quote.id, 'Salon');

    const outcome = await phone.sendQuote(quote.id, 'sms');

    expect(outcome).toBe('sent');
    expect(backend.quotes.get(quote.id)).toMatchObject({ status: 'sent', title: 'Salon' });
  });

  test('a double tap sends one message', async () => {
    const { phone, backend } = await setUpDraft();

    await Promise.all([phone.sendQuote(quote.id, 'sms'), phone.sendQuote(quote.id, 'sms')]);

    expect(backend.quotes.get(quote.id)?.deliveries).toHaveLength(1);
  });

  test('a queued send locks its draft', async () => {
    const { phone } = await setUpDraft();
    phone.setOnline(false);

    await phone.sendQuote(quote.id, 'sms');

    expect(() => phone.setTitle(quote.id, 'Salon')).toThrow('locked by a queued send');
  });

  test('cancelling a send keeps the edits made before it', async () => {
    const { phone, backend } = await setUpDraft();
    phone.setOnline(false);
    phone.setTitle(quote.id, 'Salon');
    await phone.sendQuote(quote.id, 'sms');

    phone.cancelSend(quote.id);
    phone.setOnline(true);
    await phone.waitUntilSynced();

    expect(backend.quotes.get(quote.id)).toMatchObject({ status: 'draft', title: 'Salon' });
  });

  test('cancelling after a lost response reports that the quote may have been sent', async () => {
    const { phone, stubNextRequest } = await setUpDraft();
    stubNextRequest(/send$/, loseResponse);
    await phone.sendQuote(quote.id, 'sms');

    const result = phone.cancelSend(quote.id);

    expect(result).toEqual({ mayHaveBeenSent: true });
  });

  test('a send refused at once leaves nothing queued', async () => {
    const { phone } = await setUpDraft();

    await expect(phone.sendQuote(quote.id, 'email')).rejects.toMatchObject({ code: 'client_email_required' });

    expect(phone.getState().operations).toEqual([]);
  });

  test('a send refused later keeps its reason', async () => {
    const { phone } = await setUpDraft();
    phone.setOnline(false);
    await phone.sendQuote(quote.id, 'email');

    phone.setOnline(true);
    await waitUntil(() => phone.getSyncState(quote.id).status === 'rejected');

    expect(phone.getSyncState(quote.id).failure?.code).toBe('client_email_required');
  });
});
