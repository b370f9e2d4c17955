import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatMoney, formatPercent, formatQuantity } from '@/lib/format';
import { computeLineTotal, type PricedLine } from '@/lib/totals';
import type { DraftLine } from '@/sync/draft';

interface LineRowProps {
  line: PricedLine & Pick<DraftLine, 'label' | 'unit'> & Partial<Pick<DraftLine, 'reviewReason' | 'libraryItemId'>>;
  showVatRate?: boolean;
  /** Shows the review reason and the library chip, which are for the owner and never for the client. */
  showHints?: boolean;
  /** Truncates the label. By default it is shown in full. */
  maxLabelLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** A read-only line of a quote, an invoice or a dictation, for a `ListGroup`. */
export function LineRow({ line, showVatRate, showHints, maxLabelLineCount, style }: LineRowProps) {
  const { t } = useTranslation('documents');
  const { tones } = useTheme();
  const reviewReason = showHints ? line.reviewReason : null;
  const isPriceMissing = reviewReason === 'missing_price';
  const reviewChip = reviewReason && (
    <Chip tone="warning" icon="alert-circle" label={t(`line.reviewReasons.${reviewReason}`)} />
  );

  function formatCalculation(): string {
    if (line.unit === 'forfait' && Number(line.qty) === 1) {
      return t('line.flatRate');
    }
    const unit = line.unit === 'forfait' ? t('line.flatRateUnit', { count: Number(line.qty) }) : line.unit;
    const quantity = formatQuantity(line.qty, unit);
    return isPriceMissing ? quantity : `${quantity} × ${formatMoney(line.unitPriceHT)}`;
  }

  return (
    <View accessible style={[styles.row, reviewReason && { backgroundColor: tones.warning.fill }, style]}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={maxLabelLineCount} style={styles.label}>
          {line.label}
        </AppText>
        {isPriceMissing ? (
          reviewChip
        ) : (
          <AppText variant="bodyStrong" tabular>
            {formatMoney(computeLineTotal(line))}
          </AppText>
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="small" tone="secondary" style={styles.calculation}>
          {formatCalculation()}
          {showVatRate && ` · ${t('line.vatRate', { rate: formatPercent(line.vatRate) })}`}
        </AppText>
        {showHints && line.libraryItemId ? <Chip tone="accent" label={t('line.fromLibrary')} /> : null}
        {!isPriceMissing && reviewChip}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  calculation: { flexShrink: 1 },
});
