import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf-renderer', () => jest.fn(() => null));

const file = { uri: 'file:///cache/Devis%20D-1.pdf', name: 'Devis D-1.pdf', mimeType: 'application/pdf', size: 4 };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'file:///cache/Devis D-1.pdf'],
  ['ios', 'file:///cache/Devis%20D-1.pdf'],
] as const)('on %s the renderer receives %s', async (platform, expectedSource) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await render(<PdfView file={file} accessibilityLabel="Devis" onError={jest.fn()} />);

  expect(jest.mocked(PdfRendererView).mock.lastCall?.[0].source).toBe(expectedSource);
});
