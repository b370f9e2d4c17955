import type { Quote } from '@/api/types';
import { i18n } from '@/i18n';
import type { RootStackParamList } from '@/navigation/routes';

export function getPdfPreviewParams({ id, number }: Quote): RootStackParamList['PdfPreview'] {
  return {
    path: `/quotes/${id}/pdf`,
    title: number ?? i18n.t('sending:actions.preview'),
    fileName: number ? i18n.t('sending:pdf.fileName', { number }) : i18n.t('sending:pdf.draftFileName'),
  };
}
