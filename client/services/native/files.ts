import { File, type Directory } from 'expo-file-system';

import type { FileService, FileWriter, LocalFile } from '../types';
import { getPickerDirectories, getRecordingDirectory, getTemporaryDirectory } from './directories';
import { createPickers } from './pickers';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function toLocalFile(file: File, mimeType: string): LocalFile {
  return { uri: file.uri, name: file.name, mimeType, size: file.size };
}

/** Deletes the temporary files of the previous launch. */
export function createFileService(generateId: () => string): FileService {
  deleteIfPresent(getTemporaryDirectory());

  async function createWriter(name: string, mimeType: string): Promise<FileWriter> {
    // One directory a file keeps the name that a recipient sees, and gives each version of a PDF its own URI.
    const file = new File(getTemporaryDirectory(), generateId(), name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.create({ intermediates: true });
    return {
      write: (chunk) => file.write(chunk, { append: true }),
      close: async () => toLocalFile(file, mimeType),
    };
  }

  return {
    ...createPickers(async (uri) => new File(uri).size),
    createWriter,
    // Expo's fetch accepts its own File as a multipart value, and rejects React Native's { uri, name, type }.
    createUploadPart: async (file) => new File(file.uri),
    async saveDownload(response, name) {
      const bytes = new Uint8Array(await response.arrayBuffer());
      const writer = await createWriter(name, response.headers.get('content-type') ?? 'application/octet-stream');
      await writer.write(bytes);
      return writer.close();
    },
    deleteFile: async (file) => deleteIfPresent(new File(file.uri)),
    async getRecording(fileName) {
      const file = new File(getRecordingDirectory(), fileName);
      return file.exists ? toLocalFile(file, 'audio/wav') : null;
    },
    deleteRecording: async (fileName) => deleteIfPresent(new File(getRecordingDirectory(), fileName)),
    async clearFiles() {
      deleteIfPresent(getRecordingDirectory());
      deleteIfPresent(getTemporaryDirectory());
      getPickerDirectories().forEach(deleteIfPresent);
    },
  };
}
