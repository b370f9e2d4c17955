import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useDictationMode } from './DictationPage';
import { TradeExample } from './TradeExample';

const TIPS = [
  { name: 'client', icon: 'user' },
  { name: 'correction', icon: 'rotate-ccw' },
  { name: 'terms', icon: 'percent' },
] as const;

interface DictationGuideProps {
  hasClient: boolean;
}

/** What to say: the trade's example phrase, then the other phrases that are understood. */
export function DictationGuide({ hasClient }: DictationGuideProps) {
  const { t } = useTranslation('dictation');
  const isCompact = useIsCompactHeight();
  const isContinuation = useDictationMode() === 'continuation';
  const tips = TIPS.filter(({ name }) => name !== 'client' || !hasClient);

  return (
    <>
      <View style={styles.heading}>
        <AppText variant={isCompact ? 'title' : 'pageTitle'} role="heading">
          {t(isContinuation ? 'idle.continuationTitle' : 'idle.title')}
        </AppText>
        <AppText tone="secondary">{t(isContinuation ? 'idle.continuationMessage' : 'idle.message')}</AppText>
      </View>
      <TradeExample variant={isCompact ? 'body' : 'bodyLarge'} />
      <SectionTitle>{t('tips.title')}</SectionTitle>
      {tips.map(({ name, icon }) => (
        <View key={name} style={styles.tip}>
          <IconTile icon={icon} size={32} round />
          <AppText variant="small" style={styles.tipText}>
            {t('quotation', { text: t(`tips.${name}`) })}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginVertical: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
