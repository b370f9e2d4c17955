import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../types';

export function createConnectivityService(): ConnectivityService {
  // The reachability probe polls a Google host. A failed API request reveals a dead link without it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change to a suspended app, which would stay offline although the network has returned.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });
  return {
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
