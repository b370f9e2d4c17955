import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { Tone } from '@/constants/theme';

import { getDisplayStatus, type DisplayStatus, type QuoteStatusFields } from '../displayStatus';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'warning',
  sent: 'accent',
  viewed: 'accent',
  signed: 'success',
  invoiced: 'success',
  refused: 'danger',
  withdrawn: 'danger',
  expired: 'neutral',
  superseded: 'neutral',
};

interface QuoteStatusChipProps {
  quote: QuoteStatusFields;
}

export function QuoteStatusChip({ quote }: QuoteStatusChipProps) {
  const { t } = useTranslation('quotes');
  const status = getDisplayStatus(quote);

  return <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
