import JSZip from 'jszip';

import type { Schemas } from '@/api/types';
import type { FileService, FileWriter, LocalFile } from '@/services';

/** jszip holds every input of an archive in memory. This size also fits a 25 MB e-mail once encoded in base64. */
export const MAX_ARCHIVE_BYTES = 17_000_000;
const DOWNLOAD_CONCURRENCY = 6;
/** jszip emits chunks of at most 16 kB, and each write is a native call. */
const WRITE_BUFFER_BYTES = 512_000;

export interface Archive {
  file: LocalFile;
  entryCount: number;
}

interface ArchiveEntry {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

interface ArchiveOptions {
  /** The archive's name, without its part number and extension. */
  baseName: string;
  files: Pick<FileService, 'createWriter' | 'deleteFile'>;
  downloadBytes(path: string): Promise<Uint8Array>;
  /** Receives a value from 0 to 1. */
  onProgress(progress: number): void;
  signal: AbortSignal;
}

/** Keeps the order of `entries`. An entry larger than `MAX_ARCHIVE_BYTES` forms a part of its own. */
function partitionEntries(entries: readonly ArchiveEntry[]): ArchiveEntry[][] {
  const parts: ArchiveEntry[][] = [];
  let partByteCount = 0;
  for (const entry of entries) {
    const part = parts.at(-1);
    if (part && partByteCount + entry.byteCount <= MAX_ARCHIVE_BYTES) {
      part.push(entry);
      partByteCount += entry.byteCount;
    } else {
      parts.push([entry]);
      partByteCount = entry.byteCount;
    }
  }
  return parts;
}

function concatenateChunks(chunks: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Pauses the stream during each write. Writes are chained, because jszip still emits a few chunks after a pause. */
function streamZip(zip: JSZip, writer: FileWriter): Promise<void> {
  const stream = zip.generateInternalStream({ type: 'uint8array' });
  const chunks: Uint8Array[] = [];
  let bufferedByteCount = 0;
  let lastWrite = Promise.resolve();

  function flushChunks(): Promise<void> {
    const bytes = concatenateChunks(chunks.splice(0), bufferedByteCount);
    bufferedByteCount = 0;
    lastWrite = lastWrite.then(() => writer.write(bytes));
    return lastWrite;
  }

  return new Promise((resolve, reject) => {
    stream.on('data', (chunk) => {
      chunks.push(chunk);
      bufferedByteCount += chunk.length;
      if (bufferedByteCount >= WRITE_BUFFER_BYTES) {
        stream.pause();
        flushChunks().then(() => stream.resume(), reject);
      }
    });
    stream.on('end', () => flushChunks().then(resolve, reject));
    stream.on('error', reject);
    stream.resume();
  });
}

function listEntries(
  { csvFiles, documents }: Schemas['ExportRead'],
  downloadBytes: ArchiveOptions['downloadBytes'],
): ArchiveEntry[] {
  return [
    ...csvFiles.map(({ fileName, content }) => {
      const bytes = new TextEncoder().encode(content);
      return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
    }),
    ...documents.map(({ fileName, byteCount, path }) => ({
      fileName,
      byteCount,
      readBytes: () => downloadBytes(path),
    })),
  ];
}

/** Downloads the documents of `manifest` and zips them, one part at a time. A failure leaves no file behind. */
export async function writeArchives(
  manifest: Schemas['ExportRead'],
  { baseName, files, downloadBytes, onProgress, signal }: ArchiveOptions,
): Promise<Archive[]> {
  const entries = listEntries(manifest, downloadBytes);
  const parts = partitionEntries(entries);
  const archives: Archive[] = [];
  let loadedCount = 0;

  async function loadZip(part: readonly ArchiveEntry[]): Promise<JSZip> {
    const zip = new JSZip();
    for (let offset = 0; offset < part.length; offset += DOWNLOAD_CONCURRENCY) {
      if (signal.aborted) {
        throw new Error(`Export aborted at loadedCount=${loadedCount}`);
      }
      const batch = part.slice(offset, offset + DOWNLOAD_CONCURRENCY);
      await Promise.all(batch.map(async ({ fileName, readBytes }) => zip.file(fileName, await readBytes())));
      loadedCount += batch.length;
      onProgress(loadedCount / entries.length);
    }
    return zip;
  }

  async function writePart(part: readonly ArchiveEntry[], name: string): Promise<void> {
    const zip = await loadZip(part);
    const writer = await files.createWriter(name, 'application/zip');
    try {
      await streamZip(zip, writer);
    } finally {
      archives.push({ file: await writer.close(), entryCount: part.length });
    }
  }

  try {
    for (const [index, part] of parts.entries()) {
      await writePart(part, parts.length > 1 ? `${baseName}_${index + 1}.zip` : `${baseName}.zip`);
    }
    return archives;
  } catch (error) {
    await Promise.all(archives.map(({ file }) => files.deleteFile(file)));
    throw error;
  }
}
