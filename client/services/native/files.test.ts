import { randomUUID } from 'node:crypto';

import { File } from 'expo-file-system';

import { getRecordingDirectory } from './directories';
import { createFileService } from './files';

function createRecording(fileName: string) {
  new File(getRecordingDirectory(), fileName).create({ intermediates: true });
}

function buildPdfResponse() {
  return new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } });
}

test('a writer appends its chunks in order', async () => {
  const writer = await createFileService(randomUUID).createWriter('export.zip', 'application/zip');

  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  const { uri } = await writer.close();

  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test('a download replaces the path separators in its name', async () => {
  const file = await createFileService(randomUUID).saveDownload(buildPdfResponse(), 'Martin/Durand.pdf');

  expect(file).toMatchObject({ name: 'Martin-Durand.pdf', mimeType: 'application/pdf', size: 4 });
});

test('a restart deletes temporary files', async () => {
  const { uri } = await createFileService(randomUUID).saveDownload(buildPdfResponse(), 'devis.pdf');

  createFileService(randomUUID);

  expect(new File(uri).exists).toBe(false);
});

test('a restart keeps recordings', async () => {
  createRecording('pending.wav');

  const files = createFileService(randomUUID);

  expect(await files.getRecording('pending.wav')).toMatchObject({ name: 'pending.wav', mimeType: 'audio/wav' });
});

test('clearFiles deletes recordings', async () => {
  createRecording('cleared.wav');
  const files = createFileService(randomUUID);

  await files.clearFiles();

  expect(await files.getRecording('cleared.wav')).toBeNull();
});
