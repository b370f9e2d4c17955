import { screen } from '@testing-library/react-native';

import { launchApp, restartApp, setUpServer } from './harness';

const server = setUpServer();

test('a signed-in user is still signed in after a restart', async () => {
  const services = await launchApp(server, await server.createAccount());
  await screen.findByRole('tab', { name: 'Devis' });

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Devis' })).toBeSelected();
});
