import { screen, userEvent } from '@testing-library/react-native';

import { setUpAccount } from '@test/account';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

test('the remaining steps are listed, identity first', async () => {
  const { services } = await setUpAccount({ company: { siret: null } });

  await renderScreen(services, 'Tabs');

  expect(await screen.findByText('Identité · Attestations · Médiateur · Logo')).toBeOnTheScreen();
});

test('a step opens its settings screen', async () => {
  const { services } = await setUpAccount();
  const { getCurrentRoute } = await renderScreen(services, 'Tabs');
  await pressButton(/Profil à compléter/);

  await pressButton(/Jointes à chaque devis/);

  expect(getCurrentRoute()?.name).toBe('ComplianceDocuments');
});

test('a dismissal survives a restart', async () => {
  const { services } = await setUpAccount();
  await renderScreen(services, 'Tabs');
  await pressButton('Masquer la liste à compléter');
  await screen.unmount();

  await renderScreen(services, 'Tabs', { screen: 'Settings' });
  await screen.findByText('0 sur 4');
  await userEvent.press(screen.getByRole('tab', { name: 'Devis' }));

  expect(screen.queryByText('Profil à compléter')).toBeNull();
});
