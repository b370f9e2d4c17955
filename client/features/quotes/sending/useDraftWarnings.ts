import { usePendingDictations } from '@/features/dictation/queries';
import type { ComplianceDocument } from '@/features/settings/documents/documentTypes';
import { useCompany, useComplianceDocuments } from '@/session';
import type { DraftLine } from '@/sync/draft';

import type { QuoteView } from '../queries';
import { listMissingMentions, type Mention } from './missingMentions';

/** What the owner should know before a draft is issued. */
export interface DraftWarnings {
  linesToReview: DraftLine[];
  hasPendingDictation: boolean;
  hasNoDocuments: boolean;
  expiredDocuments: ComplianceDocument[];
  missingMentions: Mention[];
}

export function useDraftWarnings({ id, draft, client }: QuoteView): DraftWarnings {
  const company = useCompany();
  const { data: loadedDocuments } = useComplianceDocuments();
  const pendingDictations = usePendingDictations();
  const documents = loadedDocuments ?? [];

  return {
    linesToReview: draft.lines.filter((line) => line.reviewReason),
    hasPendingDictation: pendingDictations.some(({ quoteId }) => quoteId === id),
    hasNoDocuments: loadedDocuments?.length === 0,
    expiredDocuments: documents.filter(({ isExpired }) => isExpired),
    missingMentions: listMissingMentions({ draft, client, company, documents }),
  };
}

export function hasWarnings(warnings: DraftWarnings): boolean {
  return (
    warnings.linesToReview.length > 0 ||
    warnings.hasPendingDictation ||
    warnings.hasNoDocuments ||
    warnings.expiredDocuments.length > 0 ||
    warnings.missingMentions.length > 0
  );
}
