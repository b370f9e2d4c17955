import { screen, waitFor } from '@testing-library/react-native';

import { setUpAccount } from '@test/account';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

test('the archive can be mailed', async () => {
  const { services } = await setUpAccount();
  await renderScreen(services, 'DataExport');
  await pressButton('Préparer l’export');

  await pressButton(/par e-mail/);

  await waitFor(() => expect(services.sharing.composeMail).toHaveBeenCalled());
  expect(services.sharing.composeMail.mock.lastCall).toMatchObject([
    { subject: 'Devis et factures – Atelier Test', attachments: [{ mimeType: 'application/zip' }] },
  ]);
});

test('a phone without a mail account is told to share instead', async () => {
  const { services } = await setUpAccount();
  services.sharing.canComposeMail.mockResolvedValue(false);
  await renderScreen(services, 'DataExport');
  await pressButton('Préparer l’export');

  await pressButton(/par e-mail/);

  expect(await screen.findByText(/Aucune messagerie/)).toBeOnTheScreen();
});

test('a full disk is explained', async () => {
  const { services } = await setUpAccount();
  jest.spyOn(services.files, 'createWriter').mockRejectedValue(new Error('ENOSPC'));
  await renderScreen(services, 'DataExport');

  await pressButton('Préparer l’export');

  expect(await screen.findByText(/Libérez de l’espace/)).toBeOnTheScreen();
});
