import { screen, waitFor } from '@testing-library/react-native';

import { setUpAccount } from './account';
import { buildQuote } from './builders';
import { pressButton } from './interactions';
import { renderScreen } from './render';

/** Opens a draft of the fake API in the editor. `getServerQuote` returns the draft as the API last stored it. */
export async function openEditor(fields?: Parameters<typeof buildQuote>[0], seed?: Parameters<typeof setUpAccount>[0]) {
  const quote = buildQuote(fields);
  const account = await setUpAccount({ ...seed, quotes: [quote] });
  const { getCurrentRoute } = await renderScreen(account.services, 'QuoteEditor', { quoteId: quote.id });
  await screen.findByText('Validité et conditions');
  return { ...account, quote, getCurrentRoute, getServerQuote: () => account.backend.quotes.get(quote.id) };
}

/** Presses "Valider" and waits for the sheet to close. */
export async function submitSheet(): Promise<void> {
  await pressButton(/^Valider/);
  await waitFor(() => expect(screen.queryByLabelText(/^Valider/)).not.toBeOnTheScreen());
}
