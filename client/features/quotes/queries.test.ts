import { act, waitFor } from '@testing-library/react-native';

import { useUnsyncedCount } from '@/sync/hooks';
import { useOfflinePrefetch } from '@/sync/useOfflinePrefetch';
import { setUpAccount } from '@test/account';
import { buildClient, buildLine, buildQuote, buildSentQuote } from '@test/builders';
import { renderAccountHook } from '@test/render';

import { useQuote, useQuoteCommands, useQuoteList, useQuoteSummary } from './queries';

const client = buildClient({ name: 'Hélène Morvan' });
const draft = buildQuote({ lines: [buildLine(), buildLine({ label: 'Plafond' })] });
const sentQuote = buildSentQuote({ clientId: client.id });

function useQuoteData() {
  return {
    quote: useQuote(draft.id).data,
    rows: useQuoteList().data,
    summary: useQuoteSummary().data,
    unsyncedCount: useUnsyncedCount(),
    ...useQuoteCommands(),
  };
}

async function setUpQuotes() {
  const testContext = await setUpAccount({ clients: [client], quotes: [draft, sentQuote] });
  const { result, unmount } = await renderAccountHook(testContext.services, useQuoteData);
  await waitFor(() => expect(result.current.quote && result.current.rows && result.current.summary).toBeTruthy());
  const setOffline = () => act(() => testContext.services.connectivity.setOnline(false));
  const addDraft = () =>
    act(() => result.current.updateDraft(result.current.createDraft(client.id), () => ({ lines: [buildLine()] })));
  return { ...testContext, result, unmount, setOffline, addDraft };
}

test('an offline draft heads the list and is counted', async () => {
  const { result, setOffline, addDraft } = await setUpQuotes();
  await setOffline();

  await addDraft();

  expect(result.current.rows?.[0]).toMatchObject({ status: 'draft', clientName: 'Hélène Morvan', totalTTC: 22_000 });
  expect(result.current.summary).toMatchObject({ totalCount: 3, statusCounts: { draft: 2 } });
});

test('a synced draft is listed and counted without waiting for a refetch', async () => {
  const { result, addDraft, stubRequests } = await setUpQuotes();
  stubRequests(/^GET/, () => new Promise(() => {}));

  await addDraft();
  await waitFor(() => expect(result.current.unsyncedCount).toBe(0));

  expect(result.current.rows).toHaveLength(3);
  expect(result.current.summary?.totalCount).toBe(3);
});

test('a draft deleted offline leaves the list and the counts', async () => {
  const { result, setOffline } = await setUpQuotes();
  await setOffline();

  await act(() => result.current.deleteDraft(draft.id));

  expect(result.current).toMatchObject({ quote: null, rows: [{ id: sentQuote.id }], summary: { totalCount: 1 } });
});

test('a line keeps its reference when another one is removed and the draft syncs', async () => {
  const { result } = await setUpQuotes();
  const secondLine = result.current.quote?.draft.lines[1];

  await act(() => result.current.updateDraft(draft.id, ({ lines }) => ({ lines: lines.slice(1) })));
  await waitFor(() => expect(result.current.unsyncedCount).toBe(0));

  expect(result.current.quote?.draft.lines[0]).toBe(secondLine);
});

test('a search works on the stored list after a cold start with no network', async () => {
  const { services, unmount, setOffline } = await setUpQuotes();
  await setOffline();
  await unmount();
  const useSearchResults = () => useQuoteList({ search: 'helene' });

  const { result } = await renderAccountHook(services, useSearchResults);

  expect(result.current.data).toMatchObject([{ id: sentQuote.id }]);
});

test('a draft that was never opened is available after a cold start with no network', async () => {
  const { services } = await setUpAccount({ quotes: [draft] });
  const { unmount } = await renderAccountHook(services, useOfflinePrefetch);
  await waitFor(async () => expect(String(await services.storage.getAllKeys())).toContain(draft.id));
  await unmount();
  services.connectivity.setOnline(false);

  const { result } = await renderAccountHook(services, useQuoteData);

  expect(result.current.quote?.draft.lines).toHaveLength(2);
});
