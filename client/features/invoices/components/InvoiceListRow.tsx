import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceRow } from '@/api/types';
import { Chip } from '@/components/Chip';
import { DocumentRow } from '@/features/documents/components/DocumentRow';
import { formatRelativeDate, formatShortDate, getParisDate } from '@/lib/dates';
import { formatMoney } from '@/lib/format';

import { formatInvoiceState } from '../formatInvoiceState';
import { InvoiceKindChip } from './InvoiceKindChip';
import { InvoiceStatusChip } from './InvoiceStatusChip';

interface InvoiceListRowProps {
  invoice: InvoiceRow;
  /** When `false`, the kind of the invoice is the title of the row. */
  showClientName?: boolean;
}

export const InvoiceListRow = memo(function InvoiceListRow({ invoice, showClientName = true }: InvoiceListRowProps) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { kind, status, amountDue, lastReminderAt } = invoice;
  const isUnpaid = amountDue > 0;

  function renderDeliveryChip() {
    if (invoice.hasFailedDelivery && status !== 'paid' && status !== 'cancelled') {
      return <Chip tone="danger" icon="alert-circle" label={t('row.failedDelivery')} />;
    }
    return isUnpaid && invoice.remindersPaused && <Chip icon="pause" label={t('row.remindersPaused')} />;
  }

  return (
    <DocumentRow
      title={showClientName ? invoice.clientName : t(`kinds.${kind}`)}
      description={
        isUnpaid && lastReminderAt
          ? t('row.reminded', { date: formatShortDate(getParisDate(lastReminderAt)) })
          : formatInvoiceState(invoice)
      }
      caption={`${invoice.number} · ${formatRelativeDate(invoice.issueDate)}`}
      cents={invoice.totalTTC}
      statusChip={<InvoiceStatusChip invoice={invoice} />}
      notice={
        <>
          {showClientName && <InvoiceKindChip kind={kind} />}
          {isUnpaid && amountDue < invoice.totalTTC && (
            <Chip label={t('row.amountDue', { amount: formatMoney(amountDue) })} />
          )}
          {renderDeliveryChip()}
        </>
      }
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
});
