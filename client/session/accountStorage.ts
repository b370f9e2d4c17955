import type { KeyValueStorage } from '@/services';

const ACCOUNT_KEY_PREFIX = 'account/';

/** Returns a view of `storage` that holds only the keys of one account. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const prefix = `${ACCOUNT_KEY_PREFIX}${userId}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    multiRemove: (keys) => storage.multiRemove(keys.map((key) => prefix + key)),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export async function hasAccountData(storage: KeyValueStorage): Promise<boolean> {
  const keys = await storage.getAllKeys();
  return keys.some((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
}
