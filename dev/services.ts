import { Platform } from 'react-native';

import type { Services } from '@/services';
import { createDeviceServices } from '@/services/native/deviceServices';

import { createDevBilling } from './billing';
import { createBrowserServices } from './browser/services';
import { readDevConfig } from './config';
import { createFakeApi } from './fake-api';
import { devIdentity } from './identity';
import { PhonePdfView } from './phone/PhonePdfView';
import { devPush } from './push';

export function createDevServices(): Services {
  const platformServices =
    Platform.OS === 'web' ? createBrowserServices() : { ...createDeviceServices(), PdfView: PhonePdfView };
  const { fetch, createWebSocket } = process.env.EXPO_PUBLIC_DEV_FAKE_API ? createFakeApi() : platformServices;
  return {
    ...platformServices,
    fetch,
    createWebSocket,
    config: readDevConfig(),
    identity: devIdentity,
    billing: createDevBilling(),
    push: devPush,
  };
}
