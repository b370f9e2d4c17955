import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatMoney } from '@/lib/format';

interface DocumentRowProps {
  title: string;
  description?: string;
  /** The number and the date. */
  caption: string;
  cents: number;
  statusChip: ReactNode;
  /** A chip beside the caption. It wraps under the caption when the row is too narrow. */
  notice?: ReactNode;
  highlighted?: boolean;
  onPress: () => void;
}

/** The card of a quote or an invoice in a list. */
export function DocumentRow(props: DocumentRowProps) {
  const { title, description, caption, cents, statusChip, notice, highlighted, onPress } = props;
  const { colors } = useTheme();

  return (
    <Card onPress={onPress} style={[styles.card, highlighted && { borderColor: colors.accent }]}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyStrong" tone="accent" tabular>
          {formatMoney(cents)}
        </AppText>
      </View>
      {description ? (
        <AppText variant="small" numberOfLines={1}>
          {description}
        </AppText>
      ) : null}
      <View style={styles.footer}>
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary" style={styles.caption}>
            {caption}
          </AppText>
          {notice}
        </View>
        {statusChip}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: spacing.xs },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  caption: { flexShrink: 1, paddingVertical: spacing.xs },
});
