import type { FileService, LocalFile } from '@/services';
import { createPickers } from '@/services/native/pickers';

import { deleteAllRecordings, deleteRecording, readRecording } from './recordingStore';

function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

/** Temporary files are object URLs. */
export const browserFiles: FileService = {
  ...createPickers(async (uri) => (await readBlob(uri)).size),
  createUploadPart: async ({ uri, name, mimeType }) => new File([await readBlob(uri)], name, { type: mimeType }),
  saveDownload: async (response, name) => toLocalFile(await response.blob(), name),
  async createWriter(name, mimeType) {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      write: async (chunk) => void chunks.push(chunk.slice()),
      close: async () => toLocalFile(new Blob(chunks, { type: mimeType }), name),
    };
  },
  deleteFile: async (file) => URL.revokeObjectURL(file.uri),
  async getRecording(fileName) {
    const blob = await readRecording(fileName);
    return blob && toLocalFile(blob, fileName);
  },
  deleteRecording,
  clearFiles: deleteAllRecordings,
};
