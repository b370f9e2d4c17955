import { createErrorResponse, setUpAccount } from '@test/account';
import { buildClient, buildQuote } from '@test/builders';
import { createSilence, findEditor, recordSamples, submitText, typeTranscript } from '@test/dictation';
import { createFakeSocket } from '@test/fakes/socket';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Dictation } from '@/api/types';

const TEXT = 'Peinture 20 m² à 30 euros';
const DICTATED_LABEL = 'Pose de carrelage (démonstration)';

describe('microphone', () => {
  test('asks for the permission on opening, and explains a refusal', async () => {
    const { services } = await setUpAccount();
    services.recorder.setPermission('undetermined', 'undetermined');

    await renderScreen(services, 'Dictation');

    expect(await screen.findByText('Le micro est désactivé')).toBeOnTheScreen();
    expect(services.recorder.requestPermission).toHaveBeenCalledTimes(1);
  });

  async function setUpDeniedPermission() {
    const { services } = await setUpAccount();
    services.recorder.setPermission('denied');
    await renderScreen(services, 'Dictation');
    return async function grantPermissionInSettings() {
      await pressButton('Ouvrir les réglages');
      services.recorder.setPermission('granted');
      await act(() => services.appState.setForeground(true));
    };
  }

  test('is offered on return from the settings', async () => {
    const grantPermissionInSettings = await setUpDeniedPermission();

    await grantPermissionInSettings();

    expect(await screen.findByRole('button', { name: 'Commencer la dictée' })).toBeEnabled();
  });

  test('does not replace typed text on return from the settings', async () => {
    const grantPermissionInSettings = await setUpDeniedPermission();
    await typeTranscript(TEXT);

    await grantPermissionInSettings();

    await screen.findByRole('button', { name: 'Dicter plutôt' });
    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  test('is reported when it is unavailable', async () => {
    const { services } = await setUpAccount();
    services.createWebSocket = createFakeSocket().createWebSocket;
    services.recorder.startRecording.mockRejectedValueOnce(new Error('Audio session is in use'));
    await renderScreen(services, 'Dictation');

    await pressButton('Commencer la dictée');

    expect(await screen.findByText('Le micro est indisponible')).toBeOnTheScreen();
  });
});

describe('target', () => {
  test('a preselected client is on the dictated draft', async () => {
    const client = buildClient();
    const { services } = await setUpAccount({ clients: [client] });
    await renderScreen(services, 'Dictation', { clientId: client.id });

    await submitText(TEXT);

    await findEditor();
    expect(await screen.findByText(client.name)).toBeOnTheScreen();
  });

  test('a blank quote opens the editor with no line', async () => {
    const { services } = await setUpAccount();
    await renderScreen(services, 'Dictation');

    await pressButton('Devis vierge');

    expect(await screen.findByText(/^Aucune ligne pour l’instant/)).toBeOnTheScreen();
  });

  test('"Dicter la suite" returns to the same editor with the lines appended', async () => {
    const quote = buildQuote();
    const { services } = await setUpAccount({ quotes: [quote] });
    const { getCurrentRoute } = await renderScreen(services, 'QuoteEditor', { quoteId: quote.id });
    const editorKey = getCurrentRoute()?.key;

    await pressButton('Dicter la suite');
    await submitText(TEXT);

    expect(await screen.findByText(DICTATED_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Peinture des murs')).toBeOnTheScreen();
    expect(getCurrentRoute()?.key).toBe(editorKey);
  });
});

describe('offline', () => {
  async function setUpPendingDictation() {
    const testContext = await setUpAccount();
    await renderScreen(testContext.services, 'Dictation');
    await screen.findByText('Par exemple');
    await act(() => testContext.services.connectivity.setOnline(false));
    await submitText(TEXT);
    return testContext;
  }

  test('a pending dictation opened from the list leads to the editor on reconnection', async () => {
    const { services } = await setUpPendingDictation();
    await pressButton('Terminé');
    await pressButton(/Dictée enregistrée/);

    await act(() => services.connectivity.setOnline(true));

    expect(await findEditor()).toBeOnTheScreen();
  });

  test('a pending dictation and its continuation give one draft', async () => {
    const { services, backend } = await setUpPendingDictation();
    await pressButton('Dicter la suite');
    await submitText(TEXT);

    await act(() => services.connectivity.setOnline(true));

    await waitFor(() => expect([...backend.quotes.values()].map(({ lines }) => lines.length)).toEqual([4]));
  });
});

describe('typing', () => {
  test('blank text is refused', async () => {
    const { services } = await setUpAccount();
    await renderScreen(services, 'Dictation');

    await submitText('  ');

    expect(await screen.findByText('Ce champ est obligatoire.')).toBeOnTheScreen();
  });

  test.each(['Fermer', 'Dicter plutôt'])('"%s" asks before it discards the text', async (buttonName) => {
    const { services } = await setUpAccount();
    await renderScreen(services, 'Dictation');
    await pressButton('Écrire plutôt');
    await typeTranscript(TEXT);

    await pressButton(buttonName);
    await pressButton('Continuer la saisie');

    expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
  });

  test('a text refused with 402 becomes a draft after the purchase', async () => {
    const { services, backend } = await setUpAccount();
    await renderScreen(services, 'Dictation');
    backend.entitlement.state = 'expired';
    await submitText(TEXT);

    await pressButton('Passer à Pro');
    await pressButton(/^S’abonner ·/);
    await pressButton('Continuer');

    expect(await screen.findByText(DICTATED_LABEL)).toBeOnTheScreen();
  });

  test('the daily limit is explained', async () => {
    const { services, stubRequests } = await setUpAccount();
    stubRequests(/^POST .dictations/, () => createErrorResponse(429, 'daily_limit_reached'));
    await renderScreen(services, 'Dictation');

    await submitText(TEXT);

    expect(await screen.findByText(/limite de dictées du jour/)).toBeOnTheScreen();
  });
});

describe('failed recording', () => {
  async function setUpFailure(error: Dictation['error']) {
    const { services, stubNextRequest } = await setUpAccount();
    const socket = createFakeSocket();
    services.createWebSocket = socket.createWebSocket;
    stubNextRequest(/^POST .dictations/, () => Response.json({ state: 'failed', error, transcript: null, lines: [] }));
    await renderScreen(services, 'Dictation');
    await recordSamples(services, createSilence(1));
    await act(socket.emitClose);
    await pressButton('Terminer la dictée');
    return services;
  }

  test.each([
    ['audio_truncated', 'Enregistrement incomplet'],
    ['audio_unsupported', 'Enregistrement illisible'],
    ['audio_too_long', 'Enregistrement trop long'],
    ['speech_model_unavailable', 'Reconnaissance vocale indisponible'],
    ['processing_error', 'L’analyse n’a pas abouti'],
  ] as const)('%s has its own reason', async (error, expectedTitle) => {
    await setUpFailure(error);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('is uploaded again after a server error', async () => {
    await setUpFailure('processing_error');

    await pressButton('Réessayer');

    expect(await findEditor()).toBeOnTheScreen();
  });

  test('can be replaced by text', async () => {
    await setUpFailure('speech_model_unavailable');

    await submitText(TEXT);

    expect(await findEditor()).toBeOnTheScreen();
  });

  test('can be dictated again with no question when it was silent', async () => {
    await setUpFailure('no_speech');

    await pressButton('Dicter à nouveau');

    expect(await screen.findByRole('button', { name: 'Commencer la dictée' })).toBeOnTheScreen();
  });

  test('leaves no row in the list when it was silent and is closed', async () => {
    await setUpFailure('no_speech');
    await screen.findByText('Aucune parole entendue');

    await pressButton('Fermer');

    expect(await screen.findByText('Dictez votre premier devis')).toBeOnTheScreen();
  });

  test('can be deleted with its audio', async () => {
    const services = await setUpFailure('processing_error');

    await pressButton('Supprimer la dictée');
    await pressButton('Supprimer');

    expect(await screen.findByText('Dictez votre premier devis')).toBeOnTheScreen();
    expect(services.files.listFileNames()).toEqual([]);
  });
});
