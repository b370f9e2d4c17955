import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../types';

export function createConnectivityService(): ConnectivityService {
  // The reachability probe polls a Google host. A failed API request reveals a dead link without it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
