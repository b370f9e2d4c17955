import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/api/types';
import { Chip } from '@/components/Chip';

interface InvoiceKindChipProps {
  kind: Invoice['kind'];
}

/** Renders nothing for a final invoice, which is the usual kind. */
export function InvoiceKindChip({ kind }: InvoiceKindChipProps) {
  const { t } = useTranslation('invoices');

  return kind === 'final' ? null : <Chip label={t(`shortKinds.${kind}`)} />;
}
