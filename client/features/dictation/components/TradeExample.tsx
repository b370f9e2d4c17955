import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import { useCompanyTrade } from '@/session';

interface TradeExampleProps {
  variant: 'body' | 'bodyLarge';
}

export function TradeExample({ variant }: TradeExampleProps) {
  const { t } = useTranslation('dictation');
  const trade = useCompanyTrade();

  if (!trade) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="smallStrong" tone="accent">
        {t('idle.example')}
      </AppText>
      <AppText variant={variant}>{t('quotation', { text: trade.examplePhrase })}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
