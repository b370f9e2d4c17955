import type { DocumentType } from '@/features/settings/documents/documentTypes';
import { i18n } from '@/i18n';

/** "Décennale, RC Pro". */
export function formatDocumentNames(documents: { type: DocumentType }[]): string {
  return documents.map(({ type }) => i18n.t(`settings:documents.types.${type}.shortName`)).join(', ');
}
