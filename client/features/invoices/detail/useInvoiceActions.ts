import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { Invoice, Schemas } from '@/api/types';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { triggerHaptic } from '@/lib/haptics';
import { useServices } from '@/services';
import { useAccount } from '@/session';
import { requireSync } from '@/sync/syncState';

import { getInvoicePdf } from '../invoicePdf';
import { useInvoiceMutation } from '../queries';

export type InvoiceActions = ReturnType<typeof useInvoiceActions>;
export type InvoiceChannel = NonNullable<Schemas['InvoiceSend']['channel']>;

/** The mutations that have no form. Each reports its failure in a toast. */
export function useInvoiceActions(invoice: Invoice) {
  const { t } = useTranslation('invoices');
  const { api, outbox } = useAccount();
  const { sharing } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const path = { id: invoice.id };
  const showError = (error: Error) => showToast({ tone: 'danger', message: getErrorMessage(error) });

  // The server must have the e-mail address that is on screen.
  const syncClient = () => requireSync(outbox, invoice.clientId);

  function postDelivery(channel: InvoiceChannel): Promise<Invoice> {
    return unwrapResponse(api.POST('/invoices/{id}/send', { params: { path }, body: { channel } }));
  }

  async function sendEmail(): Promise<Invoice> {
    await syncClient();
    const sentInvoice = await postDelivery('email');
    triggerHaptic('success');
    showToast({ tone: 'success', message: t('send.emailQueued', { number: invoice.number }) });
    return sentInvoice;
  }

  async function sharePdf(): Promise<Invoice> {
    const pdf = getInvoicePdf(invoice);
    await sharing.shareFile(await api.downloadFile(pdf.path, pdf.fileName));
    // The share sheet resolves in the same way after a send and after a dismissal.
    const isSent = await confirm({
      title: t('send.shareConfirmation.title', { number: invoice.number }),
      confirmLabel: t('send.shareConfirmation.confirm'),
      cancelLabel: t('send.shareConfirmation.cancel'),
    });
    return isSent ? postDelivery('share') : invoice;
  }

  const sendInvoice = useInvoiceMutation(
    (channel: InvoiceChannel) => (channel === 'share' ? sharePdf() : sendEmail()),
    showError,
  );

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

  const retryReminder = useInvoiceMutation(async (reminderId: string) => {
    await syncClient();
    const params = { path: { ...path, reminder_id: reminderId } };
    return unwrapResponse(api.POST('/invoices/{id}/reminders/{reminder_id}/retry', { params }));
  }, showError);

  return { sendInvoice, deletePayment, setRemindersPaused, retryReminder };
}
