import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';

import { recordSamples } from '../dictation';
import { fillField, pressButton } from '../interactions';
import { unwrapData } from '../server/client';
import type { TestServices } from '../services';
import { readSpeechSamples } from '../speech';
import { IS_SPEECH_TEST_SKIPPED } from '../speechModel';
import { launchApp, restartApp, setOnline, setUpServer } from './harness';
import { createIssuerAccount, listServerQuotes } from './syncSupport';

const TRANSCRIPTION_TIMEOUT_MS = 90_000;

const server = setUpServer();
const testWithSpeechModel = IS_SPEECH_TEST_SKIPPED ? test.skip : test;

async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

async function createClient(name: string, phone: string) {
  await openTab('Clients');
  await pressButton('Ajouter un client');
  await fillField('Nom', name);
  await fillField('Téléphone', phone);
  await pressButton('Enregistrer');
  await screen.findByRole('heading', { name });
}

async function createLibraryItem(label: string, price: string) {
  await openTab('Bibliothèque');
  await pressButton('Ajouter un article');
  await fillField('Désignation', label);
  await fillField('Prix unitaire HT', price);
  await pressButton('Enregistrer');
  await waitFor(() => expect(screen.queryByLabelText('Désignation')).not.toBeOnTheScreen());
}

async function recordDictation(services: TestServices) {
  await pressButton('Dicter un devis');
  await recordSamples(services, readSpeechSamples());
  await pressButton('Terminer la dictée');
  await pressButton('Terminé');
}

/** Starts on a client's page. */
async function createDraftFromLibrary(search: string, suggestion: RegExp) {
  await pressButton('Dicter un devis');
  await pressButton('Devis vierge');
  await pressButton('Ajouter une ligne');
  await fillField('Désignation', search);
  await pressButton(suggestion);
  await pressButton(/^Valider/);
}

async function queueSms() {
  await pressButton('Envoyer');
  await pressButton(/^SMS/);
  await screen.findByRole('heading', { name: 'Envoi en attente' });
}

async function listMessagesTo(phone: string) {
  return (await server.listMessages()).filter(({ recipient }) => recipient === phone);
}

/** Prefetching has no visible effect, so its end is read from the phone's storage. */
async function waitForCachedQueries({ storage }: TestServices, keys: readonly unknown[]) {
  const expectedKeys = keys.map((key) => expect.stringContaining(JSON.stringify(key)));
  await waitFor(async () => expect(await storage.getAllKeys()).toEqual(expect.arrayContaining(expectedKeys)));
}

testWithSpeechModel('work done offline survives a restart and arrives once', async () => {
  const account = await createIssuerAccount(server);
  const services = await launchApp(server, account);
  await screen.findByText('Dictez votre premier devis');
  await setOnline(services, false);
  await recordDictation(services);
  await createLibraryItem('Lessivage', '120');
  await createClient('Paul Renard', '06 39 98 00 42');
  await createDraftFromLibrary('less', /Lessivage/);
  await queueSms();

  await restartApp(services);
  await screen.findByText('Dictée enregistrée');
  await setOnline(services, true);
  await screen.findByText(/924,00/, {}, { timeout: TRANSCRIPTION_TIMEOUT_MS });
  await waitFor(async () => expect(await listServerQuotes(account)).toHaveLength(2));
  await waitFor(async () => expect(await listMessagesTo('+33639980042')).not.toEqual([]));

  const quotes = (await listServerQuotes(account)).sort((first, second) => first.totalHT - second.totalHT);
  expect(quotes).toMatchObject([
    { status: 'sent', totalHT: 12_000, client: { name: 'Paul Renard' }, deliveries: [{ channel: 'sms' }] },
    { status: 'draft', totalHT: 84_000 },
  ]);
  expect(await unwrapData(account.api.GET('/clients'))).toMatchObject([{ name: 'Paul Renard' }]);
  expect(await unwrapData(account.api.GET('/library-items'))).toMatchObject([{ label: 'Lessivage', usageCount: 1 }]);
  expect(await listMessagesTo('+33639980042')).toHaveLength(1);
});

describe('a cold start with no network', () => {
  async function launchWithSeedData() {
    const account = await server.createProAccount();
    const drafts = await unwrapData(account.api.GET('/quotes', { params: { query: { status: 'draft' } } }));
    const services = await launchApp(server, account);
    const draftKeys = drafts.items.map(({ id }) => queryKeys.quote(id));
    await waitForCachedQueries(services, [queryKeys.clients, queryKeys.libraryItems, ...draftKeys]);
    return services;
  }

  async function restartOffline(services: TestServices) {
    await setOnline(services, false);
    await restartApp(services);
  }

  test.each([
    ['Devis', /^D-\d{4}-/],
    ['Factures', /^F-\d{4}-/],
    ['Clients', /^Boulangerie du Port$/],
    ['Bibliothèque', /^HT.\/.m²$/],
    ['Réglages', /^Atelier Rousseau$/],
  ])('shows the records of the tab %s', async (tabName, expectedText) => {
    await restartOffline(await launchWithSeedData());

    await openTab(tabName);

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
  });

  test('opens a draft that was never opened on this phone', async () => {
    await restartOffline(await launchWithSeedData());

    await pressButton(/Karim Benali/);

    expect(await screen.findByText('Prix à saisir')).toBeOnTheScreen();
  });

  test('opens a sent quote that was seen before', async () => {
    const services = await launchWithSeedData();
    await pressButton(/Hélène Morvan/);
    await screen.findByText(/^Remise de/);
    await restartOffline(services);

    await pressButton(/Hélène Morvan/);

    expect(await screen.findByText(/^Remise de/)).toBeOnTheScreen();
  });
});
