import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, setUpAccount } from '@test/account';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

async function submitCompanyName(name: string) {
  const testContext = await setUpAccount({ company: null });
  const { getCurrentRoute } = await renderScreen(testContext.services, 'Onboarding');
  await fillField('Nom de l’entreprise', name);
  await pressButton('Continuer');
  return { ...testContext, getCurrentRoute };
}

test('a blank company name is refused', async () => {
  await submitCompanyName('   ');

  expect(await screen.findByText('Ce champ est obligatoire.')).toBeOnTheScreen();
});

test('going back keeps the name', async () => {
  await submitCompanyName('Atelier Test');

  await pressButton('Retour');

  expect(screen.getByLabelText('Nom de l’entreprise')).toHaveDisplayValue('Atelier Test');
});

test('a trade is required', async () => {
  await submitCompanyName('Atelier Test');

  await pressButton('Dicter mon premier devis');

  expect(await screen.findByText('Choisissez votre métier.')).toBeOnTheScreen();
});

test('a server error is shown and keeps the chosen trade', async () => {
  const { stubRequests } = await submitCompanyName('Atelier Test');
  stubRequests(/^POST \/company/, () => createErrorResponse(503, 'service_unavailable'));
  await selectOption('Maçon');

  await pressButton('Dicter mon premier devis');

  expect(await screen.findByText(/momentanément indisponible/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Maçon' })).toBeChecked();
});

test('a lost response still leads to the first dictation', async () => {
  const { stubRequests, getCurrentRoute } = await submitCompanyName('Atelier Test');
  stubRequests(/^POST \/company/, async (forwardRequest) => {
    await forwardRequest();
    throw new Error('fetch failed: connection reset');
  });
  await selectOption('Maçon');

  await pressButton('Dicter mon premier devis');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Dictation'));
});
