import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Quote } from '@/api/types';
import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { spacing } from '@/constants/theme';
import { QuoteContent } from '@/features/quotes/detail/QuoteContent';
import { getPdfPreviewParams } from '@/features/quotes/pdfPreviewParams';
import { useCompany } from '@/session';

interface QuoteOverviewProps {
  quote: Quote;
}

/** The quote as the client reads it. Memoized, so that the start of a stroke does not render up to 200 lines again. */
export const QuoteOverview = memo(function QuoteOverview({ quote }: QuoteOverviewProps) {
  const { t } = useTranslation(['signature', 'documents']);
  const navigation = useNavigation();
  const company = useCompany();
  const name = quote.client?.name ?? '';

  return (
    <>
      <GradientCard style={styles.summary}>
        <AppText variant="bodyStrong" tone="onPrimary">
          {company.name}
        </AppText>
        <Amount cents={quote.totalTTC} suffix={t('documents:list.amountSuffix')} tone="onPrimary" />
        <AppText variant="small" tone="onPrimary">
          {quote.number ? t('heading', { number: quote.number, name }) : t('draftHeading', { name })}
        </AppText>
      </GradientCard>
      <QuoteContent quote={quote} />
      <ListGroup>
        <ListItem
          icon="file-text"
          title={t('fullDocument')}
          subtitle={t('fullDocumentDetail')}
          onPress={() => navigation.navigate('PdfPreview', getPdfPreviewParams(quote))}
        />
      </ListGroup>
    </>
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
