import type { Services } from '../types';
import { createBillingService } from './billing';
import { readConfig } from './config';
import { createDeviceServices } from './deviceServices';
import { createIdentityService } from './identity';
import { PdfView } from './PdfView';
import { createPushService } from './push';

export function createNativeServices(): Services {
  return {
    ...createDeviceServices(),
    config: readConfig(),
    identity: createIdentityService(),
    billing: createBillingService(),
    push: createPushService(),
    PdfView,
  };
}
