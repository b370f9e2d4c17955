import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { LineRow } from '@/features/documents/components/LineRow';
import { formatMoney, formatPercent } from '@/lib/format';
import { computeTotals } from '@/lib/totals';

import type { PartialResult } from '../recording/dictationStream';
import { AutoScrollView } from './AutoScrollView';
import { TradeExample } from './TradeExample';

/** The lines, running total and terms recognized so far. The example stays in view until the first line. */
export function LiveQuote({
  lines = [],
  clientName,
  discountPercent,
  depositPercent,
  validityDays,
}: Partial<PartialResult>) {
  const { t } = useTranslation('dictation', { keyPrefix: 'live' });
  const { totalHT } = computeTotals({
    lines,
    vatRegime: 'standard',
    discountPercent: discountPercent ?? '0',
    depositPercent: '0',
  });

  return (
    <>
      {lines.length > 0 && (
        <View accessible style={styles.summary}>
          <SectionTitle>{t('summary', { count: lines.length })}</SectionTitle>
          <AppText variant="title" tone="accent" tabular>
            {t('total', { amount: formatMoney(totalHT) })}
          </AppText>
        </View>
      )}
      <AutoScrollView contentContainerStyle={styles.content}>
        {lines.length === 0 ? (
          <TradeExample variant="body" />
        ) : (
          <ListGroup>
            {lines.map((line, index) => (
              <Animated.View key={index} entering={FadeIn}>
                <LineRow line={line} showHints maxLabelLineCount={2} />
              </Animated.View>
            ))}
          </ListGroup>
        )}
        <View style={styles.terms}>
          {clientName ? <Chip tone="accent" icon="user" label={clientName} /> : null}
          {discountPercent ? <Chip label={t('discount', { percent: formatPercent(discountPercent) })} /> : null}
          {depositPercent ? <Chip label={t('deposit', { percent: formatPercent(depositPercent) })} /> : null}
          {validityDays ? <Chip label={t('validity', { count: validityDays })} /> : null}
        </View>
      </AutoScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
