import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { setUpAccount } from './account';
import { buildQuote } from './builders';
import { renderScreen } from './render';

/** Opens a draft of the fake API in the editor. `getServerQuote` returns the draft as the API last stored it. */
export async function openEditor(fields?: Parameters<typeof buildQuote>[0], seed?: Parameters<typeof setUpAccount>[0]) {
  const quote = buildQuote(fields);
  const account = await setUpAccount({ ...seed, quotes: [quote] });
  const { getCurrentRoute } = await renderScreen(account.services, 'QuoteEditor', { quoteId: quote.id });
  await screen.findByText('Validité et conditions');
  return { ...account, quote, getCurrentRoute, getServerQuote: () => account.backend.quotes.get(quote.id) };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Presses "Valider" and waits for the sheet to close. */
export async function submitSheet(): Promise<void> {
  await pressButton(/^Valider/);
  await waitFor(() => expect(screen.queryByLabelText(/^Valider/)).not.toBeOnTheScreen());
}
