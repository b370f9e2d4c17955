import JSZip from 'jszip';

import type { Schemas } from '@/api/types';
import type { FileService, FileWriter, LocalFile } from '@/services';

/** Bounds the state that jszip keeps for one archive, and fits a 25 MB e-mail once encoded in base64. */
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
function pipeStream(stream: JSZip.JSZipStreamHelper<Uint8Array>, writer: FileWriter): Promise<void> {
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

/** Each written entry lets one more load, so that at most `DOWNLOAD_CONCURRENCY` entries wait in memory. */
function writeZip(
  entries: readonly ArchiveEntry[],
  loadEntry: (entry: ArchiveEntry) => Promise<Uint8Array>,
  writer: FileWriter,
): Promise<void> {
  const zip = new JSZip();
  const pendingLoads: (() => void)[] = [];
  for (const entry of entries) {
    zip.file(entry.fileName, new Promise<Uint8Array>((resolve) => pendingLoads.push(() => resolve(loadEntry(entry)))));
  }
  const stream = zip.generateInternalStream({ type: 'uint8array' });
  // `zip` would keep every input until the end, whereas the stream releases each one once it is written.
  entries.forEach(({ fileName }) => zip.remove(fileName));

  let previousFile: string | null = null;
  stream.on('data', (_chunk, { currentFile }) => {
    if (currentFile !== previousFile) {
      previousFile = currentFile;
      pendingLoads.shift()?.();
    }
  });
  pendingLoads.splice(0, DOWNLOAD_CONCURRENCY).forEach((startLoad) => startLoad());
  return pipeStream(stream, writer);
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

  async function loadEntry(entry: ArchiveEntry): Promise<Uint8Array> {
    if (signal.aborted) {
      throw new Error(`Export aborted before fileName=${entry.fileName}`);
    }
    const bytes = await entry.readBytes();
    loadedCount += 1;
    onProgress(loadedCount / entries.length);
    return bytes;
  }

  async function writePart(part: readonly ArchiveEntry[], name: string): Promise<void> {
    const writer = await files.createWriter(name, 'application/zip');
    try {
      await writeZip(part, loadEntry, writer);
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
