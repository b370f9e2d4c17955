import type { Invoice } from '@/api/types';
import { i18n } from '@/i18n';
import { formatShortDate } from '@/lib/dates';

type InvoiceState = Pick<Invoice, 'status' | 'dueDate' | 'paidAt' | 'paymentMethod' | 'creditReason'>;

/** Returns one line on the payment or the due date. A credit note has neither, and gives its reason. */
export function formatInvoiceState({ status, dueDate, paidAt, paymentMethod, creditReason }: InvoiceState): string {
  if (dueDate === null) {
    return creditReason;
  }
  if (status === 'cancelled') {
    return i18n.t('invoices:state.cancelled');
  }
  if (paidAt) {
    const text = i18n.t('invoices:state.paid', { date: formatShortDate(paidAt) });
    return paymentMethod ? `${text} ${i18n.t(`invoices:payment.methodPhrases.${paymentMethod}`)}` : text;
  }
  return i18n.t(`invoices:state.${status === 'overdue' ? 'overdue' : 'due'}`, { date: formatShortDate(dueDate) });
}
