import { TextInput } from 'react-native';

import type { Services } from '@/services';
import type { DeviceServices } from '@/services/native/deviceServices';
import { runtimeServices } from '@/services/native/runtimeServices';

import { showChooser } from '../chooser';
import { BrowserAppleSignInButton } from './BrowserAppleSignInButton';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { browserConnectivity } from './connectivity';
import { browserFiles } from './files';
import { browserRecorder } from './recorder';
import { browserSharing } from './sharing';
import { browserTokenStorage } from './tokenStorage';

export function createBrowserServices(): DeviceServices & Pick<Services, 'PdfView'> {
  // BottomSheetTextInput calls this method on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  return {
    ...runtimeServices,
    tokenStorage: browserTokenStorage,
    connectivity: browserConnectivity,
    recorder: browserRecorder,
    files: browserFiles,
    sharing: browserSharing,
    linking: {
      openSettings: async () => void (await showChooser('Le téléphone ouvrirait ici ses réglages', [])),
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    PdfView: BrowserPdfView,
    SignaturePad: BrowserSignaturePad,
    DatePicker: BrowserDatePicker,
    AppleSignInButton: BrowserAppleSignInButton,
  };
}
