import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import { formatMoney } from '@/lib/format';

interface DocumentTotalCardProps {
  statusChip: ReactNode;
  totalTTC: number;
  totalHT: number;
  caption?: string | null;
}

/** The first card of a quote's or an invoice's detail. */
export function DocumentTotalCard({ statusChip, totalTTC, totalHT, caption }: DocumentTotalCardProps) {
  const { t } = useTranslation('documents');

  return (
    <Card style={styles.card}>
      {statusChip}
      <Amount cents={totalTTC} suffix={t('list.amountSuffix')} align="center" />
      <AppText variant="small" tone="secondary" align="center">
        {t('totals.amountHT', { amount: formatMoney(totalHT) })}
        {caption ? `\n${caption}` : null}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
