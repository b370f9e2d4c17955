import type { ConnectivityService } from '@/services';

export const browserConnectivity: ConnectivityService = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};
