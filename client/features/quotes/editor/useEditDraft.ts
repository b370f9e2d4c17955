import { useCallback } from 'react';

import { useToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import { computeTotals } from '@/lib/totals';
import { useAccount } from '@/session';
import { getEditableDraft } from '@/sync/changes';
import { MAX_LINE_COUNT, type Draft } from '@/sync/draft';

import { useQuoteCommands } from '../queries';

const MAX_TOTAL_CENTS = 99_999_999_999;

/** The server applies the limit to the total with VAT, whatever the draft's regime. */
function computeTotalWithVat(draft: Draft): number {
  return computeTotals({ ...draft, vatRegime: 'standard' }).totalTTC;
}

/** A dictation can leave the total above the limit, so an edit that does not raise it is accepted. */
function findLimitError(draft: Draft, editedDraft: Draft): string | null {
  if (editedDraft.lines.length > MAX_LINE_COUNT) {
    return i18n.t('editor:errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  const maxTotal = Math.max(MAX_TOTAL_CENTS, computeTotalWithVat(draft));
  return computeTotalWithVat(editedDraft) > maxTotal ? i18n.t('errors:codes.total_too_large') : null;
}

/**
 * Returns a function that applies an edit to the latest draft and returns `true`. When the draft is locked or the
 * edit exceeds a limit, it shows the reason in a toast and returns `false`.
 */
export function useEditDraft(quoteId: string): (getChanges: (draft: Draft) => Partial<Draft>) => boolean {
  const showToast = useToast();
  const { outbox } = useAccount();
  const { updateDraft } = useQuoteCommands();

  return useCallback(
    (getChanges) => {
      let errorMessage: string | null = i18n.t('editor:errors.notEditable');
      if (getEditableDraft(outbox, quoteId)) {
        updateDraft(quoteId, (draft) => {
          const changes = getChanges(draft);
          errorMessage = findLimitError(draft, { ...draft, ...changes });
          return errorMessage ? {} : changes;
        });
      }
      if (errorMessage) {
        showToast({ message: errorMessage, tone: 'danger' });
      }
      return !errorMessage;
    },
    [quoteId, showToast, updateDraft, outbox],
  );
}
