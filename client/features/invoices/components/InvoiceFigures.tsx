import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DataResult } from '@/api/dataResult';
import type { InvoiceSummary } from '@/api/types';
import { FigureCard } from '@/components/FigureCard';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';

const CARD_HEIGHT = 98;

interface InvoiceFiguresProps {
  summary: DataResult<InvoiceSummary>;
}

/** Renders nothing until the account has an invoice. */
export function InvoiceFigures({ summary }: InvoiceFiguresProps) {
  const { t } = useTranslation('invoices');

  if (!summary.data?.totalCount) {
    return summary.status === 'loading' ? <Skeleton height={CARD_HEIGHT} /> : null;
  }
  const { unpaidTTC, unpaidCount, overdueTTC, statusCounts } = summary.data;
  return (
    <View style={styles.row}>
      <FigureCard
        label={t('figures.unpaid')}
        cents={unpaidTTC}
        caption={t('figures.caption', { count: unpaidCount })}
      />
      <FigureCard
        label={t('figures.overdue')}
        cents={overdueTTC}
        tone={overdueTTC > 0 ? 'danger' : 'default'}
        caption={t('figures.caption', { count: statusCounts.overdue })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
