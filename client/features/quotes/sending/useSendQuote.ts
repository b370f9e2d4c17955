import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import type { Quote } from '@/api/types';
import { useToast } from '@/components/Toast';
import { useServices } from '@/services';
import { useApi, useCompany } from '@/session';

import { useQuoteCommands } from '../queries';
import { useQuoteMutation } from '../useQuoteMutation';
import type { DeliveryChannel } from './channels';
import { useIssuingAction } from './useIssuingAction';

export type SendOutcome = 'sent' | 'queued';

/** Returns a function that opens the system's share sheet with the signing link of an issued quote. */
export function useShareSignUrl(): (quote: Quote) => Promise<void> {
  const { t } = useTranslation('sending');
  const { sharing } = useServices();
  const showToast = useToast();
  const companyName = useCompany().name;

  return async ({ id, number, signUrl }) => {
    if (!number || !signUrl) {
      throw new Error(`quoteId=${id} has no signing link`);
    }
    await sharing
      .shareText(t('shareMessage', { companyName, number, signUrl }))
      .catch(() => showToast({ message: t('shareFailure'), tone: 'danger' }));
  };
}

/** The mutation's data is `undefined` when the user closes the paywall. */
export function useSendQuote({ id, status }: Pick<Quote, 'id' | 'status'>) {
  const api = useApi();
  const { sendQuote, syncQuote } = useQuoteCommands();
  const runIssuingAction = useIssuingAction(status);
  const shareSignUrl = useShareSignUrl();
  const { mutateAsync: recordShare } = useQuoteMutation(async () => {
    const { revision } = await syncQuote(id);
    return unwrapResponse(
      api.POST('/quotes/{id}/send', { params: { path: { id } }, body: { channel: 'share', revision } }),
    );
  });

  async function sendByChannel(channel: DeliveryChannel): Promise<SendOutcome> {
    if (channel !== 'share') {
      return sendQuote(id, channel);
    }
    await shareSignUrl(await recordShare());
    return 'sent';
  }

  return useMutation({ mutationFn: (channel: DeliveryChannel) => runIssuingAction(() => sendByChannel(channel)) });
}
