import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/api/types';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { ValueRow } from '@/components/ValueRow';
import { LineRow } from '@/features/documents/components/LineRow';
import { TotalsCard } from '@/features/documents/components/TotalsCard';
import { formatMoney } from '@/lib/format';

interface InvoiceLinesSectionProps {
  invoice: Invoice;
}

export function InvoiceLinesSection({ invoice }: InvoiceLinesSectionProps) {
  const { t } = useTranslation('invoices');
  const { lines, lineTotals, vatRegime, discountPercent, depositInvoice, deductedDepositTTC, creditNotes } = invoice;
  const netTTC = invoice.totalTTC - invoice.creditedTTC;

  return (
    <>
      <SectionTitle>{invoice.title || t('sections.lines')}</SectionTitle>
      <ListGroup>
        {lines.map((line, index) => (
          <LineRow key={index} line={line} showVatRate={vatRegime === 'standard'} />
        ))}
      </ListGroup>
      <TotalsCard totals={lineTotals} vatRegime={vatRegime} discountPercent={discountPercent}>
        {depositInvoice && deductedDepositTTC > 0 && (
          <ValueRow
            label={t('totals.deposit', { number: depositInvoice.number })}
            value={formatMoney(-deductedDepositTTC)}
          />
        )}
        {creditNotes.map(({ id, number, totalTTC }) => (
          <ValueRow key={id} label={t('totals.creditNote', { number })} value={formatMoney(totalTTC)} />
        ))}
        {netTTC !== lineTotals.totalTTC && <ValueRow emphasized label={t('totals.net')} value={formatMoney(netTTC)} />}
      </TotalsCard>
    </>
  );
}
