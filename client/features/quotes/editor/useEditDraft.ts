import { useCallback } from 'react';

import type { Company } from '@/api/types';
import { useToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import { useCompany } from '@/session';
import { computeDraftTotals, MAX_LINE_COUNT, type Draft } from '@/sync/draft';

import { useQuoteCommands } from '../queries';

const MAX_TOTAL_CENTS = 99_999_999_999;

function computeLargestTotal(draft: Draft, company: Company): number {
  const { totalTTC, totalHT, discountHT } = computeDraftTotals(draft, company);
  return Math.max(totalTTC, totalHT + discountHT);
}

/** A dictation can leave the total above the limit, so an edit that does not raise it is accepted. */
function findLimitError(draft: Draft, editedDraft: Draft, company: Company): string | null {
  if (editedDraft.lines.length > MAX_LINE_COUNT) {
    return i18n.t('editor:errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  const maxTotal = Math.max(MAX_TOTAL_CENTS, computeLargestTotal(draft, company));
  return computeLargestTotal(editedDraft, company) > maxTotal ? i18n.t('errors:codes.total_too_large') : null;
}

/**
 * Returns a function that applies an edit to the latest draft and returns `true`. When the draft is locked or the
 * edit exceeds a limit, it shows the reason in a toast and returns `false`.
 */
export function useEditDraft(quoteId: string): (getChanges: (draft: Draft) => Partial<Draft>) => boolean {
  const company = useCompany();
  const showToast = useToast();
  const { updateDraft, isDraftEditable } = useQuoteCommands();

  return useCallback(
    (getChanges) => {
      let errorMessage: string | null = i18n.t('editor:errors.notEditable');
      if (isDraftEditable(quoteId)) {
        updateDraft(quoteId, (draft) => {
          const changes = getChanges(draft);
          errorMessage = findLimitError(draft, { ...draft, ...changes }, company);
          return errorMessage ? {} : changes;
        });
      }
      if (errorMessage) {
        showToast({ message: errorMessage, tone: 'danger' });
      }
      return !errorMessage;
    },
    [quoteId, company, showToast, updateDraft, isDraftEditable],
  );
}
