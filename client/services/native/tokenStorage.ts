import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../types';

const TOKEN_KEY = 'sessionToken';

export const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // The token stays readable when iOS prewarms the app on a locked phone, and stays out of backups to other devices.
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
