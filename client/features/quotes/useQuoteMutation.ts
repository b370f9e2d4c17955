import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { Quote } from '@/api/types';
import { invalidateQuotes } from '@/sync/queryCache';

import { useQuoteCommands } from './queries';

/** A request outside the outbox. `sendRequest` resolves with a quote, or `undefined` when the paywall stopped it. */
export function useQuoteMutation<Result extends Quote | undefined, Input = void>(
  sendRequest: (input: Input) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const { storeQuote } = useQuoteCommands();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (quote) => quote && storeQuote(quote),
    // After a conflict or a lost response, the cached quote is out of date.
    onError: () => invalidateQuotes(queryClient),
  });
}
