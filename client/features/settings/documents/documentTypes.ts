import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';

export type ComplianceDocument = Schemas['ComplianceDocumentRead'];
export type DocumentType = Schemas['ComplianceDocumentType'];

export const DOCUMENT_TYPES: { type: DocumentType; icon: IconName }[] = [
  { type: 'decennale', icon: 'shield' },
  { type: 'rcpro', icon: 'umbrella' },
  { type: 'rge', icon: 'award' },
  { type: 'kbis', icon: 'briefcase' },
];

export function getDocumentPath({ id }: ComplianceDocument): string {
  return `/compliance-documents/${id}/file`;
}
