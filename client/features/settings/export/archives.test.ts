import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';

import { createFakeFiles } from '@test/fakes/files';

import { MAX_ARCHIVE_BYTES, writeArchives } from './archives';

type ArchiveOptions = Parameters<typeof writeArchives>[1];

const CSV_FILE = { fileName: 'clients.csv', content: '\uFEFFNom;Total\r\nSociété Exemple;22,50\r\n' };

function buildManifest(byteCounts: number[]) {
  const documents = byteCounts.map((byteCount, index) => ({
    path: `/files/${index}`,
    fileName: `${index}.pdf`,
    year: 2027,
    byteCount,
  }));
  return { csvFiles: [CSV_FILE], documents };
}

function buildOptions(overrides: Partial<ArchiveOptions> = {}) {
  return {
    baseName: 'export',
    downloadBytes: async (path: string): Promise<Uint8Array> => Buffer.from(path),
    onProgress() {},
    signal: new AbortController().signal,
    ...overrides,
    files: createFakeFiles(),
  };
}

async function writeAndReadArchives(byteCounts: number[], options = buildOptions()) {
  const archives = await writeArchives(buildManifest(byteCounts), options);
  return Promise.all(archives.map(({ file }) => JSZip.loadAsync(options.files.readBytes(file), { checkCRC32: true })));
}

test('a CSV file keeps its byte order mark and its accents', async () => {
  const [zip] = await writeAndReadArchives([]);

  expect(await zip?.file('clients.csv')?.async('base64')).toBe(Buffer.from(CSV_FILE.content).toString('base64'));
});

test('a document that spans several writes is intact', async () => {
  const content = randomBytes(1_200_000);

  const [zip] = await writeAndReadArchives([content.length], buildOptions({ downloadBytes: async () => content }));

  expect((await zip?.file('0.pdf')?.async('nodebuffer'))?.equals(content)).toBe(true);
});

test('a large export is split, with each file in exactly one part', async () => {
  const byteCount = MAX_ARCHIVE_BYTES * 0.4;

  const zips = await writeAndReadArchives([byteCount, byteCount, byteCount, MAX_ARCHIVE_BYTES + 1]);

  expect(zips.map((zip) => Object.keys(zip.files))).toEqual([['clients.csv', '0.pdf', '1.pdf'], ['2.pdf'], ['3.pdf']]);
});

test('every document is written when there are more than the parallel downloads', async () => {
  const [zip] = await writeAndReadArchives(Array(50).fill(1));

  expect(zip?.file(/\.pdf$/)).toHaveLength(50);
});

test('progress rises to 1', async () => {
  const onProgress = jest.fn();

  await writeArchives(buildManifest([1, 1, 1]), buildOptions({ onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a failed download rejects with its error and leaves no file', async () => {
  const error = new Error('fetch failed');
  const options = buildOptions({
    downloadBytes: jest.fn().mockResolvedValueOnce(Buffer.from('pdf')).mockRejectedValue(error),
  });

  const result = writeArchives(buildManifest([1, MAX_ARCHIVE_BYTES]), options);

  await expect(result).rejects.toBe(error);
  expect(options.files.listFileNames()).toEqual([]);
});

test('aborting stops the downloads', async () => {
  const controller = new AbortController();
  const downloadBytes = jest.fn(async () => Buffer.from('pdf'));
  const options = buildOptions({ downloadBytes, signal: controller.signal, onProgress: () => controller.abort() });

  const result = writeArchives(buildManifest(Array(100).fill(1)), options);

  await expect(result).rejects.toThrow('Export aborted');
  expect(downloadBytes.mock.calls.length).toBeLessThan(10);
});
