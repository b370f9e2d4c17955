import { unwrapResponse, type ApiClient } from '@/api/client';
import type { PushService } from '@/services';

/** Never rejects: without a token, the tab badge still reports each answer. */
export async function registerPushToken(
  api: ApiClient,
  push: PushService,
  { canPrompt }: { canPrompt: boolean },
): Promise<void> {
  try {
    let permission = await push.getPermission();
    if (permission === 'undetermined' && canPrompt) {
      permission = await push.requestPermission();
    }
    if (permission === 'granted') {
      await unwrapResponse(api.POST('/push-tokens', { body: { token: await push.getToken() } }));
    }
  } catch (error) {
    console.warn('Push token registration failed', error);
  }
}
