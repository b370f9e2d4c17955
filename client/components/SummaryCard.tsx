import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatMoney } from '@/lib/format';

interface SummaryCardProps {
  label: string;
  cents: number;
  suffix?: string;
  detail?: { label: string; cents: number };
}

export function SummaryCard({ label, cents, suffix, detail }: SummaryCardProps) {
  const { colors } = useTheme();

  return (
    <GradientCard>
      <View accessible>
        <AppText variant="small" tone="onPrimary">
          {label}
        </AppText>
        <Amount cents={cents} suffix={suffix} tone="onPrimary" />
      </View>
      {detail && (
        <View accessible style={[styles.detail, { borderColor: colors.dividerOnPrimary }]}>
          <AppText variant="small" tone="onPrimary" style={styles.detailLabel}>
            {detail.label}
          </AppText>
          <AppText variant="smallStrong" tone="onPrimary" tabular>
            {formatMoney(detail.cents)}
          </AppText>
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
  detailLabel: { flex: 1 },
});
