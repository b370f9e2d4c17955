import { screen, userEvent, waitFor } from '@testing-library/react-native';
import JSZip from 'jszip';

import { pressButton } from '../interactions';
import { unwrapData } from '../server/client';
import { launchApp, setUpServer } from './harness';

const server = setUpServer();

test('the shared archive holds every table and PDF of the account', async () => {
  const account = await server.createProAccount();
  const { csvFiles, documents } = await unwrapData(account.api.GET('/export'));
  const { files, sharing } = await launchApp(server, account);
  await userEvent.press(await screen.findByRole('tab', { name: 'Réglages' }));

  await pressButton(/Exporter mes données/);
  await pressButton('Préparer l’export');
  await pressButton(/^Partager/);

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const zip = await JSZip.loadAsync(files.readBytes(sharing.shareFile.mock.lastCall![0]), { checkCRC32: true });
  expect(zip.file(/./).map(({ name }) => name)).toEqual([...csvFiles, ...documents].map(({ fileName }) => fileName));
});
