import { fireEvent, screen } from '@testing-library/react-native';

import { CameraPermissionError } from '@/services';
import { setUpAccount } from '@test/account';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import type { ComplianceDocument } from '../documents/documentTypes';

const EXPIRED_DOCUMENT: ComplianceDocument = {
  id: 'document',
  type: 'decennale',
  expiresAt: '2020-03-31',
  isExpired: true,
  insurerName: 'Assurances Exemple',
  policyNumber: 'DEC-1',
  coverageArea: 'France',
  uploadedAt: '2019-04-02T10:00:00Z',
  fileName: 'Attestation.pdf',
  mediaType: 'application/pdf',
  byteCount: 2_000,
};

async function openInsuranceSheet(document?: ComplianceDocument) {
  const { services, backend } = await setUpAccount();
  if (document) {
    backend.complianceDocuments.set(document.id, document);
  }
  await renderScreen(services, 'ComplianceDocuments');
  await pressButton(/Assurance décennale/);
  return { ...services, listDocuments: () => [...backend.complianceDocuments.values()] };
}

test('a photo is uploaded with its insurer', async () => {
  const { files, listDocuments } = await openInsuranceSheet();
  files.takePhoto.mockResolvedValue(files.addFile('image.jpeg', 'image/jpeg', 'photo'));
  await pressButton('Prendre une photo');
  await fillField('Assureur', 'Assurances Exemple');

  await pressButton('Enregistrer');

  await screen.findByText(/Ajoutée le/);
  expect(listDocuments()).toMatchObject([{ type: 'decennale', insurerName: 'Assurances Exemple' }]);
});

test('a new document needs a file', async () => {
  await openInsuranceSheet();

  await pressButton('Enregistrer');

  expect(await screen.findByText('Choisissez un fichier ou prenez une photo.')).toBeOnTheScreen();
});

test('a file over 10 MB is refused before the upload', async () => {
  const { files } = await openInsuranceSheet();
  files.pickDocument.mockResolvedValue({ ...files.addFile('scan.pdf', 'application/pdf', ''), size: 10_000_001 });
  await pressButton('Choisir un fichier');

  await pressButton('Enregistrer');

  expect(await screen.findByText(/dépasse 10 Mo/)).toBeOnTheScreen();
});

test('a denied camera leads to the system settings', async () => {
  const { files, linking } = await openInsuranceSheet();
  files.takePhoto.mockRejectedValue(new CameraPermissionError());
  await pressButton('Prendre une photo');

  await pressButton(/Ouvrir les réglages/);

  expect(linking.openSettings).toHaveBeenCalled();
});

test('the expiry date changes without a new file', async () => {
  await openInsuranceSheet(EXPIRED_DOCUMENT);
  await pressButton(/Date d’expiration/);
  await fireEvent.changeText(screen.getByTestId('date-picker'), '2099-03-31');

  await pressButton('Enregistrer');

  expect(await screen.findByText('Valable jusqu’au 31 mars 2099')).toBeOnTheScreen();
});

test('a replacement keeps the insurer', async () => {
  const { files, listDocuments } = await openInsuranceSheet(EXPIRED_DOCUMENT);
  files.pickDocument.mockResolvedValue(files.addFile('scan.pdf', 'application/pdf', 'scan'));
  await pressButton('Choisir un fichier');
  await pressButton('Effacer la date');

  await pressButton('Enregistrer');

  await screen.findByText(/Ajoutée le/);
  expect(listDocuments()).toMatchObject([{ byteCount: 4, insurerName: 'Assurances Exemple', policyNumber: 'DEC-1' }]);
});

test('a deleted document can be added again', async () => {
  await openInsuranceSheet(EXPIRED_DOCUMENT);

  await pressButton('Supprimer l’attestation');
  await pressButton('Supprimer');

  expect(await screen.findByRole('button', { name: 'Ajouter : Assurance décennale' })).toBeOnTheScreen();
});
