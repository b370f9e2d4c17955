import type { FileService, LocalFile } from '@/services';

export type FakeFiles = ReturnType<typeof createFakeFiles>;

/** An in-memory file system. Each picker cancels unless a test gives it a file from `addFile`. */
export function createFakeFiles() {
  const entries = new Map<string, { file: LocalFile; bytes: Uint8Array<ArrayBuffer> }>();

  function addFile(name: string, mimeType: string, content: Uint8Array | string): LocalFile {
    const bytes = new Uint8Array(Buffer.from(content));
    const file = { uri: `file:///test/${name}`, name, mimeType, size: bytes.length };
    entries.set(name, { file, bytes });
    return file;
  }

  function readBytes(file: LocalFile) {
    const entry = entries.get(file.name);
    if (!entry) {
      throw new Error(`File name=${file.name} not found`);
    }
    return entry.bytes;
  }

  const createPicker = () => jest.fn(async (): Promise<LocalFile | null> => null);

  const service = {
    pickDocument: createPicker(),
    pickImage: createPicker(),
    takePhoto: createPicker(),
    createUploadPart: async (file): Promise<Blob> => new File([readBytes(file)], file.name, { type: file.mimeType }),
    saveDownload: async (response, name) =>
      addFile(name, response.headers.get('content-type') ?? '', new Uint8Array(await response.arrayBuffer())),
    async createWriter(name, mimeType) {
      const chunks: Uint8Array[] = [];
      return {
        write: async (chunk: Uint8Array): Promise<void> => void chunks.push(chunk.slice()),
        close: async () => addFile(name, mimeType, Buffer.concat(chunks)),
      };
    },
    deleteFile: async (file): Promise<void> => void entries.delete(file.name),
    getRecording: async (fileName) => entries.get(fileName)?.file ?? null,
    deleteRecording: async (fileName): Promise<void> => void entries.delete(fileName),
    clearFiles: async () => entries.clear(),
  } satisfies FileService;

  return { ...service, addFile, readBytes, listFileNames: () => [...entries.keys()] };
}
