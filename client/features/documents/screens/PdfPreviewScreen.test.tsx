import { setOnline } from '@test/acceptance/harness';
import { createErrorResponse } from '@test/account';
import { openEditor } from '@test/editor';
import { pressButton } from '@test/interactions';
import { screen } from '@testing-library/react-native';

const FILE_NAME = 'Devis brouillon.pdf';

test.each([
  ['Partager', 'shareFile'],
  ['Imprimer', 'printFile'],
] as const)('"%s" passes the file to %s', async (buttonName, method) => {
  const { services } = await openEditor();
  await pressButton('Aperçu');

  await pressButton(buttonName);

  expect(services.sharing[method]).toHaveBeenCalledWith(expect.objectContaining({ name: FILE_NAME }));
});

test('downloads the file again at each opening', async () => {
  const { listRequests } = await openEditor();
  await pressButton('Aperçu');
  await screen.findByText(FILE_NAME);

  await pressButton('Fermer');
  await pressButton('Aperçu');

  await screen.findByText(FILE_NAME);
  expect(listRequests(/pdf$/)).toHaveLength(2);
});

test('retries a failed download', async () => {
  const { stubNextRequest } = await openEditor();
  stubNextRequest(/pdf$/, () => createErrorResponse(404, 'not_found'));
  await pressButton('Aperçu');

  await pressButton('Réessayer');

  expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
});

test('shows the file once the network returns', async () => {
  const { services } = await openEditor();
  await setOnline(services, false);
  await pressButton('Aperçu');
  await screen.findByText('En attente de connexion');

  await setOnline(services, true);

  expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
});
