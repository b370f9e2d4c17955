import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { unwrapData } from '../server/client';
import { createAccountWithSentQuote } from '../server/invoicing';
import { launchApp, setUpServer } from './harness';

const server = setUpServer();

async function launchAppAfterDays(dayCount: number) {
  const account = await server.createAccount();
  const line = {
    label: 'Peinture du salon',
    qty: '1',
    unit: 'forfait',
    unitPriceHT: 90_000,
    vatRate: 10,
    kind: 'labour',
  } as const;
  await unwrapData(account.api.POST('/quotes', { body: { lines: [line] } }));
  await server.moveClock(dayCount);
  await launchApp(server, account);
  await screen.findByText('Peinture du salon');
  return account;
}

describe('check 11: after the trial', () => {
  test('a new quote opens the paywall', async () => {
    await launchAppAfterDays(8);

    await pressButton('Dicter un devis');

    expect(await screen.findByText('Passez à Aussitôt Pro')).toBeOnTheScreen();
  });

  test('a draft stays viewable once the paywall is closed', async () => {
    await launchAppAfterDays(8);
    await pressButton('Dicter un devis');
    await pressButton('Fermer');

    await pressButton(/Peinture du salon/);

    expect(await screen.findByText('Total HT')).toBeOnTheScreen();
  });

  test('a sent quote stays viewable', async () => {
    const account = await createAccountWithSentQuote(server);
    await server.moveClock(8);
    await launchApp(server, account);

    await pressButton(/Claire Martin/);

    expect(await screen.findByRole('heading', { name: /^D-\d{4}-0001$/ })).toBeOnTheScreen();
    expect(screen.getByText('Peinture du séjour')).toBeOnTheScreen();
  });
});

test('a purchase continues to the interrupted dictation', async () => {
  const account = await launchAppAfterDays(8);
  await pressButton('Dicter un devis');

  await pressButton(/S’abonner/);
  await pressButton('Continuer');

  expect(await screen.findByRole('heading', { name: 'Nouveau devis' })).toBeOnTheScreen();
  expect(await unwrapData(account.api.GET('/entitlement'))).toMatchObject({ state: 'active', plan: 'yearly' });
});

test('a banner announces the last two days of the trial', async () => {
  await launchAppAfterDays(5);

  expect(await screen.findByText('Plus que 2 jours d’essai')).toBeOnTheScreen();
});
