import { act, screen } from '@testing-library/react-native';

import { AppContent } from '@/App';
import { createErrorResponse, setUpAccount } from '@test/account';
import { pressButton } from '@test/interactions';
import { renderWithServices } from '@test/render';

async function setUpSignedOutPhone() {
  const testContext = await setUpAccount();
  await testContext.services.tokenStorage.deleteToken();
  return testContext;
}

test('a returning user lands on the quotes', async () => {
  const { services } = await setUpSignedOutPhone();
  await renderWithServices(<AppContent />, services);

  await pressButton('Continuer avec Apple');

  expect(await screen.findByRole('tab', { name: 'Devis', selected: true })).toBeOnTheScreen();
});

test('a phone without Apple sign-in offers only Google', async () => {
  const { services } = await setUpSignedOutPhone();
  services.AppleSignInButton = null;

  await renderWithServices(<AppContent />, services);

  expect(await screen.findByRole('button')).toHaveAccessibleName('Continuer avec Google');
});

test('an attempt made offline can be retried', async () => {
  const { services } = await setUpSignedOutPhone();
  services.connectivity.setOnline(false);
  await renderWithServices(<AppContent />, services);
  await pressButton('Continuer avec Google');
  await screen.findByText('Connexion requise');
  await act(() => services.connectivity.setOnline(true));

  await pressButton(/Réessayer/);

  expect(await screen.findByRole('tab', { name: 'Devis' })).toBeOnTheScreen();
});

test('a refused token shows an error and stores no session', async () => {
  const { services, stubRequests } = await setUpSignedOutPhone();
  stubRequests(/^POST \/auth\/session/, () => createErrorResponse(401, 'invalid_identity_token'));
  await renderWithServices(<AppContent />, services);

  await pressButton('Continuer avec Google');

  expect(await screen.findByText(/La connexion a été refusée/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('cancelling the provider’s prompt is not an error', async () => {
  const { services } = await setUpSignedOutPhone();
  services.identity.signIn.mockResolvedValue(null);
  await renderWithServices(<AppContent />, services);

  await pressButton('Continuer avec Google');

  await screen.findByRole('button', { name: 'Continuer avec Google', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an expired session is explained', async () => {
  const { services, stubRequests } = await setUpAccount();
  stubRequests(/^GET/, () => createErrorResponse(401, 'invalid_session'));

  await renderWithServices(<AppContent />, services);

  expect(await screen.findByText(/Votre session a expiré/)).toBeOnTheScreen();
});
