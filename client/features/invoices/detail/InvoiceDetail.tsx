import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '@/api/types';
import { ActionMenuSheet, type MenuAction } from '@/components/ActionMenuSheet';
import { IconButton } from '@/components/IconButton';
import { StackPage } from '@/components/StackPage';
import { spacing } from '@/constants/theme';
import { ClientCard } from '@/features/documents/components/ClientCard';
import { DocumentTotalCard } from '@/features/documents/components/DocumentTotalCard';
import { formatMoney } from '@/lib/format';

import { InvoiceKindChip } from '../components/InvoiceKindChip';
import { InvoiceStatusChip } from '../components/InvoiceStatusChip';
import { formatInvoiceState } from '../formatInvoiceState';
import { getInvoicePdf } from '../invoicePdf';
import { CreditNoteSheet } from './CreditNoteSheet';
import { DocumentsSection } from './DocumentsSection';
import { HistorySection } from './HistorySection';
import { InvoiceFooter } from './InvoiceFooter';
import { InvoiceLinesSection } from './InvoiceLinesSection';
import { InvoiceNotices } from './InvoiceNotices';
import { PaymentSection } from './PaymentSection';
import { PaymentSheet } from './PaymentSheet';
import { RemindersSection } from './RemindersSection';
import { SendInvoiceSheet } from './SendInvoiceSheet';
import { useInvoiceActions } from './useInvoiceActions';

interface InvoiceDetailProps {
  invoice: Invoice;
  /** Shown above the invoice's own notices. */
  notice: ReactNode;
  onOpenInvoice: (invoiceId: string) => void;
}

export function InvoiceDetail({ invoice, notice, onOpenInvoice }: InvoiceDetailProps) {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useNavigation();
  const actions = useInvoiceActions(invoice);
  const [sheet, setSheet] = useState<'menu' | 'send' | 'payment' | 'creditNote' | null>(null);
  const { kind, status, number, client, totalTTC, totalHT, amountDue } = invoice;
  const isUnpaid = amountDue > 0;
  const hasUncreditedAmount = totalTTC > invoice.creditedTTC;
  const closeSheet = () => setSheet(null);
  const deletePayment = () => actions.deletePayment.mutate();

  // They come first while there is an amount to collect, and after the history otherwise.
  const paymentSections = kind !== 'credit_note' && (
    <>
      <PaymentSection invoice={invoice} />
      <RemindersSection invoice={invoice} pauseMutation={actions.setRemindersPaused} />
    </>
  );
  const captionLines = [
    isUnpaid && amountDue < totalTTC && t('state.partlyCredited', { amount: formatMoney(amountDue) }),
    formatInvoiceState(invoice),
  ];
  const menuActions: MenuAction[] = [
    {
      icon: 'file-text',
      label: t('documents.openPdf'),
      onPress: () => navigation.navigate('PdfPreview', getInvoicePdf(invoice)),
    },
    {
      icon: 'file-minus',
      label: t('creditNote.action'),
      description: t('creditNote.actionHelp'),
      onPress: () => setSheet('creditNote'),
    },
  ];
  if (status === 'paid') {
    menuActions.push({
      icon: 'rotate-ccw',
      label: t('payment.delete'),
      description: t('payment.deleteHelp'),
      onPress: deletePayment,
    });
  }

  return (
    <StackPage
      title={number}
      rightAction={
        hasUncreditedAmount && (
          <IconButton icon="more-horizontal" label={t('common:actions.more')} onPress={() => setSheet('menu')} />
        )
      }
      footer={
        status !== 'cancelled' && (
          <InvoiceFooter
            invoice={invoice}
            isSending={actions.sendInvoice.isPending}
            onSend={() => setSheet('send')}
            onMarkPaid={() => setSheet('payment')}
          />
        )
      }
    >
      {notice}
      <DocumentTotalCard
        statusChip={
          <View style={styles.chips}>
            <InvoiceKindChip kind={kind} />
            <InvoiceStatusChip invoice={invoice} />
          </View>
        }
        totalTTC={totalTTC}
        totalHT={totalHT}
        caption={captionLines.filter(Boolean).join('\n')}
      />
      <InvoiceNotices invoice={invoice} actions={actions} onCredit={() => setSheet('creditNote')} />
      <ClientCard client={client} onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })} />
      {isUnpaid && paymentSections}
      <DocumentsSection invoice={invoice} onOpenInvoice={onOpenInvoice} />
      <HistorySection invoice={invoice} />
      {!isUnpaid && paymentSections}
      <InvoiceLinesSection invoice={invoice} />

      <ActionMenuSheet visible={sheet === 'menu'} title={number} actions={menuActions} onClose={closeSheet} />
      <SendInvoiceSheet
        visible={sheet === 'send'}
        invoice={invoice}
        onSend={actions.sendInvoice.mutate}
        onClose={closeSheet}
      />
      {sheet === 'payment' && <PaymentSheet invoice={invoice} onUndo={deletePayment} onClose={closeSheet} />}
      {sheet === 'creditNote' && <CreditNoteSheet invoice={invoice} onIssued={onOpenInvoice} onClose={closeSheet} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
