import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import { LineRow } from '@/features/documents/components/LineRow';
import { MAX_LINE_COUNT, type DraftLine } from '@/sync/draft';

import type { QuoteView } from '../queries';
import { SortableLines, type SortableLinesProps } from './SortableLines';

interface LinesSectionProps extends Pick<SortableLinesProps, 'scrollViewRef' | 'onScrollEnabledChange'> {
  quote: QuoteView;
  /** Called without a line to add one. */
  onOpenLine: (line?: DraftLine) => void;
}

export function LinesSection({ quote, onOpenLine, ...scrollProps }: LinesSectionProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const runEntitledAction = useEntitledAction();
  const { lines } = quote.draft;
  const reviewCount = lines.filter((line) => line.reviewReason).length;
  const showVatRate = quote.vatRegime === 'standard';
  const isEmpty = lines.length === 0;
  const isFull = lines.length >= MAX_LINE_COUNT;

  return (
    <>
      <SectionTitle>
        {reviewCount > 0 ? t('lines.titleWithReview', { count: reviewCount }) : t('lines.title')}
      </SectionTitle>
      {quote.isEditable ? (
        <ListGroup>
          {!isEmpty && (
            <SortableLines
              quoteId={quote.id}
              lines={lines}
              showVatRate={showVatRate}
              onOpenLine={onOpenLine}
              {...scrollProps}
            />
          )}
          {(isEmpty || isFull) && (
            <AppText variant="small" tone="secondary" align="center" style={styles.message}>
              {isEmpty ? t('lines.empty') : t('errors.tooManyLines', { maximum: MAX_LINE_COUNT })}
            </AppText>
          )}
          {!isFull && (
            <View style={styles.actions}>
              <Button
                variant="text"
                size="small"
                icon="plus"
                label={t('common:actions.add')}
                accessibilityLabel={t('lines.add')}
                onPress={() => onOpenLine()}
                style={styles.action}
              />
              <Button
                variant="text"
                size="small"
                icon="mic"
                label={t(isEmpty ? 'lines.dictate' : 'lines.dictateMore')}
                onPress={() => runEntitledAction(() => navigation.navigate('Dictation', { quoteId: quote.id }))}
                style={styles.action}
              />
            </View>
          )}
        </ListGroup>
      ) : (
        <ListGroup>
          {lines.map((line) => (
            <LineRow key={line.id} line={line} showHints showVatRate={showVatRate} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
