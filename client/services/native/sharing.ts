import * as Clipboard from 'expo-clipboard';
import * as MailComposer from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';
import { getErrorCode } from './errorCode';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async printFile({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (getErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },
  canComposeMail: MailComposer.isAvailableAsync,
  async composeMail({ attachments, ...message }) {
    await MailComposer.composeAsync({ ...message, attachments: attachments.map((file) => file.uri) });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
