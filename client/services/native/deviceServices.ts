import { Platform } from 'react-native';

import type { Services } from '../types';
import { AppleSignInButton } from './AppleSignInButton';
import { createConnectivityService } from './connectivity';
import { DatePicker } from './DatePicker';
import { createFileService } from './files';
import { linking } from './linking';
import { recorder } from './recorder';
import { runtimeServices } from './runtimeServices';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { tokenStorage } from './tokenStorage';

export type DeviceServices = Omit<Services, 'config' | 'identity' | 'billing' | 'push' | 'PdfView'>;

/** The services that need no store account, no build setting and no native module beyond those of Expo Go. */
export function createDeviceServices(): DeviceServices {
  return {
    ...runtimeServices,
    tokenStorage,
    connectivity: createConnectivityService(),
    recorder,
    files: createFileService(runtimeServices.generateId),
    sharing,
    linking,
    SignaturePad,
    DatePicker,
    AppleSignInButton: Platform.OS === 'ios' ? AppleSignInButton : null,
  };
}
