import { openSettings, openURL } from 'expo-linking';

import type { LinkingService } from '../types';

export const linking: LinkingService = {
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
