import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { buildQuote, buildSentQuote } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { setUpPhone, waitUntil } from '@test/phone';
import { renderScreen } from '@test/render';

async function openQuoteList(seed?: Parameters<typeof setUpAccount>[0]) {
  const { services } = await setUpAccount(seed);
  return renderScreen(services, 'Tabs');
}

const buildTwoQuotes = () => [buildQuote({ title: 'Cuisine' }), buildSentQuote({ title: 'Façade' })];

test('the empty state leads to the first dictation', async () => {
  const { getCurrentRoute } = await openQuoteList();
  await screen.findByText('Dictez votre premier devis');

  await pressButton('Dicter un devis');

  expect(getCurrentRoute()?.name).toBe('Dictation');
});

test('dictating after the trial opens the paywall', async () => {
  const { getCurrentRoute } = await openQuoteList({ entitlement: { state: 'expired' } });
  await screen.findByText('Dictez votre premier devis');

  await pressButton('Dicter un devis');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});

test('the summary shows the amount awaiting a signature', async () => {
  await openQuoteList({ quotes: [buildSentQuote(), buildSentQuote(), buildQuote()] });

  expect(await screen.findByText('440,00 € TTC')).toBeOnTheScreen();
});

test.each([
  { title: 'Cuisine', routeName: 'QuoteEditor' },
  { title: 'Façade', routeName: 'QuoteDetail' },
])('a row opens $routeName according to its status', async ({ title, routeName }) => {
  const { getCurrentRoute } = await openQuoteList({ quotes: buildTwoQuotes() });

  await pressButton(new RegExp(title));

  expect(getCurrentRoute()?.name).toBe(routeName);
});

test.each([
  { label: 'Remplacé', fields: { revokedAt: '2027-01-09T09:00:00Z' } },
  { label: 'Rétracté', fields: { status: 'signed', withdrawnAt: '2027-01-09T09:00:00Z' } },
] as const)('the chip "$label" overrides the stored status', async ({ label, fields }) => {
  await openQuoteList({ quotes: [buildSentQuote(fields)] });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a filter keeps only the quotes of its status', async () => {
  await openQuoteList({ quotes: buildTwoQuotes() });

  await selectOption('Envoyés 1');

  expect(await screen.findByText('Façade')).toBeOnTheScreen();
  expect(screen.queryByText('Cuisine')).not.toBeOnTheScreen();
});

test('an empty filter offers to show every quote', async () => {
  await openQuoteList({ quotes: buildTwoQuotes() });
  await selectOption('Refusés 0');

  await pressButton('Tout afficher');

  expect(await screen.findByText('Cuisine')).toBeOnTheScreen();
});

test('a search keeps only the matching quotes', async () => {
  await openQuoteList({ quotes: buildTwoQuotes() });
  await screen.findByText('Cuisine');

  await pressButton('Rechercher');
  await fillField('Client, numéro ou travaux', 'facade');

  await waitFor(() => expect(screen.queryByText('Cuisine')).not.toBeOnTheScreen());
  expect(screen.getByText('Façade')).toBeOnTheScreen();
});

test('a failed request shows an error that can be retried', async () => {
  const { services, stubRequests } = await setUpAccount({ quotes: buildTwoQuotes() });
  const removeStub = stubRequests(/^GET \/quotes$/, () => createErrorResponse(500, 'internal_error'));
  await renderScreen(services, 'Tabs');
  await screen.findByText('Chargement impossible');
  removeStub();

  await pressButton('Réessayer');

  expect(await screen.findByText('Cuisine')).toBeOnTheScreen();
});

test('a dictation made offline is listed as pending', async () => {
  const { phone, services } = await setUpPhone();
  phone.setOnline(false);
  phone.submitText('une porte à 200 euros', {});
  await phone.account.stopSync();

  await renderScreen(services, 'Tabs');

  expect(await screen.findByRole('button', { name: /Dictée enregistrée.*En attente de connexion/ })).toBeOnTheScreen();
});

test('a failed dictation reopens from the list', async () => {
  const { phone, services, stubRequests } = await setUpPhone();
  stubRequests(/^POST \/dictations/, () => Response.json({ state: 'failed', error: null, lines: [] }));
  const dictationId = phone.submitText('bonjour', {});
  await waitUntil(() => phone.getState().dictations[0]?.stage === 'failed');
  await phone.account.stopSync();
  const { getCurrentRoute } = await renderScreen(services, 'Tabs');

  await pressButton(/Dictée à reprendre/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Dictation', params: { dictationId } });
});

test('an unseen answer adds a badge to the tab', async () => {
  await openQuoteList({ quotes: [buildSentQuote({ status: 'signed', hasUnseenAnswer: true })] });

  expect(await screen.findByRole('tab', { name: 'Devis, 1 nouveauté' })).toBeOnTheScreen();
});
