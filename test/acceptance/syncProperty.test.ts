import { setTimeout as sleep } from 'node:timers/promises';

import { queryKeys } from '@/api/queryKeys';
import type { Client, LibraryItem, Quote } from '@/api/types';

import { buildLibraryItem, buildLine } from '../builders';
import { createRequestInterceptor, loseResponse } from '../fakes/interceptor';
import { openPhone, restartPhone, type Phone } from '../phone';
import { unwrapData } from '../server/client';
import { createPhone, setUpServer } from './harness';
import { createIssuerAccount, listServerQuotes } from './syncSupport';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 4) }, (_, index) => index + 1);
const STEP_COUNT = 150;

interface ExpectedQuote {
  id: string;
  clientId: string | null;
  prices: number[];
  sendCount: number;
}

const server = setUpServer();

/** Returns a function that draws an integer below `bound`, with the Park-Miller generator. */
function createRandom(seed: number) {
  let state = seed;
  return (bound: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

/** Applies random actions to a phone, and records in plain maps what the user expects to find afterwards. */
function createSimulation(initialPhone: Phone, seed: number) {
  let phone = initialPhone;
  const drawInteger = createRandom(seed);
  const pickItem = <Item>(items: Item[]) => items[drawInteger(items.length)];
  const clientNames = new Map<string, string>();
  const itemPrices = new Map<string, number>();
  const quotes = new Map<string, ExpectedQuote>();
  const dictatedPrices: number[] = [];
  const pickClientId = () => pickItem([...clientNames.keys()]);
  const pickDraft = () => pickItem([...quotes.values()].filter(({ sendCount }) => sendCount === 0));

  async function saveClient(stepNumber: number) {
    const input = { name: `Client ${stepNumber}`, phone: '06 39 98 00 01' };
    const { id } = await phone.saveClient(input, drawInteger(2) ? pickClientId() : undefined);
    clientNames.set(id, input.name);
  }

  function deleteClient() {
    const clientId = pickClientId();
    const clientQuotes = [...quotes.values()].filter((quote) => quote.clientId === clientId);
    if (clientId && clientQuotes.every(({ sendCount }) => sendCount === 0)) {
      phone.deleteClient(clientId);
      clientNames.delete(clientId);
      clientQuotes.forEach((quote) => (quote.clientId = null));
    }
  }

  async function saveLibraryItem(unitPriceHT: number) {
    const itemId = drawInteger(2) ? pickItem([...itemPrices.keys()]) : undefined;
    itemPrices.set(await phone.saveLibraryItem(buildLibraryItem({ unitPriceHT }), itemId), unitPriceHT);
  }

  function deleteLibraryItem() {
    const itemId = pickItem([...itemPrices.keys()]);
    if (itemId) {
      phone.deleteLibraryItem(itemId);
      itemPrices.delete(itemId);
    }
  }

  function createDraft(unitPriceHT: number) {
    const clientId = pickClientId() ?? null;
    const id = phone.addDraft({ clientId, lines: [buildLine({ unitPriceHT })] });
    quotes.set(id, { id, clientId, prices: [unitPriceHT], sendCount: 0 });
  }

  function editDraft(unitPriceHT: number) {
    const draft = pickDraft();
    if (draft) {
      const clientId = pickClientId() ?? null;
      phone.updateDraft(draft.id, ({ lines }) => ({ clientId, lines: [...lines, buildLine({ unitPriceHT })] }));
      Object.assign(draft, { clientId, prices: [...draft.prices, unitPriceHT] });
    }
  }

  function deleteDraft() {
    const draft = pickDraft();
    if (draft) {
      phone.deleteDraft(draft.id);
      quotes.delete(draft.id);
    }
  }

  async function sendQuote() {
    const draft = pickDraft();
    if (draft?.clientId) {
      await phone.sendQuote(draft.id, 'sms');
      draft.sendCount = 1;
    }
  }

  function dictateQuote(euros: number) {
    phone.submitText(`une porte à ${euros} euros`, {});
    dictatedPrices.push(euros * 100);
  }

  async function restartApp() {
    phone = await restartPhone(phone);
  }

  const changeConnectivity = () => phone.setOnline(drawInteger(4) > 0);
  const frequentActions = [saveClient, saveLibraryItem, createDraft, editDraft, editDraft, changeConnectivity];
  const rareActions = [deleteClient, deleteLibraryItem, deleteDraft, sendQuote, dictateQuote, restartApp];

  return {
    expected: { clientNames, itemPrices, quotes, dictatedPrices },
    async runSteps(): Promise<Phone> {
      for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber += 1) {
        await pickItem([...frequentActions, ...frequentActions, ...rareActions])?.(stepNumber);
        await sleep(drawInteger(10));
      }
      return phone;
    },
  };
}

function summarizeRecords(clients: Client[], items: LibraryItem[], quotes: Quote[]) {
  const clientNames = new Map(clients.map(({ id, name }) => [id, name]));
  const isDictated = ({ lines }: Quote) => lines.some(({ dictationId }) => dictationId);
  const listPrices = ({ lines }: Quote) => lines.map(({ unitPriceHT }) => unitPriceHT);
  const summarizeQuote = (quote: Quote): ExpectedQuote => ({
    id: quote.id,
    clientId: clientNames.has(quote.clientId ?? '') ? quote.clientId : null,
    prices: listPrices(quote),
    sendCount: quote.deliveries.length,
  });
  return {
    clientNames,
    itemPrices: new Map(items.map(({ id, unitPriceHT }) => [id, unitPriceHT])),
    quotes: new Map(quotes.filter((quote) => !isDictated(quote)).map((quote) => [quote.id, summarizeQuote(quote)])),
    dictatedPrices: quotes
      .filter(isDictated)
      .flatMap(listPrices)
      .sort((first, second) => first - second),
  };
}

function summarizeCachedRecords({ account: { queryClient } }: Phone) {
  const quoteQueries = queryClient.getQueriesData<Quote | null>({ queryKey: [...queryKeys.quotes, 'detail'] });
  return summarizeRecords(
    queryClient.getQueryData(queryKeys.clients) ?? [],
    queryClient.getQueryData(queryKeys.libraryItems) ?? [],
    quoteQueries.flatMap(([, quote]) => quote ?? []),
  );
}

function createUnreliableNetwork(seed: number) {
  const drawInteger = createRandom(seed);
  return async (forwardRequest: () => Promise<Response>) => {
    const outcome = drawInteger(6);
    if (outcome === 0) {
      throw new Error('fetch failed: the request was dropped');
    }
    return outcome === 1 ? loseResponse(forwardRequest) : forwardRequest();
  };
}

function skipUndoDelay() {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60_000);
}

afterEach(() => jest.restoreAllMocks());

test.each(SEEDS)('the server ends equal to the phone, with no duplicate and no loss (seed %i)', async (seed) => {
  const account = await createIssuerAccount(server);
  const services = await createPhone(server, account);
  const { fetch, stubRequests } = createRequestInterceptor(services.fetch);
  const { expected, runSteps } = createSimulation(await openPhone({ ...services, fetch }), seed);
  const repairNetwork = stubRequests(/./, createUnreliableNetwork(seed));

  const phone = await runSteps();
  repairNetwork();
  skipUndoDelay();
  phone.setOnline(true);
  await phone.waitUntilSynced();

  const clients = await unwrapData(account.api.GET('/clients'));
  const items = await unwrapData(account.api.GET('/library-items'));
  expect(summarizeRecords(clients, items, await listServerQuotes(account))).toEqual(expected);
  expect(summarizeCachedRecords(phone)).toEqual(expected);
  expect(phone.getState().notices).toEqual([]);
});
