import { screen } from '@testing-library/react-native';

import { SIGNATURE_BASE64 } from '../fakes/views';
import { pressButton } from '../interactions';
import { createAccountWithSentQuote } from '../server/invoicing';
import { launchApp, setUpServer } from './harness';

const server = setUpServer();

test('a quote signed on paper can be invoiced', async () => {
  const { files } = await launchApp(server, await createAccountWithSentQuote(server));
  files.takePhoto.mockResolvedValue(files.addFile('devis.png', 'image/png', Buffer.from(SIGNATURE_BASE64, 'base64')));
  await pressButton(/Claire Martin/);
  await pressButton('Plus d’actions');
  await pressButton(/Signé sur papier/);

  await pressButton('Prendre une photo');
  await pressButton('Enregistrer la signature');

  expect(await screen.findByRole('button', { name: 'Facturer' })).toBeOnTheScreen();
});
