import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '@/services';

import { getLaunchOption } from './launchOptions';

const DEFAULT_API_PORT = 8000;

/** The server runs on the computer that serves the bundle. */
function getServerHost(): string {
  return Platform.OS === 'web' ? window.location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

export function readDevConfig(): AppConfig {
  const apiPort = Number(getLaunchOption('apiPort') ?? process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT);
  return {
    apiUrl: `http://${getServerHost()}:${apiPort}`,
    privacyUrl: 'https://example.com/confidentialite',
    termsUrl: 'https://example.com/conditions',
  };
}
