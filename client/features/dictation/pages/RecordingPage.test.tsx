import { setUpAccount } from '@test/account';
import { buildLine } from '@test/builders';
import { createSilence, findEditor, recordSamples } from '@test/dictation';
import { createFakeSocket } from '@test/fakes/socket';
import { pressButton } from '@test/interactions';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';

async function setUpRecording() {
  const testContext = await setUpAccount();
  const socket = createFakeSocket();
  const services = { ...testContext.services, createWebSocket: socket.createWebSocket };
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await screen.findByText('Dictez votre premier devis');
  await pressButton('Dicter un devis');
  await recordSamples(services, createSilence(1));
  await act(socket.emitOpen);
  return { ...testContext, services, socket, onRender };
}

test('shows the words, the lines and the running total net of a dictated discount', async () => {
  const { socket } = await setUpRecording();
  const transcript = 'peinture des murs 10 m² à 20 euros, remise de 5 %';

  await act(() => socket.emitMessage({ type: 'partial', transcript, lines: [buildLine()], discountPercent: '5' }));

  expect(screen.getByText(transcript)).toBeOnTheScreen();
  expect(screen.getByText('10 m² × 20,00 €')).toBeOnTheScreen();
  expect(screen.getByText('190,00 € HT')).toBeOnTheScreen();
});

test('buffers cause no render until the timer changes', async () => {
  const { services, onRender } = await setUpRecording();
  onRender.mockClear();

  for (let index = 0; index < 9; index += 1) {
    await act(() => services.recorder.emitSamples(new Int16Array(1600).fill(index * 1000)));
  }

  expect(onRender).not.toHaveBeenCalled();
});

test('counts down the last seconds', async () => {
  const { services } = await setUpRecording();

  await act(() => services.recorder.emitSamples(createSilence(169)));

  expect(screen.getByRole('timer', { name: '2:50 sur 3:00' })).toBeOnTheScreen();
  expect(screen.getByText('Plus que 10 secondes')).toBeOnTheScreen();
});

test('stops at 3 minutes and says so', async () => {
  const { services, socket } = await setUpRecording();

  await act(() => services.recorder.emitSamples(createSilence(200)));

  expect(await screen.findByText('Les 3 minutes sont écoulées')).toBeOnTheScreen();
  expect(socket.listSentPayloads().at(-1)).toEqual({ type: 'end', sampleCount: 180 * 16_000 });
});

test('a call keeps what was recorded', async () => {
  const { services, socket } = await setUpRecording();

  await act(services.recorder.interruptRecording);
  await act(socket.emitClose);
  await pressButton('Compris');

  expect(await findEditor()).toBeOnTheScreen();
});

test('a full server does not disturb the recording', async () => {
  const { services, socket } = await setUpRecording();

  await act(() => socket.emitMessage({ type: 'error', code: 'service_unavailable', detail: '' }));
  await act(() => services.recorder.emitSamples(createSilence(1)));

  expect(screen.getByText('Continuez, tout est enregistré')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '0:02 sur 3:00' })).toBeOnTheScreen();
});

test('a lost network is reported before the socket closes', async () => {
  const { services } = await setUpRecording();

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('Continuez, tout est enregistré')).toBeOnTheScreen();
});

test('a missing result uploads the file under the id of the stream', async () => {
  const { backend, socket } = await setUpRecording();

  await pressButton('Terminer la dictée');
  await screen.findByRole('heading', { name: 'Analyse…' });
  await findEditor();

  const [dictationId] = backend.dictations.keys();
  expect(socket.createWebSocket).toHaveBeenCalledWith(expect.stringContaining(`/${dictationId}/`));
});

test('closing during the analysis still gives a draft', async () => {
  const { backend } = await setUpRecording();
  await pressButton('Terminer la dictée');

  await pressButton('Fermer');

  await waitFor(() => expect(backend.quotes.size).toBe(1));
});

test('declining to close keeps the recording running', async () => {
  const { services } = await setUpRecording();

  await pressButton('Fermer');
  await pressButton('Continuer la dictée');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(services.recorder.isRecording()).toBe(true);
});

test('confirming to close releases the microphone and deletes the audio', async () => {
  const { services } = await setUpRecording();

  await pressButton('Fermer');
  await pressButton('Abandonner');

  expect(await screen.findByText('Dictez votre premier devis')).toBeOnTheScreen();
  expect(services.recorder.isRecording()).toBe(false);
  expect(services.files.listFileNames()).toEqual([]);
});
