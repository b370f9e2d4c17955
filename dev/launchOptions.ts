import { getLinkingURL, parse } from 'expo-linking';

const launchUrl = getLinkingURL();
const queryParameters = launchUrl ? parse(launchUrl).queryParams : null;

/**
 * Reads a query parameter of the address that opened the app:
 * - `apiPort`: the port of the server's dev entry;
 * - `plans`: `loading` or `unavailable`, to hold the store's plan list in that state.
 */
export function getLaunchOption(name: 'apiPort' | 'plans'): string | undefined {
  const value = queryParameters?.[name];
  return typeof value === 'string' ? value : undefined;
}
