import { randomUUID } from 'node:crypto';

import type { PushData } from '@/services';

import { createBufferedEmitter, createEmitter } from './emitter';
import { createFakePermission } from './permission';

export function createFakePush() {
  const token = `ExponentPushToken[${randomUUID()}]`;
  const taps = createBufferedEmitter<PushData>();
  const notifications = createEmitter<PushData>();
  return {
    ...createFakePermission('undetermined'),
    getToken: jest.fn(async () => token),
    subscribeToTaps: taps.subscribe,
    subscribeToNotifications: notifications.subscribe,
    /** Called before the app renders, it simulates a cold start from a notification. */
    emitTap: taps.emit,
    emitNotification: notifications.emit,
  };
}
