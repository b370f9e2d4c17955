import { screen, userEvent } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { renderWithServices } from '@test/render';

afterEach(() => jest.restoreAllMocks());

it('renders its children again when the user retries after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderWithServices(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });

  Content.mockImplementation(() => <AppText>Devis</AppText>);
  await userEvent.press(retryButton);

  expect(screen.getByText('Devis')).toBeOnTheScreen();
});
