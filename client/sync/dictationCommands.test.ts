import type { Dictation } from '@/api/types';
import { buildClient, buildLine, buildQuote, buildSentQuote } from '@test/builders';
import { loseResponse } from '@test/fakes/interceptor';
import { restartPhone, setUpPhone, waitUntil, type Phone } from '@test/phone';

const TRANSCRIPT = 'une porte à 200 euros';

function buildResult(id: string, fields: Partial<Dictation> = {}): Dictation {
  const lines = [{ ...buildLine({ label: 'Porte' }), sourceText: TRANSCRIPT }];
  return { id, state: 'done', error: null, durationSec: 2, transcript: TRANSCRIPT, lines, ...fields };
}

function getDictatedDraft(phone: Phone, dictationId: string) {
  return phone.getDraft(phone.getState().dictatedQuoteIds[dictationId] ?? '');
}

test('a recording interrupted by a killed app becomes one draft', async () => {
  const { phone, backend } = await setUpPhone();
  await phone.recordAudio();

  await (await restartPhone(phone)).waitUntilSynced();

  expect(backend.quotes.size).toBe(1);
});

test('the file is kept until the server has the result', async () => {
  const { phone, services, stubRequests, listRequests } = await setUpPhone();
  const dictationId = await phone.recordAudio();
  const removeStub = stubRequests(/dictations/, () => Response.json(buildResult(dictationId, { state: 'pending' })));
  phone.submitRecording(dictationId);
  await waitUntil(() => listRequests(/dictations/).length > 1);
  const fileNamesWhilePending = services.files.listFileNames();

  removeStub();
  await phone.waitUntilSynced();

  expect([fileNamesWhilePending, services.files.listFileNames()]).toEqual([[`${dictationId}.wav`], []]);
});

test('audio is not uploaded again after a lost response', async () => {
  const { phone, stubNextRequest, listRequests } = await setUpPhone();
  stubNextRequest(/^POST \/dictations/, loseResponse);

  phone.submitRecording(await phone.recordAudio());
  await phone.waitUntilSynced();

  expect(listRequests(/^POST/)).toEqual(['POST /dictations', 'POST /quotes']);
});

test('a result from the live stream needs no upload', async () => {
  const { phone, listRequests } = await setUpPhone();

  phone.completeDictation(buildResult(await phone.recordAudio()));
  await phone.waitUntilSynced();

  expect(listRequests(/^POST/)).toEqual(['POST /quotes']);
});

test('a stream result that arrives during the upload is applied once', async () => {
  const { phone, backend, stubNextRequest } = await setUpPhone();
  const dictationId = await phone.recordAudio();
  stubNextRequest(/^POST \/dictations/, () => {
    phone.completeDictation(buildResult(dictationId));
    return Response.json(buildResult(dictationId, { lines: [] }));
  });

  phone.submitRecording(dictationId);
  await phone.waitUntilSynced();

  expect([...backend.quotes.values()]).toMatchObject([{ lines: [{ label: 'Porte' }] }]);
});

test('the dictated client, validity, discount and deposit are applied', async () => {
  const { phone } = await setUpPhone();
  const dictationId = await phone.recordAudio();
  const terms = { clientId: buildClient().id, validityDays: 60, discountPercent: '5', depositPercent: '30' };

  phone.completeDictation(buildResult(dictationId, { ...terms, clientName: 'Martin' }));

  expect(getDictatedDraft(phone, dictationId)).toMatchObject({ ...terms, dictatedClientName: 'Martin' });
});

test('lines are appended to the quote of the dictation', async () => {
  const quote = buildQuote();
  const { phone, backend } = await setUpPhone({ quotes: [quote] });

  const dictationId = phone.submitText(TRANSCRIPT, { quoteId: quote.id });
  await phone.waitUntilSynced();

  expect(backend.quotes.get(quote.id)?.lines.map((line) => line.dictationId)).toEqual([null, dictationId, dictationId]);
});

test.each([
  ['sent', buildSentQuote()],
  ['full', buildQuote({ lines: Array.from({ length: 199 }, () => buildLine()) })],
])('lines go to a new draft when the quote is %s', async (_name, quote) => {
  const { phone, backend } = await setUpPhone({ quotes: [quote] });

  phone.submitText(TRANSCRIPT, { quoteId: quote.id });
  await phone.waitUntilSynced();

  expect([...backend.quotes.values()].map(({ lines }) => lines.length)).toEqual([quote.lines.length, 2]);
});

test('lines go to a new draft when the quote was deleted meanwhile', async () => {
  const quote = buildQuote();
  const { phone, backend } = await setUpPhone({ quotes: [quote] });
  phone.submitText(TRANSCRIPT, { quoteId: quote.id });

  phone.deleteDraft(quote.id);
  await phone.waitUntilSynced();

  expect([...backend.quotes.values()].map(({ lines }) => lines.length)).toEqual([2]);
});

test('a failed dictation keeps its transcript after a restart, and creates no draft', async () => {
  const { phone } = await setUpPhone();
  phone.completeDictation(buildResult(await phone.recordAudio(), { state: 'failed', error: 'no_work_found' }));

  const restartedPhone = await restartPhone(phone);

  expect(restartedPhone.getState()).toMatchObject({
    dictations: [{ stage: 'failed', error: 'no_work_found', transcript: TRANSCRIPT }],
    operations: [],
  });
});

test('a failed dictation is retried with its corrected transcript', async () => {
  const { phone, backend } = await setUpPhone();
  const dictationId = await phone.recordAudio();
  phone.completeDictation(buildResult(dictationId, { state: 'failed', error: 'no_work_found' }));

  phone.retryDictation(dictationId, 'deux portes à 200 euros');
  await phone.waitUntilSynced();

  expect(backend.dictations.get(dictationId)?.transcript).toBe('deux portes à 200 euros');
  expect(backend.quotes.size).toBe(1);
});

test('audio that the server failed to transcribe is uploaded again', async () => {
  const { phone, backend } = await setUpPhone();
  const dictationId = await phone.recordAudio();
  const failedResult = buildResult(dictationId, { state: 'failed', error: 'processing_error', transcript: null });
  backend.dictations.set(dictationId, failedResult);
  phone.completeDictation(failedResult);

  phone.retryDictation(dictationId);
  await phone.waitUntilSynced();

  expect(getDictatedDraft(phone, dictationId)?.lines).toHaveLength(2);
});

test('a second analysis replaces only the lines of its dictation, in place', async () => {
  const lines = [buildLine({ label: 'Avant' }), buildLine({ dictationId: 'first' }), buildLine({ label: 'Après' })];
  const quote = buildQuote({ lines });
  const { phone, stubNextRequest } = await setUpPhone({ quotes: [quote] });
  stubNextRequest(/^PATCH \/dictations/, () => Response.json(buildResult('first')));

  phone.reanalyzeDictation(buildResult('first'), quote.id, TRANSCRIPT);
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)?.lines.map(({ label }) => label)).toEqual(['Avant', 'Porte', 'Après']);
});

test('a second analysis applies only the terms that changed', async () => {
  const quote = buildQuote({ discountPercent: '8' });
  const { phone, stubNextRequest } = await setUpPhone({ quotes: [quote] });
  const firstResult = buildResult('first', { discountPercent: '5' });
  stubNextRequest(/^PATCH \/dictations/, () => Response.json({ ...firstResult, depositPercent: '30' }));

  phone.reanalyzeDictation(firstResult, quote.id, TRANSCRIPT);
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)).toMatchObject({ discountPercent: '8', depositPercent: '30' });
});

test.each([
  ['resets a discount that it removes', '50', '0'],
  ['keeps a removed discount that the user has edited', '5', '5'],
])('a second analysis %s', async (_name, discountPercent, expectedPercent) => {
  const quote = buildQuote({ discountPercent });
  const { phone, stubNextRequest } = await setUpPhone({ quotes: [quote] });
  stubNextRequest(/^PATCH \/dictations/, () => Response.json(buildResult('first')));

  phone.reanalyzeDictation(buildResult('first', { discountPercent: '50' }), quote.id, TRANSCRIPT);
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)?.discountPercent).toBe(expectedPercent);
});

test('correcting a name to that of an unknown client deselects the first match', async () => {
  const client = buildClient();
  const quote = buildQuote({ clientId: client.id });
  const { phone, stubNextRequest } = await setUpPhone({ clients: [client], quotes: [quote] });
  stubNextRequest(/^PATCH \/dictations/, () => Response.json(buildResult('first', { clientName: 'Marin' })));

  phone.reanalyzeDictation(buildResult('first', { clientId: client.id, clientName: 'Martin' }), quote.id, TRANSCRIPT);
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)).toMatchObject({ clientId: null, dictatedClientName: 'Marin' });
});

test('dictating another client ends the reverse charge', async () => {
  const [business, consumer] = [buildClient({ kind: 'business' }), buildClient()];
  const quote = buildQuote({ clientId: business.id, reverseCharge: true });
  const { phone, stubNextRequest } = await setUpPhone({ clients: [business, consumer], quotes: [quote] });
  stubNextRequest(/^POST \/dictations/, () => Response.json(buildResult('first', { clientId: consumer.id })));

  phone.submitText(TRANSCRIPT, { quoteId: quote.id });
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)).toMatchObject({ clientId: consumer.id, reverseCharge: false });
});

test('the dictations of one quote are appended in order when the first one is slower', async () => {
  const quote = buildQuote({ lines: [] });
  const { phone, stubNextRequest } = await setUpPhone({ quotes: [quote] });
  phone.setOnline(false);
  const firstId = phone.submitText(TRANSCRIPT, { quoteId: quote.id });
  const secondId = phone.submitText(TRANSCRIPT, { quoteId: quote.id });
  stubNextRequest(/^POST \/dictations/, () => Response.json(buildResult(firstId, { state: 'pending' })));

  phone.setOnline(true);
  await phone.waitUntilSynced();

  expect(phone.getDraft(quote.id)?.lines.map((line) => line.dictationId)).toEqual([
    firstId,
    firstId,
    secondId,
    secondId,
  ]);
});

test('a dictation waits for the library items created offline', async () => {
  const { phone, listRequests } = await setUpPhone();
  phone.setOnline(false);
  phone.submitText(TRANSCRIPT, {});
  phone.saveLineToLibrary(buildLine());

  phone.setOnline(true);
  await phone.waitUntilSynced();

  expect(listRequests(/^POST/)).toEqual(['POST /library-items', 'POST /dictations', 'POST /quotes']);
});

test('discarding a dictation deletes its file', async () => {
  const { phone, services } = await setUpPhone();

  phone.discardDictation(await phone.recordAudio());

  expect(services.files.listFileNames()).toEqual([]);
});
