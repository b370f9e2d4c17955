import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';

import type { QuoteView } from '../queries';
import { useDraftWarnings } from './useDraftWarnings';

/** Returns a function that asks before sending a draft whose total lacks a price or the lines of a dictation. */
export function useConfirmIncompleteDraft(quote: QuoteView): () => Promise<boolean> {
  const { t } = useTranslation('sending');
  const confirm = useConfirm();
  const { linesToReview, hasPendingDictation } = useDraftWarnings(quote);

  function confirmSend(title: string, message: string): Promise<boolean> {
    return confirm({ title, message, confirmLabel: t('sendAnyway'), destructive: true });
  }

  async function confirmPendingDictation(): Promise<boolean> {
    return !hasPendingDictation || confirmSend(t('pendingDictation.title'), t('pendingDictation.message'));
  }

  async function confirmUnpricedLines(): Promise<boolean> {
    const count = linesToReview.filter(({ reviewReason }) => reviewReason === 'missing_price').length;
    return count === 0 || confirmSend(t('unpricedLines.title', { count }), t('unpricedLines.message', { count }));
  }

  return async () => quote.status !== 'draft' || ((await confirmPendingDictation()) && confirmUnpricedLines());
}
