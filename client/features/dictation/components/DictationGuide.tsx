import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { useCompanyTrade } from '@/session';

import { useIsCompactHeight } from '../useIsCompactHeight';
import { useDictationMode } from './DictationPage';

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
  const trade = useCompanyTrade();
  const isCompact = useIsCompactHeight();
  const isContinuation = useDictationMode() === 'continuation';
  const tips = TIPS.filter(({ name }) => name !== 'client' || !hasClient);

  return (
    <>
      <AppText variant={isCompact ? 'title' : 'pageTitle'} role="heading">
        {t(isContinuation ? 'idle.continuationTitle' : 'idle.title')}
      </AppText>
      <AppText tone="secondary">{t(isContinuation ? 'idle.continuationMessage' : 'idle.message')}</AppText>
      {trade && (
        <Card style={styles.example}>
          <AppText variant="smallStrong" tone="accent">
            {t('idle.example')}
          </AppText>
          <AppText variant={isCompact ? 'body' : 'bodyLarge'}>{t('quotation', { text: trade.examplePhrase })}</AppText>
        </Card>
      )}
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
  example: { gap: spacing.xs, marginTop: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});
