import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('reads the network state again when the app returns to the foreground', () => {
  createConnectivityService();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
