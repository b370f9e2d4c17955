import { useTranslation } from 'react-i18next';

import type { DataResult } from '@/api/dataResult';
import type { QuoteSummary } from '@/api/types';
import { Skeleton } from '@/components/Skeleton';
import { SummaryCard } from '@/components/SummaryCard';
import { formatMonth, getToday } from '@/lib/dates';

const CARD_HEIGHT = 137;

interface QuoteSummaryCardProps {
  summary: DataResult<QuoteSummary>;
}

/** Renders nothing until the account has issued a quote. */
export function QuoteSummaryCard({ summary }: QuoteSummaryCardProps) {
  const { t } = useTranslation(['quotes', 'documents']);

  if (summary.status === 'loading') {
    return <Skeleton height={CARD_HEIGHT} />;
  }
  if (!summary.data || summary.data.totalCount === summary.data.statusCounts.draft) {
    return null;
  }
  return (
    <SummaryCard
      label={t('summary.awaitingSignature')}
      cents={summary.data.awaitingSignatureTTC}
      suffix={t('documents:list.amountSuffix')}
      detail={{
        label: t('summary.signedInMonth', { month: formatMonth(getToday()) }),
        cents: summary.data.signedThisMonthTTC,
      }}
    />
  );
}
