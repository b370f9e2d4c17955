import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { Invoice, Schemas } from '@/api/types';
import { useToast } from '@/components/Toast';
import { triggerHaptic } from '@/lib/haptics';
import { useServices } from '@/services';
import { useApi } from '@/session';

import { getInvoicePdf } from '../invoicePdf';
import { useInvoiceMutation } from '../queries';

export type InvoiceActions = ReturnType<typeof useInvoiceActions>;
export type InvoiceChannel = NonNullable<Schemas['InvoiceSend']['channel']>;

/** The mutations that have no form. Each reports its failure in a toast. */
export function useInvoiceActions(invoice: Invoice) {
  const { t } = useTranslation('invoices');
  const api = useApi();
  const { sharing } = useServices();
  const showToast = useToast();
  const path = { id: invoice.id };
  const showError = (error: Error) => showToast({ tone: 'danger', message: getErrorMessage(error) });

  const sendInvoice = useInvoiceMutation(async (channel: InvoiceChannel) => {
    if (channel === 'share') {
      const pdf = getInvoicePdf(invoice);
      await sharing.shareFile(await api.downloadFile(pdf.path, pdf.fileName));
    }
    const sentInvoice = await unwrapResponse(api.POST('/invoices/{id}/send', { params: { path }, body: { channel } }));
    if (channel === 'email') {
      triggerHaptic('success');
      showToast({ tone: 'success', message: t('send.emailQueued', { number: invoice.number }) });
    }
    return sentInvoice;
  }, showError);

  const deletePayment = useInvoiceMutation(async () => {
    const unpaidInvoice = await unwrapResponse(api.DELETE('/invoices/{id}/payment', { params: { path } }));
    showToast({ message: t('payment.deleted') });
    return unpaidInvoice;
  }, showError);

  const setRemindersPaused = useInvoiceMutation(
    (remindersPaused: boolean) =>
      unwrapResponse(api.PATCH('/invoices/{id}', { params: { path }, body: { remindersPaused } })),
    showError,
  );

  const retryReminder = useInvoiceMutation((reminderId: string) => {
    const params = { path: { ...path, reminder_id: reminderId } };
    return unwrapResponse(api.POST('/invoices/{id}/reminders/{reminder_id}/retry', { params }));
  }, showError);

  return { sendInvoice, deletePayment, setRemindersPaused, retryReminder };
}
