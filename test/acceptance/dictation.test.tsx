import { act, screen, waitFor } from '@testing-library/react-native';

import { createSilence, findEditor, recordSamples, submitText, typeTranscript } from '../dictation';
import { pressButton } from '../interactions';
import { unwrapData, type TestAccount } from '../server/client';
import { readSpeechSamples } from '../speech';
import { IS_SPEECH_TEST_SKIPPED, SPEECH_SKIP_REASON } from '../speechModel';
import { createPhone, launchApp, renderApp, setOnline, setUpServer } from './harness';
import { createIssuerAccount, listServerQuotes } from './syncSupport';

const TILING_TEXT = 'pose de 12 m² de carrelage à 45 euros, fourniture 300 euros';
const TILING_QUOTE = {
  lines: [
    { unit: 'm²', lineHT: 54_000 },
    { unit: 'forfait', lineHT: 30_000 },
  ],
  totalHT: 84_000,
  totalTTC: 92_400,
};

const server = setUpServer();

async function openDictation(permission: 'granted' | 'denied' = 'granted') {
  const account = await server.createAccount({ trade: 'tiler' });
  const services = await createPhone(server, account);
  const createWebSocket = jest.spyOn(services, 'createWebSocket');
  services.recorder.setPermission(permission);
  await renderApp(services);
  await screen.findByText('Dictez votre premier devis');
  await pressButton('Dicter un devis');

  async function waitUntilStreamOpens(): Promise<WebSocket> {
    const socket = createWebSocket.mock.results[0]?.value;
    await waitFor(() => expect(socket.readyState).toBe(WebSocket.OPEN));
    return socket;
  }

  return { account, services, waitUntilStreamOpens };
}

async function expectOneDraft(account: TestAccount, expectedQuote: object) {
  await findEditor();
  await waitFor(async () => expect(await listServerQuotes(account)).toMatchObject([expectedQuote]));
}

test('check 2: a denied microphone is explained, with a link to the settings', async () => {
  const { services } = await openDictation('denied');

  await pressButton('Ouvrir les réglages');

  expect(screen.getByText(/^Aussitôt en a besoin/)).toBeOnTheScreen();
  expect(services.linking.openSettings).toHaveBeenCalled();
});

test('check 2: typing is possible with a denied microphone', async () => {
  const { account } = await openDictation('denied');

  await typeTranscript(TILING_TEXT);
  await pressButton('Créer les lignes');

  await expectOneDraft(account, TILING_QUOTE);
});

test('back from the editor returns to the quote list', async () => {
  await openDictation();
  await submitText(TILING_TEXT);
  await findEditor();

  await pressButton('Retour');

  expect(await screen.findByRole('button', { name: 'Dicter un devis' })).toBeOnTheScreen();
});

test('a transcript with no work in it is kept, to edit and retry', async () => {
  const { account } = await openDictation();
  await submitText('Bonjour, je vous rappelle demain');
  await screen.findByText('Aucune prestation reconnue');
  await screen.findByDisplayValue('Bonjour, je vous rappelle demain');

  await typeTranscript(TILING_TEXT);
  await pressButton('Analyser à nouveau');

  await expectOneDraft(account, TILING_QUOTE);
});

test('correcting a transcript replaces only the lines of that dictation', async () => {
  const { account } = await openDictation();
  await submitText('pose de 2 m² de carrelage à 45 euros');
  await findEditor();
  await pressButton('Dicter la suite');
  await submitText('fourniture 300 euros');
  await pressButton('Plus d’actions');
  await pressButton(/Relire ou corriger la dictée 1/);
  await screen.findByDisplayValue(/ 2 m² de carrelage/);

  await typeTranscript('pose de 12 m² de carrelage à 45 euros');
  await pressButton('Analyser à nouveau');

  await expectOneDraft(account, TILING_QUOTE);
});

const describeSpeech = IS_SPEECH_TEST_SKIPPED ? describe.skip : describe;

describeSpeech(IS_SPEECH_TEST_SKIPPED ? `real audio (${SPEECH_SKIP_REASON})` : 'real audio', () => {
  const tilingSamples = readSpeechSamples();

  test('lines and their total appear while the user speaks', async () => {
    const { services } = await openDictation();

    await recordSamples(services, tilingSamples);

    // The server answers only to buffers, which a microphone delivers during silence too.
    await waitFor(
      () => {
        services.recorder.emitSamples(createSilence(0.1));
        expect(screen.getByText('840,00 € HT')).toBeOnTheScreen();
      },
      { interval: 100, timeout: 60_000 },
    );
  });

  test('check 3: a dictation gives two lines and their totals', async () => {
    const { account, services } = await openDictation();

    await recordSamples(services, tilingSamples);
    await pressButton('Terminer la dictée');

    await expectOneDraft(account, TILING_QUOTE);
    expect(screen.getByText('12 m² × 45,00 € · TVA 10 %')).toBeOnTheScreen();
    expect(screen.getByText('Forfait · TVA 10 %')).toBeOnTheScreen();
    expect(screen.getAllByText('924,00 €')).not.toHaveLength(0);
  });

  test('a streamed dictation needs no upload', async () => {
    const { account, services } = await openDictation();
    jest.spyOn(services.files, 'createUploadPart').mockRejectedValue(new Error('Uploads are disabled'));

    await recordSamples(services, tilingSamples);
    await pressButton('Terminer la dictée');

    await expectOneDraft(account, TILING_QUOTE);
  });

  test('check 12: a dictated line takes its price from the library', async () => {
    const { account, services } = await openDictation();
    const body = { label: 'Main d’œuvre', unit: 'h', unitPriceHT: 5500, vatRate: 10, kind: 'labour' } as const;
    await unwrapData(account.api.POST('/library-items', { body }));

    await recordSamples(services, readSpeechSamples('labour'));
    await pressButton('Terminer la dictée');

    await expectOneDraft(account, { lines: [{ unitPriceHT: 5500, lineHT: 16_500 }] });
    expect(screen.getByText('3 h × 55,00 € · TVA 10 %')).toBeOnTheScreen();
  });

  test('silence fails with its own reason', async () => {
    const { services } = await openDictation();

    await recordSamples(services, createSilence(2));
    await pressButton('Terminer la dictée');

    expect(await screen.findByRole('heading', { name: 'Aucune parole entendue' })).toBeOnTheScreen();
  });

  describe('a lost connection gives one whole draft', () => {
    async function expectOneDraftOnReconnection(testContext: Awaited<ReturnType<typeof openDictation>>) {
      await screen.findByText('En attente de connexion');
      await setOnline(testContext.services, true);
      await expectOneDraft(testContext.account, TILING_QUOTE);
      expect(testContext.services.files.listFileNames()).toEqual([]);
    }

    test('before the recording', async () => {
      const testContext = await openDictation();

      await setOnline(testContext.services, false);
      await recordSamples(testContext.services, tilingSamples);
      await pressButton('Terminer la dictée');

      await expectOneDraftOnReconnection(testContext);
    });

    test('during the recording', async () => {
      const testContext = await openDictation();
      const middleIndex = Math.floor(tilingSamples.length / 2);
      await recordSamples(testContext.services, tilingSamples.subarray(0, middleIndex));
      await testContext.waitUntilStreamOpens();

      await setOnline(testContext.services, false);
      await act(() => testContext.services.recorder.emitSamples(tilingSamples.subarray(middleIndex)));
      await pressButton('Terminer la dictée');

      await expectOneDraftOnReconnection(testContext);
    });

    test('between the end message and the result', async () => {
      const testContext = await openDictation();
      await recordSamples(testContext.services, tilingSamples);
      const socket = await testContext.waitUntilStreamOpens();
      socket.onmessage = null;

      await pressButton('Terminer la dictée');
      await setOnline(testContext.services, false);

      await expectOneDraftOnReconnection(testContext);
    });
  });

  test('a quote dictated for a known client is sent in 5 taps from the Quotes tab', async () => {
    const account = await createIssuerAccount(server);
    await unwrapData(account.api.POST('/clients', { body: { name: 'Claire Martin', phone: '06 39 98 05 05' } }));
    const services = await launchApp(server, account);
    await screen.findByText('Dictez votre premier devis');
    const tapButton = jest.fn(pressButton);

    await tapButton('Dicter un devis');
    await tapButton('Commencer la dictée');
    await screen.findByRole('timer');
    await act(() => services.recorder.emitSamples(readSpeechSamples('client')));
    await tapButton('Terminer la dictée');
    await findEditor();
    await tapButton('Envoyer');
    await tapButton(/^SMS/);

    expect(await screen.findByRole('heading', { name: /^Devis D-\d{4}-0001 envoyé$/ })).toBeOnTheScreen();
    expect(await listServerQuotes(account)).toMatchObject([
      { status: 'sent', client: { name: 'Claire Martin' }, totalHT: 60_000 },
    ]);
    expect(tapButton).toHaveBeenCalledTimes(5);
  });
});
