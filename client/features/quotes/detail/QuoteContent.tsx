import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { LineRow } from '@/features/documents/components/LineRow';
import { TotalsCard } from '@/features/documents/components/TotalsCard';
import { addDays, formatLongDate, getToday } from '@/lib/dates';

interface QuoteContentProps {
  quote: Quote;
}

/** The lines, totals and terms of a quote. The client reads it too, so it shows nothing meant for the owner alone. */
export function QuoteContent({ quote }: QuoteContentProps) {
  const { t } = useTranslation('quoteDetail');
  const validUntil = quote.validUntil ?? addDays(getToday(), quote.validityDays);
  const terms = [
    { label: t('terms.title'), text: quote.title },
    { label: t('terms.siteAddress'), text: quote.siteAddress },
    { label: t('terms.validity'), text: t('terms.validityValue', { date: formatLongDate(validUntil) }) },
    { label: t('terms.workStart'), text: quote.workStart },
    { label: t('terms.workDuration'), text: quote.workDuration },
    { label: t('terms.wasteManagement'), text: quote.wasteManagement },
    { label: t('terms.conditions'), text: quote.conditions },
  ].filter(({ text }) => text);

  return (
    <>
      <SectionTitle>{t('sections.lines')}</SectionTitle>
      <ListGroup>
        {quote.lines.map((line) => (
          <LineRow key={line.id} line={line} showVatRate={quote.vatRegime === 'standard'} />
        ))}
      </ListGroup>
      <TotalsCard
        totals={quote}
        vatRegime={quote.vatRegime}
        discountPercent={quote.discountPercent}
        depositPercent={quote.depositPercent}
      />
      <SectionTitle>{t('sections.terms')}</SectionTitle>
      <Card style={styles.terms}>
        {terms.map(({ label, text }) => (
          <View key={label} accessible>
            <AppText variant="smallStrong">{label}</AppText>
            <AppText variant="small" tone="secondary">
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.md },
});
