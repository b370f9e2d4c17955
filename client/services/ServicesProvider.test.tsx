import { renderWithServices } from '@test/render';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useServices } from './ServicesProvider';

function TermsAddress() {
  return <Text>{useServices().config.termsUrl}</Text>;
}

test('useServices returns the services handed to the provider', async () => {
  const { services } = await renderWithServices(<TermsAddress />);

  expect(await screen.findByText(services.config.termsUrl)).toBeOnTheScreen();
});
