import type { PushService } from '@/services';
import { runtimeServices } from '@/services/native/runtimeServices';

const TOKEN_KEY = 'dev.pushToken';

const { storage, generateId } = runtimeServices;

async function getToken(): Promise<string> {
  const token = (await storage.getItem(TOKEN_KEY)) ?? `ExponentPushToken[${generateId()}]`;
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

/** Registers a token and receives nothing: the server's dev entry lists its pushes at GET /dev/messages. */
export const devPush: PushService = {
  getPermission: async () => ((await storage.getItem(TOKEN_KEY)) ? 'granted' : 'undetermined'),
  async requestPermission() {
    await getToken();
    return 'granted';
  },
  getToken,
  subscribeToTaps: () => () => {},
  subscribeToNotifications: () => () => {},
};
