import { setUpAccount } from '@test/account';
import { buildClient, buildCompany, buildLine, buildQuote } from '@test/builders';
import { loseResponse } from '@test/fakes/interceptor';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

const SUBMIT_BUTTON = /^Signer ·/;
const SUCCESS_TITLE = /^Devis D-\d{4}-0001 signé$/;
const EMPTY_PAD_ERROR = 'Signez dans le cadre pour accepter le devis.';

async function openAndDraw() {
  const client = buildClient();
  const quote = buildQuote({ clientId: client.id });
  const account = await setUpAccount({ clients: [client], quotes: [quote] });
  await renderScreen(account.services, 'Signature', { quoteId: quote.id });
  await fireEvent.press(await screen.findByLabelText('Zone de signature'));
  return { ...account, quote };
}

test('refuses a signature that was cleared', async () => {
  const { listRequests } = await openAndDraw();

  await pressButton('Effacer');
  await pressButton(SUBMIT_BUTTON);

  expect(await screen.findByText(EMPTY_PAD_ERROR)).toBeOnTheScreen();
  expect(listRequests(/signature$/)).toEqual([]);
});

test('keeps the drawing after a failed request', async () => {
  const { stubNextRequest } = await openAndDraw();
  stubNextRequest(/signature$/, () => Promise.reject(new Error('fetch failed')));
  await pressButton(SUBMIT_BUTTON);
  await screen.findByText(/Votre signature est conservée/);

  await pressButton(SUBMIT_BUTTON);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('succeeds when the server recorded the signature but its response was lost', async () => {
  const { stubNextRequest } = await openAndDraw();
  stubNextRequest(/signature$/, loseResponse);

  await pressButton(SUBMIT_BUTTON);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('requires a new drawing when another phone has changed the draft', async () => {
  const { backend, quote } = await openAndDraw();
  const { id, clientId, revision } = quote;
  backend.quotes.set(id, buildQuote({ id, clientId, revision: revision + 1, lines: [buildLine({ qty: '20' })] }));

  await pressButton('Signer · 220,00 € TTC');
  await pressButton('Signer · 440,00 € TTC');

  expect(await screen.findByText(EMPTY_PAD_ERROR)).toBeOnTheScreen();
});

test('requires a new drawing when a VAT exemption has changed the total', async () => {
  const { backend, services, quote } = await openAndDraw();
  backend.company = buildCompany({ vatExempt: true });
  backend.quotes.set(quote.id, { ...quote, vatRegime: 'exempt', totalVAT: 0, totalTTC: quote.totalHT });

  await act(() => services.appState.setForeground(false));
  await act(() => services.appState.setForeground(true));
  await pressButton('Signer · 200,00 € TTC');

  expect(await screen.findByText(EMPTY_PAD_ERROR)).toBeOnTheScreen();
});

test('asks before discarding a drawing', async () => {
  await openAndDraw();

  await pressButton('Fermer');

  expect(await screen.findByRole('button', { name: 'Abandonner' })).toBeOnTheScreen();
});
