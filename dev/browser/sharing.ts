import type { LocalFile, SharingService } from '@/services';
import { sharing } from '@/services/native/sharing';

async function downloadFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Shared text goes to the clipboard, and shared or mailed files are downloaded. */
export const browserSharing: SharingService = {
  shareText: sharing.copyText,
  shareFile: downloadFile,
  printFile: async ({ uri }) => void window.open(uri),
  canComposeMail: async () => true,
  composeMail: async ({ attachments }) => void (await Promise.all(attachments.map(downloadFile))),
  copyText: sharing.copyText,
};
