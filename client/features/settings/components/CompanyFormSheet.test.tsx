import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { setUpAccount } from '@test/account';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderSignedIn } from '@test/render';

import { IbanSheet } from './IbanSheet';
import { IdentitySheet } from './IdentitySheet';

async function renderSheet(CompanySheet: typeof IdentitySheet) {
  const { services } = await setUpAccount({
    company: { legalForm: null, siret: null, vatNumber: null, address: '', iban: null, bic: null },
  });
  const onSaved = jest.fn();
  await renderSignedIn(<CompanySheet visible onClose={jest.fn()} onSaved={onSaved} />, services);
  return onSaved;
}

test('a company that waits for its SIRET completes its identity', async () => {
  const onSaved = await renderSheet(IdentitySheet);
  await selectOption('Micro-entreprise');
  await userEvent.press(screen.getByRole('checkbox', { name: 'SIRET en cours d’attribution' }));
  await fillField('Adresse', '4 rue des Artisans, 44000 Nantes');
  await selectOption('Non');

  await pressButton('Enregistrer et continuer');

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(onSaved.mock.lastCall).toMatchObject([{ vatExempt: true, missingIdentityFields: [] }]);
});

test('the VAT question has no default answer', async () => {
  await renderSheet(IdentitySheet);

  await pressButton('Enregistrer et continuer');

  expect(await screen.findByText('Répondez par oui ou par non.')).toBeOnTheScreen();
});

test('the IBAN sheet reports the saved company', async () => {
  const onSaved = await renderSheet(IbanSheet);
  await fillField('IBAN', 'FR7630006000011234567890189');

  await pressButton('Enregistrer et continuer');

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(onSaved.mock.lastCall).toMatchObject([{ iban: 'FR7630006000011234567890189' }]);
});

test('the IBAN sheet refuses a blank IBAN', async () => {
  await renderSheet(IbanSheet);

  await pressButton('Enregistrer et continuer');

  expect(await screen.findByText('Ce champ est obligatoire.')).toBeOnTheScreen();
});
