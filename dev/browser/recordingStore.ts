/** Recordings live in the origin private file system, so that they survive a reload as they survive a restart. */

async function listFileNames(): Promise<string[]> {
  const directory = await navigator.storage.getDirectory();
  return Array.fromAsync(directory.keys());
}

export async function writeRecording(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(fileName, { create: true });
  const stream = await handle.createWritable();
  await stream.write(bytes);
  await stream.close();
}

export async function readRecording(fileName: string): Promise<Blob | null> {
  if (!(await listFileNames()).includes(fileName)) {
    return null;
  }
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(fileName);
  return handle.getFile();
}

export async function deleteRecording(fileName: string): Promise<void> {
  if ((await listFileNames()).includes(fileName)) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(fileName);
  }
}

export async function deleteAllRecordings(): Promise<void> {
  await Promise.all((await listFileNames()).map(deleteRecording));
}
