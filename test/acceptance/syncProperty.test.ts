import { setTimeout as sleep } from 'node:timers/promises';

import { queryKeys } from '@/api/queryKeys';
import type { Client, LibraryItem, Quote } from '@/api/types';

import { buildLibraryItem, buildLine } from '../builders';
import { createRequestInterceptor, loseResponse } from '../fakes/interceptor';
import { openPhone, restartPhone, type Phone } from '../phone';
import { unwrapData } from '../server/client';
import { createPhone, setUpServer } from './harness';
import { createIssuerAccount, listServerQuotes } from './syncSupport';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 6) }, (_, index) => index + 1);
const STEP_COUNT = 150;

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
  const quotes = new Map<string, ReturnType<typeof summarizeQuote>>();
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

function summarizeQuote({ id, clientId, lines, deliveries }: Quote) {
  return { id, clientId, prices: lines.map(({ unitPriceHT }) => unitPriceHT), sendCount: deliveries.length };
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
  const quotes = await listServerQuotes(account);
  const typedQuotes = quotes.filter(({ lines }) => !lines[0]?.dictationId).map(summarizeQuote);
  const dictatedQuotes = quotes.filter(({ lines }) => lines[0]?.dictationId).map(summarizeQuote);
  expect({
    clientNames: new Map(clients.map(({ id, name }) => [id, name])),
    itemPrices: new Map(items.map(({ id, unitPriceHT }) => [id, unitPriceHT])),
    quotes: new Map(typedQuotes.map((quote) => [quote.id, quote])),
    dictatedPrices: dictatedQuotes.flatMap(({ prices }) => prices).sort((first, second) => first - second),
  }).toEqual(expected);
  const { queryClient } = phone.account;
  expect(new Set(queryClient.getQueryData<Client[]>(queryKeys.clients))).toEqual(new Set(clients));
  expect(new Set(queryClient.getQueryData<LibraryItem[]>(queryKeys.libraryItems))).toEqual(new Set(items));
  expect(quotes).toMatchObject(quotes.map(({ id }) => ({ lines: phone.getDraft(id)?.lines })));
  expect(phone.getState().notices).toEqual([]);
});
