import type { Services } from '@/services';

import { createEmitter } from './emitter';

/** While offline, requests reject and sockets close. */
export function createFakeNetwork(sendRequest: Services['fetch']) {
  const emitter = createEmitter<boolean>();
  const sockets: WebSocket[] = [];
  let isOnline = true;

  return {
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        listener(isOnline);
        return emitter.subscribe(listener);
      },
      setOnline(value: boolean) {
        isOnline = value;
        if (!isOnline) {
          sockets.splice(0).forEach((socket) => socket.close());
        }
        emitter.emit(isOnline);
      },
    },
    async fetch(input: string | Request, init?: RequestInit) {
      if (!isOnline) {
        throw new Error('fetch failed: the device is offline');
      }
      return sendRequest(input, init);
    },
    createWebSocket(url: string) {
      const socket = new WebSocket(url);
      if (isOnline) {
        sockets.push(socket);
      } else {
        // Deferred so that the caller attaches its listeners first.
        void Promise.resolve().then(() => socket.close());
      }
      return socket;
    },
  };
}
