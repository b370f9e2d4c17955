import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Invoice, Schemas } from '@/api/types';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { formatMoney } from '@/lib/format';

import { getInvoicePdf } from '../invoicePdf';

interface DocumentsSectionProps {
  invoice: Invoice;
  onOpenInvoice: (invoiceId: string) => void;
}

export function DocumentsSection({ invoice, onOpenInvoice }: DocumentsSectionProps) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { kind, pageCount, quoteId, quoteNumber, depositInvoice, creditedInvoice, creditNotes } = invoice;

  function renderReference({ id, number, totalTTC }: Schemas['InvoiceReference'], title: string) {
    return (
      <ListItem
        key={id}
        icon={totalTTC < 0 ? 'file-minus' : 'credit-card'}
        title={title}
        subtitle={`${number} · ${formatMoney(totalTTC)}`}
        onPress={() => onOpenInvoice(id)}
      />
    );
  }

  return (
    <>
      <SectionTitle>{t('sections.documents')}</SectionTitle>
      <ListGroup>
        <ListItem
          icon="file-text"
          title={t(`kinds.${kind}`)}
          subtitle={t('documents.pageCount', { count: pageCount })}
          onPress={() => navigation.navigate('PdfPreview', getInvoicePdf(invoice))}
        />
        {creditNotes.map((creditNote) => renderReference(creditNote, t('kinds.credit_note')))}
        {creditedInvoice && renderReference(creditedInvoice, t('documents.creditedInvoice'))}
        {depositInvoice && renderReference(depositInvoice, t('kinds.deposit'))}
        <ListItem
          icon="edit-3"
          title={t('documents.quote')}
          subtitle={quoteNumber}
          onPress={() => navigation.navigate('QuoteDetail', { quoteId })}
        />
      </ListGroup>
    </>
  );
}
