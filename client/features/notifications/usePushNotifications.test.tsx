import { setUpAccount } from '@test/account';
import { buildSentQuote } from '@test/builders';
import { renderScreen } from '@test/render';
import { act, screen, waitFor } from '@testing-library/react-native';

test('does not ask for permission before a send', async () => {
  const { services } = await setUpAccount();

  await renderScreen(services, 'Tabs');

  await screen.findByText('Dictez votre premier devis');
  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

test('registers the token of a new session when permission is granted', async () => {
  const { services, listRequests } = await setUpAccount();
  services.push.setPermission('granted');

  await renderScreen(services, 'Tabs');

  await waitFor(() => expect(listRequests(/push-tokens/)).toEqual(['POST /push-tokens']));
});

test('a failed registration is logged and leaves the app usable', async () => {
  const { services } = await setUpAccount();
  const error = new Error('projectId is missing');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  services.push.setPermission('granted');
  services.push.getToken.mockRejectedValue(error);

  await renderScreen(services, 'Tabs');

  expect(await screen.findByText('Dictez votre premier devis')).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith('Push token registration failed', error);
  warn.mockRestore();
});

test('a tap opens the quote', async () => {
  const quote = buildSentQuote();
  const { services } = await setUpAccount({ quotes: [quote] });
  await renderScreen(services, 'Tabs');

  await act(() => services.push.emitTap({ quoteId: quote.id }));

  expect(await screen.findByRole('heading', { name: 'D-2027-0001' })).toBeOnTheScreen();
});
