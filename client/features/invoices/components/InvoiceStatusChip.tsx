import { useTranslation } from 'react-i18next';

import type { Invoice, InvoiceStatus } from '@/api/types';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/constants/theme';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'warning',
  sent: 'accent',
  overdue: 'danger',
  paid: 'success',
  cancelled: 'neutral',
};

interface InvoiceStatusChipProps {
  invoice: Pick<Invoice, 'kind' | 'status'>;
}

export function InvoiceStatusChip({ invoice: { kind, status } }: InvoiceStatusChipProps) {
  const { t } = useTranslation('invoices');
  // "Avoir" is masculine, unlike "facture".
  const labelKey = kind === 'credit_note' && status === 'sent' ? 'creditNoteSent' : status;

  return <Chip label={t(`statuses.${labelKey}`)} tone={STATUS_TONES[status]} />;
}
