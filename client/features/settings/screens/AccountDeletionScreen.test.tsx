import { screen } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { loseResponse } from '@test/fakes/interceptor';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

async function requestDeletion() {
  const testContext = await setUpAccount();
  await renderScreen(testContext.services, 'AccountDeletion');
  await pressButton('Supprimer mon compte');
  return testContext;
}

test('a confirmed deletion leaves nothing on the server or the phone', async () => {
  const { services, backend } = await requestDeletion();
  services.files.addFile('D-2027-0001.pdf', 'application/pdf', 'quote');

  await pressButton('Supprimer définitivement');

  await screen.findByRole('button', { name: 'Continuer avec Google' });
  expect(backend.company).toBeNull();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(services.files.listFileNames()).toEqual([]);
});

test('a retry after a lost response clears the phone', async () => {
  const { services, stubNextRequest, stubRequests } = await requestDeletion();
  stubNextRequest(/^DELETE \/account/, loseResponse);
  stubRequests(/^DELETE \/account/, () => createErrorResponse(401, 'account_deleted'));
  await pressButton('Supprimer définitivement');
  await screen.findByRole('alert');

  await pressButton('Supprimer mon compte');
  await pressButton('Supprimer définitivement');

  await screen.findByRole('button', { name: 'Continuer avec Google' });
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('cancelling sends no request', async () => {
  const { listRequests } = await requestDeletion();

  await pressButton('Annuler');

  expect(listRequests(/^DELETE/)).toEqual([]);
});

test('a failed deletion is shown and keeps the session', async () => {
  const { services, stubRequests } = await requestDeletion();
  stubRequests(/^DELETE \/account/, () => createErrorResponse(503, 'service_unavailable'));

  await pressButton('Supprimer définitivement');

  expect(await screen.findByText(/momentanément indisponible/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});
