import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { Services } from '../types';

const UUID_BYTE_COUNT = 16;

/** The services whose libraries work in every runtime that Expo supports. */
export const runtimeServices: Pick<Services, 'fetch' | 'createWebSocket' | 'generateId' | 'storage' | 'appState'> = {
  fetch: (input, init) => fetch(input, init),
  createWebSocket: (url) => new WebSocket(url),
  // Hermes has no global `crypto`, which uuid reads by default.
  generateId: () => generateUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  storage: AsyncStorage,
  appState: {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  },
};
