import { createErrorResponse } from '@test/account';
import { buildClient, buildLibraryItem, buildLine, buildQuote, buildSentQuote } from '@test/builders';
import { setUpPhone, waitUntil } from '@test/phone';

const client = buildClient();
const item = buildLibraryItem({ usageCount: 4 });
const rejectPhoneNumber = () => createErrorResponse(422, 'validation_failed', { phone: 'invalid_phone' });

async function setUpDraftWithRejectedClient() {
  const { phone, backend, stubNextRequest } = await setUpPhone();
  stubNextRequest(/^POST \/clients/, rejectPhoneNumber);
  phone.setOnline(false);
  const { id: clientId } = await phone.saveClient({ name: 'Paul Renard', phone: '12' });
  const quoteId = phone.addDraft({ clientId });
  phone.setOnline(true);
  await waitUntil(() => phone.getSyncState(clientId).status === 'rejected');
  return { phone, backend, clientId, quoteId };
}

describe('clients', () => {
  test('a form learns of a rejection at once, and nothing stays queued', async () => {
    const { phone, stubNextRequest } = await setUpPhone();
    stubNextRequest(/^POST \/clients/, rejectPhoneNumber);

    const result = phone.saveClient({ name: 'Paul Renard', phone: '12' });

    await expect(result).rejects.toMatchObject({ fieldErrors: [{ field: 'phone' }] });
    expect(phone.getState().operations).toEqual([]);
  });

  test('a second rejection keeps the client that was created offline', async () => {
    const { phone, stubRequests } = await setUpPhone();
    stubRequests(/^POST \/clients/, rejectPhoneNumber);
    phone.setOnline(false);
    const { id } = await phone.saveClient({ name: 'Paul Renard', phone: '12' });
    phone.setOnline(true);
    await waitUntil(() => phone.getSyncState(id).status === 'rejected');

    await expect(phone.saveClient({ name: 'Paul Renard', phone: '13' }, id)).rejects.toThrow();

    expect(phone.getState().operations).toMatchObject([{ record: { id, phone: '12' } }]);
  });

  test('a draft waits for its rejected client and shows the reason', async () => {
    const { phone, backend, clientId, quoteId } = await setUpDraftWithRejectedClient();

    expect(phone.getSyncState(quoteId)).toMatchObject({ status: 'rejected', rejectedRecordId: clientId });
    expect(backend.quotes.size).toBe(0);
  });

  test('correcting the client releases its draft', async () => {
    const { phone, backend, clientId, quoteId } = await setUpDraftWithRejectedClient();

    await phone.saveClient({ name: 'Paul Renard', phone: '06 39 98 00 02' }, clientId);
    await phone.waitUntilSynced();

    expect(backend.quotes.get(quoteId)?.clientId).toBe(clientId);
  });

  test('discarding the client only clears it from its draft', async () => {
    const { phone, clientId, quoteId } = await setUpDraftWithRejectedClient();

    phone.deleteClient(clientId);

    expect(await phone.syncQuote(quoteId)).toMatchObject({ clientId: null, totalTTC: 22_000 });
  });

  test('a queued send goes to the phone number entered after it', async () => {
    const quote = buildQuote({ clientId: client.id });
    const { phone, backend } = await setUpPhone({ clients: [client], quotes: [quote] });
    phone.setOnline(false);
    await phone.sendQuote(quote.id, 'sms');
    await phone.saveClient({ name: client.name, phone: '+33639980099' }, client.id);

    phone.setOnline(true);
    await phone.waitUntilSynced();

    expect(backend.quotes.get(quote.id)?.deliveries).toMatchObject([{ recipient: '+33639980099' }]);
  });

  test('an edit wins over a deletion from another phone', async () => {
    const { phone, backend } = await setUpPhone({ clients: [client] });
    backend.clients.clear();

    await phone.saveClient({ name: 'Claire Durand' }, client.id);

    expect(backend.clients.get(client.id)).toMatchObject({ name: 'Claire Durand', phone: client.phone });
  });

  test('a client with a queued send cannot be deleted', async () => {
    const { phone } = await setUpPhone({ clients: [client] });
    phone.setOnline(false);

    await phone.sendQuote(phone.addDraft({ clientId: client.id }), 'sms');

    expect(() => phone.deleteClient(client.id)).toThrow('client_in_use');
  });

  test('a deletion that the server refuses becomes a notice', async () => {
    const { phone } = await setUpPhone({ clients: [client], quotes: [buildSentQuote({ clientId: client.id })] });

    phone.deleteClient(client.id);
    await phone.waitUntilSynced();

    expect(phone.getState().notices).toMatchObject([{ failure: { code: 'client_in_use' } }]);
  });
});

describe('library', () => {
  test('saving a line updates the item with the same label and unit', async () => {
    const { phone, backend } = await setUpPhone({ libraryItems: [item] });

    phone.saveLineToLibrary(buildLine({ label: " main d'oeuvre", unit: 'h', unitPriceHT: 6000 }));
    await phone.waitUntilSynced();

    expect([...backend.libraryItems.values()]).toMatchObject([{ id: item.id, unitPriceHT: 6000 }]);
  });

  test('saving a line with another unit creates an item', async () => {
    const { phone, backend } = await setUpPhone({ libraryItems: [item] });

    phone.saveLineToLibrary(buildLine({ label: item.label, unit: 'j' }));
    await phone.waitUntilSynced();

    expect(backend.libraryItems.size).toBe(2);
  });

  test('an undone deletion keeps the usage count', async () => {
    const { phone, backend } = await setUpPhone({ libraryItems: [item] });
    const undoDeletion = phone.deleteLibraryItem(item.id);

    undoDeletion();
    await phone.waitUntilSynced();

    expect(backend.libraryItems.get(item.id)).toEqual(item);
  });

  test('a rejected item does not hold back a draft that uses it', async () => {
    const { phone, stubNextRequest } = await setUpPhone();
    stubNextRequest(/^POST \/library-items/, () => createErrorResponse(422, 'validation_failed'));
    const libraryItemId = phone.saveLineToLibrary(buildLine());

    const quoteId = phone.addDraft({ lines: [buildLine({ libraryItemId })] });

    expect(await phone.syncQuote(quoteId)).toMatchObject({ revision: 1 });
  });
});
