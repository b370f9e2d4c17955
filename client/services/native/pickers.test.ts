import { getDocumentAsync } from 'expo-document-picker';

import { CameraPermissionError } from '../errors';
import { createPickers } from './pickers';

const mockContext = {
  resize: jest.fn(),
  renderAsync: async () => ({ width: 3000, height: 4000, saveAsync: async () => ({ uri: 'file:///encoded' }) }),
};

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: () => mockContext },
}));

const pickers = createPickers(async () => 1000);

function stubPickedDocument(name: string, mimeType: string) {
  const asset = { uri: 'file:///picked', name, mimeType, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => jest.clearAllMocks());

test('returns a PDF unchanged', async () => {
  stubPickedDocument('kbis.pdf', 'application/pdf');

  const file = await pickers.pickDocument();

  expect(file).toEqual({ uri: 'file:///picked', name: 'kbis.pdf', mimeType: 'application/pdf', size: 1000 });
});

test.each([
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('re-encodes %s as %s', async (sourceMimeType, mimeType) => {
  stubPickedDocument('attestation', sourceMimeType);

  const file = await pickers.pickDocument();

  expect(file).toMatchObject({ uri: 'file:///encoded', mimeType });
});

test('bounds the longer side of a large image', async () => {
  stubPickedDocument('attestation.jpg', 'image/jpeg');

  await pickers.pickDocument();

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2000 });
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocument()).toBeNull();
});

test('takePhoto rejects when access to the camera is refused', async () => {
  await expect(pickers.takePhoto()).rejects.toBeInstanceOf(CameraPermissionError);
});
