import { setTimeout as sleep } from 'node:timers/promises';

import { onlineManager } from '@tanstack/react-query';

import { getClientsQuery, getCompanyQuery, getLibraryItemsQuery, getQuoteQuery } from '@/api/queries';
import type { Account } from '@/session/account';
import { createSessionStore } from '@/session/sessionStore';
import { getLocalQuote } from '@/sync/changes';
import { createDictationCommands } from '@/sync/dictationCommands';
import type { Draft } from '@/sync/draft';
import { createQuoteCommands } from '@/sync/quoteCommands';
import { createClientCommands, createLibraryCommands } from '@/sync/recordCommands';
import { getSyncState } from '@/sync/syncState';

import { setUpAccount } from './account';
import { buildLine } from './builders';
import type { TestServices } from './services';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

const openAccounts: Account[] = [];
afterEach(() => Promise.all(openAccounts.splice(0).map((account) => account.stopSync())));
// The manager is global: a test that rendered the app offline would pause the queries of the next one.
beforeEach(() => onlineManager.setOnline(true));

export async function waitUntil(isSatisfied: () => unknown): Promise<void> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition is still false after ${WAIT_TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts the session and the outbox as the app does, without React. */
export async function openPhone(services: TestServices) {
  const session = createSessionStore(services);
  await session.getState().restoreSession();
  const { account } = session.getState();
  if (!account) {
    throw new Error(`Session has status=${session.getState().status}`);
  }
  const { api, outbox, queryClient } = account;
  openAccounts.push(account);
  account.startSync();
  session.subscribe(() => void account.stopSync());
  await queryClient.ensureQueryData(getCompanyQuery(api));
  await queryClient.ensureQueryData(getClientsQuery(api));
  await queryClient.ensureQueryData(getLibraryItemsQuery(api));
  const quoteCommands = createQuoteCommands(outbox);
  const dictationCommands = createDictationCommands(outbox);
  const { getState } = outbox.store;

  return {
    ...quoteCommands,
    ...dictationCommands,
    ...createClientCommands(outbox),
    ...createLibraryCommands(outbox),
    services,
    session,
    account,
    getState,
    setOnline: services.connectivity.setOnline,
    getDraft: (quoteId: string) => getLocalQuote(outbox, quoteId)?.draft,
    getSyncState: (recordId: string) => getSyncState(getState(), recordId),
    fetchQuote: (quoteId: string) => queryClient.fetchQuery({ ...getQuoteQuery(api, quoteId), staleTime: 0 }),
    waitUntilSynced: () => waitUntil(() => getState().operations.length + getState().dictations.length === 0),
    setTitle: (quoteId: string, title: string) => quoteCommands.updateDraft(quoteId, () => ({ title })),
    addDraft(fields: Partial<Draft> = {}): string {
      const quoteId = quoteCommands.createDraft();
      quoteCommands.updateDraft(quoteId, () => ({ lines: [buildLine()], ...fields }));
      return quoteId;
    },
    /** Leaves the dictation in its `recording` stage. */
    async recordAudio(samples: Int16Array = new Int16Array(1600)): Promise<string> {
      const { dictationId, fileName } = await dictationCommands.registerRecording({});
      const recording = await services.recorder.startRecording({ fileName, onBuffer() {}, onInterruption() {} });
      services.recorder.emitSamples(samples);
      await recording.stop();
      return dictationId;
    },
  };
}

/** Requests in flight still reach the server, but their responses are lost. */
export async function restartPhone(phone: Phone): Promise<Phone> {
  await phone.account.stopSync();
  return openPhone(phone.services);
}

/** Opens a phone on the fake API, with the seeded quotes in its cache. */
export async function setUpPhone(seed: Parameters<typeof setUpAccount>[0] = {}) {
  const testContext = await setUpAccount(seed);
  const phone = await openPhone(testContext.services);
  await Promise.all((seed.quotes ?? []).map(({ id }) => phone.fetchQuote(id)));
  return { ...testContext, phone };
}
