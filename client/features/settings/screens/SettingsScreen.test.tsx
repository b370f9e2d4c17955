import { act, screen, userEvent } from '@testing-library/react-native';

import { setUpAccount } from '@test/account';
import { buildQuote } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

async function renderSettings(seed?: Parameters<typeof setUpAccount>[0]) {
  const testContext = await setUpAccount(seed);
  await renderScreen(testContext.services, 'Tabs', { screen: 'Settings' });
  return testContext;
}

test('the trial shows its countdown', async () => {
  await renderSettings({ entitlement: { trialDaysLeft: 5 } });

  expect(await screen.findByText(/Encore 5 jours/)).toBeOnTheScreen();
});

test('the menu shows new payment terms after a save', async () => {
  await renderSettings();
  await pressButton(/Paiement/);
  await fillField('Délai de paiement', '45');

  await pressButton('Enregistrer');

  expect(await screen.findByText('IBAN, délai de 45 jours')).toBeOnTheScreen();
});

test('the quote defaults are saved', async () => {
  const { backend } = await renderSettings();
  await pressButton(/Validité, conditions/);
  await fillField('Nom du médiateur', ' Médiation Exemple ');
  await fillField('Numéro du premier devis', '120');

  await pressButton('Enregistrer');

  await screen.findByText('Modifications enregistrées');
  expect(backend.company).toMatchObject({ mediatorName: 'Médiation Exemple', firstQuoteSequence: 120 });
});

test('the first number is locked once a quote is issued', async () => {
  await renderSettings({ company: { isFirstQuoteSequenceEditable: false } });

  await pressButton(/Validité, conditions/);

  expect(await screen.findByLabelText('Numéro du premier devis')).toBeDisabled();
});

test('a new trade brings its VAT rate', async () => {
  await renderSettings();
  await pressButton(/Métier/);
  await pressButton(/Changer de métier/);
  await selectOption('Jardinier');

  await pressButton('Enregistrer');

  expect(await screen.findByText('Jardinier · TVA 20 %')).toBeOnTheScreen();
});

test('the privacy policy opens at its configured address', async () => {
  const { services } = await renderSettings();

  await pressButton(/Confidentialité/);

  expect(services.linking.openUrl).toHaveBeenCalledWith(services.config.privacyUrl);
});

test('signing out returns to sign-in', async () => {
  await renderSettings();
  await pressButton(/Se déconnecter/);
  await screen.findByText('Se déconnecter ?');

  await pressButton(/Se déconnecter/);

  expect(await screen.findByRole('button', { name: 'Continuer avec Google' })).toBeOnTheScreen();
});

test('signing out warns about an unsynced client and draft', async () => {
  const quote = buildQuote({ clientId: null, client: null });
  const { services } = await setUpAccount({ quotes: [quote] });
  await renderScreen(services, 'QuoteEditor', { quoteId: quote.id });
  await pressButton(/Choisir (le|un) client/);
  await act(() => services.connectivity.setOnline(false));
  await pressButton(/Nouveau client/);
  await fillField('Nom', 'Claire Martin');
  await pressButton('Créer le client');
  await pressButton('Retour');
  await userEvent.press(await screen.findByRole('tab', { name: 'Réglages' }));

  await pressButton(/Se déconnecter/);

  expect(await screen.findByText(/2 éléments n’existent que sur ce téléphone/)).toBeOnTheScreen();
});
