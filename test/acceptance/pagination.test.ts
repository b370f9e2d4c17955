import { act, waitFor } from '@testing-library/react-native';

import { useQuoteList } from '@/features/quotes/queries';

import { buildLine } from '../builders';
import { renderAccountHook } from '../render';
import { unwrapData, type TestAccount } from '../server/client';
import { createPhone, setUpServer } from './harness';

const server = setUpServer();

/** Creates one quote more than a page holds, and returns their ids. */
async function createTwoPages({ api }: TestAccount): Promise<string[]> {
  const quoteIds: string[] = [];
  while ((await unwrapData(api.GET('/quotes'))).nextCursor === null) {
    const quote = await unwrapData(api.POST('/quotes', { body: { lines: [buildLine()] } }));
    quoteIds.push(quote.id);
  }
  return quoteIds;
}

test('the second page completes the quote list, with each quote once', async () => {
  const account = await server.createAccount();
  const quoteIds = await createTwoPages(account);
  const { result } = await renderAccountHook(await createPhone(server, account), () => useQuoteList());
  await waitFor(() => expect(result.current.data).toHaveLength(quoteIds.length - 1));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data?.map(({ id }) => id).sort()).toEqual(quoteIds.sort()));
});
