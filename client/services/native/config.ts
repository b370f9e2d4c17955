import type { AppConfig } from '../types';

/** Expo inlines a variable only where it is read as `process.env.NAME`, so callers pass both name and value. */
export function requireVariable(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${name} must be set when the app is built`);
  }
  return value;
}

export function readConfig(): AppConfig {
  return {
    apiUrl: requireVariable('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, ''),
    privacyUrl: requireVariable('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
    termsUrl: requireVariable('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
  };
}
