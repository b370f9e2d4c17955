import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { Invoice } from '@/api/types';
import { useToast } from '@/components/Toast';
import type { IsoDate } from '@/lib/dates';
import { triggerHaptic } from '@/lib/haptics';
import { useApi } from '@/session';

import { useInvoiceMutation } from './queries';

export type IssuedKind = Exclude<Invoice['kind'], 'credit_note'>;

/** Returns a function that resolves with the id of the new invoice, or of the existing one after a 409. */
export function useIssueInvoice(quoteId: string, kind: IssuedKind): (completedOn: IsoDate) => Promise<string> {
  const { t } = useTranslation('invoices');
  const api = useApi();
  const showToast = useToast();
  const params = { path: { id: quoteId } };
  const { mutateAsync: createInvoice } = useInvoiceMutation((completedOn: IsoDate) =>
    kind === 'deposit'
      ? unwrapResponse(api.POST('/quotes/{id}/deposit-invoice', { params }))
      : unwrapResponse(api.POST('/quotes/{id}/invoice', { params, body: { completedOn } })),
  );

  async function fetchExistingInvoiceId(): Promise<string | null> {
    const quote = await unwrapResponse(api.GET('/quotes/{id}', { params }));
    return quote.invoiceId ?? quote.depositInvoiceId;
  }

  return async function issueInvoice(completedOn) {
    try {
      const { id, number } = await createInvoice(completedOn);
      triggerHaptic('success');
      showToast({ tone: 'success', message: t('issue.created', { number }) });
      return id;
    } catch (error) {
      const isDuplicate = hasErrorCode(error, 'quote_already_invoiced', 'deposit_already_invoiced');
      const existingId = isDuplicate ? await fetchExistingInvoiceId() : null;
      if (!existingId) {
        throw error;
      }
      showToast({ message: getErrorMessage(error) });
      return existingId;
    }
  };
}
