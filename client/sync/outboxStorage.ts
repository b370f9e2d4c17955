import type { KeyValueStorage } from '@/services';

import type { PersistedOutbox } from './types';

/** Unsynced work outlives an app update: a change to the stored types needs a new version and a migration here. */
const FORMAT_VERSION = 1;
const MANIFEST_KEY = 'outbox/manifest';
const ENTRY_KEY_PREFIX = 'outbox/entry/';

type Manifest = { version: number } & Record<keyof PersistedOutbox, string[]>;

/**
 * Each operation, dictation and notice has its own key, because Android cannot read a value over about 2 MB. Entries
 * are never overwritten and the manifest that lists them is written last, so a write is atomic.
 */
export function createOutboxStorage(storage: KeyValueStorage, generateId: () => string) {
  let keysByEntry = new Map<object, string>();

  async function readEntry<Entry extends object>(key: string): Promise<Entry> {
    const value = await storage.getItem(key);
    if (value === null) {
      throw new Error(`Outbox entry key=${key} not found`);
    }
    const entry: Entry = JSON.parse(value);
    keysByEntry.set(entry, key);
    return entry;
  }

  async function writeEntry(entry: object): Promise<string> {
    const existingKey = keysByEntry.get(entry);
    if (existingKey) {
      return existingKey;
    }
    const key = ENTRY_KEY_PREFIX + generateId();
    await storage.setItem(key, JSON.stringify(entry));
    keysByEntry.set(entry, key);
    return key;
  }

  async function removeUnlistedEntries(manifest: Manifest, entryKeys: readonly string[]) {
    const listedKeys = new Set([...manifest.operations, ...manifest.dictations, ...manifest.notices]);
    keysByEntry = new Map([...keysByEntry].filter(([, key]) => listedKeys.has(key)));
    await storage.multiRemove(entryKeys.filter((key) => !listedKeys.has(key)));
  }

  async function readManifest(): Promise<Manifest> {
    const value = await storage.getItem(MANIFEST_KEY);
    const manifest: Manifest = value
      ? JSON.parse(value)
      : { version: FORMAT_VERSION, operations: [], dictations: [], notices: [] };
    if (manifest.version !== FORMAT_VERSION) {
      throw new Error(`Outbox format version=${manifest.version} is not supported`);
    }
    return manifest;
  }

  return {
    /** Rejects when the stored outbox is unreadable, so that it is never overwritten by an empty one. */
    async readOutbox(): Promise<PersistedOutbox> {
      const manifest = await readManifest();
      const entryKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
      await removeUnlistedEntries(manifest, entryKeys);
      const readEntries = <Entry extends object>(keys: string[]) => Promise.all(keys.map(readEntry<Entry>));
      return {
        operations: await readEntries(manifest.operations),
        dictations: await readEntries(manifest.dictations),
        notices: await readEntries(manifest.notices),
      };
    },

    /** Calls must not overlap. */
    async writeOutbox({ operations, dictations, notices }: PersistedOutbox): Promise<void> {
      const manifest: Manifest = {
        version: FORMAT_VERSION,
        operations: await Promise.all(operations.map(writeEntry)),
        dictations: await Promise.all(dictations.map(writeEntry)),
        notices: await Promise.all(notices.map(writeEntry)),
      };
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      await removeUnlistedEntries(manifest, [...keysByEntry.values()]);
    },
  };
}
