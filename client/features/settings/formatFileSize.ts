import { i18n } from '@/i18n';
import { formatQuantity } from '@/lib/format';

/** 84 200 gives "85 Ko" and 1 250 000 gives "1,3 Mo". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? formatQuantity(kilobytes, i18n.t('settings:fileSize.kilobytes'))
    : formatQuantity((kilobytes / 1000).toFixed(1), i18n.t('settings:fileSize.megabytes'));
}
