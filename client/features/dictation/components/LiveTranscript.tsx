import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { AutoScrollView } from './AutoScrollView';

const RECENT_WORD_COUNT = 5;

interface LiveTranscriptProps {
  transcript: string;
  showCaret: boolean;
}

/** Its height is fixed, so that the lines below it stay still while words arrive. */
export function LiveTranscript({ transcript, showCaret }: LiveTranscriptProps) {
  const { t } = useTranslation('dictation');
  const { colors } = useTheme();
  const visibleLineCount = useIsCompactHeight() ? 2 : 3;
  const recentText = transcript.split(' ').slice(-RECENT_WORD_COUNT).join(' ');

  return (
    <AutoScrollView style={[styles.container, { height: visibleLineCount * typography.bodyLarge.lineHeight }]}>
      <AppText variant="bodyLarge" tone="secondary">
        {transcript ? transcript.slice(0, -recentText.length) : t('recording.listening')}
        <AppText variant="bodyLarge">{recentText}</AppText>
        {showCaret && <View style={[styles.caret, { backgroundColor: colors.accent }]} />}
      </AppText>
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0 },
  caret: { width: 3, height: 20, borderRadius: 2, transform: [{ translateX: spacing.xs }, { translateY: 3 }] },
});
