import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { renderScreen, renderWithServices } from '@test/render';

import { AppContent } from './App';

const findQuotesTab = () => screen.findByRole('tab', { name: 'Devis' });

test('a cold start with no network opens the app', async () => {
  const { services } = await setUpAccount();
  await renderScreen(services, 'Tabs');
  await screen.unmount();
  services.connectivity.setOnline(false);

  await renderWithServices(<AppContent />, services);

  expect(await findQuotesTab()).toBeOnTheScreen();
});

test('a first start with no network waits for it', async () => {
  const { services } = await setUpAccount();
  services.connectivity.setOnline(false);
  await renderWithServices(<AppContent />, services);
  await screen.findByText('Connexion requise');

  await act(() => services.connectivity.setOnline(true));

  expect(await findQuotesTab()).toBeOnTheScreen();
});

test('a server error at the first start can be retried', async () => {
  const { services, stubRequests } = await setUpAccount();
  const removeStub = stubRequests(/^GET \/company$/, () => createErrorResponse(500, 'internal_error'));
  await renderWithServices(<AppContent />, services);
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
  removeStub();

  await userEvent.press(retryButton);

  expect(await findQuotesTab()).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const { services, stubRequests } = await setUpAccount();
  const { getCurrentRoute } = await renderScreen(services, 'Tabs');
  stubRequests(/^GET/, () => createErrorResponse(401, 'invalid_session'));

  await act(() => services.appState.setForeground(false));
  await act(() => services.appState.setForeground(true));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('SignIn'));
});
