import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { StackPage } from '@/components/StackPage';
import { spacing } from '@/constants/theme';
import { usePendingDictations } from '@/features/dictation/queries';
import { TotalsCard } from '@/features/documents/components/TotalsCard';
import type { DraftLine } from '@/sync/draft';

import { PendingDictationList } from '../components/PendingDictationList';
import { QuoteSyncBanner } from '../components/QuoteSyncBanner';
import type { QuoteView } from '../queries';
import { DraftActions } from '../sending/DraftActions';
import type { IssueMethod } from '../sending/useIssueRequirements';
import { DraftClientCard } from './DraftClientCard';
import { DraftOptions } from './DraftOptions';
import { EditorSheet, type SheetRequest } from './EditorSheet';
import { LinesSection } from './LinesSection';

interface DraftEditorProps {
  quote: QuoteView;
}

export function DraftEditor({ quote }: DraftEditorProps) {
  const { t } = useTranslation(['editor', 'documents', 'common']);
  const navigation = useNavigation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const [issueMethod, setIssueMethod] = useState<IssueMethod | null>(null);
  const pendingDictations = usePendingDictations().filter(({ quoteId }) => quoteId === quote.id);
  const openLineSheet = useCallback((line?: DraftLine) => setSheet({ type: 'line', line }), []);

  const shouldOpenDetail = useIsFocused() && quote.status !== 'draft' && !sheet && !issueMethod;
  useEffect(() => {
    if (shouldOpenDetail) {
      navigation.dispatch(StackActions.replace('QuoteDetail', { quoteId: quote.id }));
    }
  }, [shouldOpenDetail, navigation, quote.id]);

  return (
    <StackPage
      title={t('title')}
      scrollable={false}
      rightAction={
        quote.isEditable && (
          <IconButton
            icon="more-horizontal"
            label={t('common:actions.more')}
            onPress={() => setSheet({ type: 'menu' })}
          />
        )
      }
      footer={
        <>
          <View accessible style={styles.total}>
            <AppText variant="bodyStrong">{t('documents:totals.totalTTC')}</AppText>
            <Amount cents={quote.totals.totalTTC} variant="pageTitle" />
          </View>
          <DraftActions quote={quote} issueMethod={issueMethod} onIssueMethodChange={setIssueMethod} />
        </>
      }
    >
      <Animated.ScrollView ref={scrollViewRef} scrollEnabled={isScrollEnabled} contentContainerStyle={styles.content}>
        <QuoteSyncBanner quote={quote} />
        <DraftClientCard quote={quote} onPress={quote.isEditable ? () => setSheet({ type: 'client' }) : undefined} />
        <LinesSection
          quote={quote}
          scrollViewRef={scrollViewRef}
          onScrollEnabledChange={setIsScrollEnabled}
          onOpenLine={openLineSheet}
        />
        <PendingDictationList dictations={pendingDictations} />
        {quote.draft.lines.length > 0 && (
          <TotalsCard
            isTotalInFooter
            totals={quote.totals}
            vatRegime={quote.vatRegime}
            discountPercent={quote.draft.discountPercent}
            depositPercent={quote.draft.depositPercent}
          />
        )}
        <DraftOptions quote={quote} onOpen={(type) => setSheet({ type })} />
      </Animated.ScrollView>
      {sheet && <EditorSheet request={sheet} quote={quote} onClose={() => setSheet(null)} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  total: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
});
