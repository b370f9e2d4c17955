import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ValueRow } from '@/components/ValueRow';
import { spacing } from '@/constants/theme';
import { formatMoney, formatPercent } from '@/lib/format';
import type { PricedDocument, Totals } from '@/lib/totals';

interface TotalsCardProps {
  totals: Omit<Totals, 'depositTTC'> & Partial<Pick<Totals, 'depositTTC'>>;
  vatRegime: PricedDocument['vatRegime'];
  discountPercent: string;
  /** With `totals.depositTTC`, adds the deposit and the balance. */
  depositPercent?: string;
  /** Set when the screen's footer shows the total, which the card then repeats only to split it into a deposit. */
  isTotalInFooter?: boolean;
  /** More `ValueRow`s, under the total. */
  children?: ReactNode;
}

export function TotalsCard(props: TotalsCardProps) {
  const { totals, vatRegime, discountPercent, depositPercent, isTotalInFooter, children } = props;
  const { t } = useTranslation('documents');
  const { vatBreakdown, discountHT, totalHT, totalVAT, totalTTC, depositTTC = 0 } = totals;
  const chargedSubtotals = vatRegime === 'standard' ? vatBreakdown : [];
  const hasDeposit = depositPercent !== undefined && depositTTC > 0;

  return (
    <Card style={styles.card}>
      <View>
        {discountHT !== 0 && (
          <>
            <ValueRow label={t('totals.subtotalHT')} value={formatMoney(totalHT + discountHT)} />
            <ValueRow
              label={t('totals.discount', { percent: formatPercent(discountPercent) })}
              value={formatMoney(-discountHT)}
              valueTone="success"
            />
          </>
        )}
        <ValueRow label={t('totals.totalHT')} value={formatMoney(totalHT)} />
        {chargedSubtotals.map(({ rate, base, vat }) => (
          <ValueRow
            key={rate}
            label={t('totals.vat', { rate: formatPercent(rate), base: formatMoney(base) })}
            value={formatMoney(vat)}
          />
        ))}
        {chargedSubtotals.length > 1 && <ValueRow label={t('totals.totalVAT')} value={formatMoney(totalVAT)} />}
        {vatRegime !== 'standard' && (
          <AppText variant="small" tone="secondary">
            {t(`totals.${vatRegime}`)}
          </AppText>
        )}
      </View>
      {(!isTotalInFooter || hasDeposit) && (
        <>
          <Divider />
          <View>
            <ValueRow emphasized label={t('totals.totalTTC')} value={formatMoney(totalTTC)} />
            {hasDeposit && (
              <>
                <ValueRow
                  label={t('totals.deposit', { percent: formatPercent(depositPercent) })}
                  value={formatMoney(depositTTC)}
                />
                <ValueRow label={t('totals.balance')} value={formatMoney(totalTTC - depositTTC)} />
              </>
            )}
            {children}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
