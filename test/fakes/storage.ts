import type { KeyValueStorage, TokenStorage } from '@/services';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: (token) => storage.setItem('token', token),
    deleteToken: () => storage.removeItem('token'),
  };
}
