import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton, selectOption } from '../interactions';
import { launchApp, setUpServer } from './harness';

const server = setUpServer();

test('check 1: a new painter gets an empty quote list and a default VAT rate of 10 %', async () => {
  await launchApp(server);
  await pressButton('Continuer avec Google');

  await fillField('Nom de l’entreprise', 'Atelier Test');
  await pressButton('Continuer');
  await selectOption('Peintre');
  await pressButton('Dicter mon premier devis');
  await screen.findByRole('heading', { name: 'Nouveau devis' });
  await pressButton('Fermer');

  expect(await screen.findByText('Dictez votre premier devis')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('tab', { name: 'Réglages' }));
  expect(await screen.findByText('Peintre · TVA 10 %')).toBeOnTheScreen();
});
