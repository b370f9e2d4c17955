import { StyleSheet } from 'react-native';

import { Amount } from '@/components/Amount';
import { AppText, type TextTone } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';

interface FigureCardProps {
  label: string;
  cents: number;
  caption?: string;
  tone?: TextTone;
  onPress?: () => void;
}

/** Takes an equal share of the width of its parent row. */
export function FigureCard({ label, cents, caption, tone, onPress }: FigureCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText variant="small" tone="secondary">
        {label}
      </AppText>
      <Amount cents={cents} variant="title" tone={tone} />
      {caption ? (
        <AppText variant="caption" tone="secondary">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingRight: spacing.xs },
});
