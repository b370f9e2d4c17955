import { act, screen, waitFor } from '@testing-library/react-native';

import type { Company } from '@/api/types';
import { createErrorResponse, setUpAccount } from '@test/account';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/render';

async function renderIdentityScreen(company: Partial<Company> = {}) {
  const testContext = await setUpAccount({ company });
  await renderScreen(testContext.services, 'CompanyIdentity');
  return testContext;
}

test('a company saves its share capital in cents', async () => {
  const { backend } = await renderIdentityScreen();
  await selectOption('SARL');
  await fillField('Capital social', '7 500,5');

  await pressButton('Enregistrer');

  await screen.findByText('Modifications enregistrées');
  expect(backend.company).toMatchObject({ legalForm: 'SARL', shareCapital: 750_050 });
});

test('the VAT number is proposed from the SIRET', async () => {
  await renderIdentityScreen({ siret: null, vatNumber: null });
  await selectOption('Oui');

  await fillField('SIRET', '123 456 782 00010');

  expect(await screen.findByDisplayValue('FR11123456782')).toBeOnTheScreen();
});

test('a proposed VAT number follows a corrected SIRET', async () => {
  await renderIdentityScreen({ siret: null, vatNumber: null });
  await selectOption('Oui');
  await fillField('SIRET', '987 654 324 00019');
  await screen.findByDisplayValue(/^FR\d\d987654324$/);

  await fillField('SIRET', '123 456 782 00010');

  expect(await screen.findByDisplayValue('FR11123456782')).toBeOnTheScreen();
});

test('a typed VAT number is not replaced by the proposal', async () => {
  const { backend } = await renderIdentityScreen({ siret: null, vatNumber: 'FRAB123456782' });
  await fillField('SIRET', '123 456 782 00010');

  await pressButton('Enregistrer');

  await screen.findByText('Modifications enregistrées');
  expect(backend.company?.vatNumber).toBe('FRAB123456782');
});

test('a wrong checksum is named on its field', async () => {
  const { stubRequests } = await renderIdentityScreen();
  stubRequests(/^PATCH/, () => createErrorResponse(422, 'validation_failed', { siret: 'invalid_checksum' }));

  await pressButton('Enregistrer');

  expect(await screen.findByHintText(/Ce numéro comporte une erreur/)).toHaveAccessibleName('SIRET');
});

test('saving waits for the network', async () => {
  const { services } = await renderIdentityScreen();

  await act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('En attente de connexion')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enregistrer' })).toBeDisabled();
});

test('leaving with unsaved text asks first', async () => {
  await renderIdentityScreen();
  await fillField('Nom de l’entreprise', 'Atelier Martin');

  await pressButton('Retour');

  expect(await screen.findByText('Abandonner les modifications ?')).toBeOnTheScreen();
});

test('a picked logo is uploaded and shown', async () => {
  const { services } = await renderIdentityScreen();
  services.files.pickImage.mockResolvedValue(services.files.addFile('logo.png', 'image/png', 'image'));

  await pressButton(/Ajouter un logo/);

  expect(await screen.findByLabelText('Votre logo')).toBeOnTheScreen();
});

test('the logo can be deleted', async () => {
  const { backend } = await renderIdentityScreen({ logoFileId: 'logo' });

  await pressButton('Supprimer le logo');
  await pressButton('Supprimer');

  await waitFor(() => expect(backend.company?.logoFileId).toBeNull());
});
