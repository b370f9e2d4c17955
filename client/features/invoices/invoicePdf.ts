import type { Invoice } from '@/api/types';
import { i18n } from '@/i18n';
import type { RootStackParamList } from '@/navigation/routes';

export function getInvoicePdf({ id, kind, number }: Invoice): RootStackParamList['PdfPreview'] {
  const prefix = i18n.t(`invoices:kinds.${kind === 'deposit' ? 'final' : kind}`);
  return { path: `/invoices/${id}/pdf`, title: number, fileName: `${prefix}-${number}.pdf` };
}
