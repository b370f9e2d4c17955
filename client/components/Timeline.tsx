import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TimelineEvent {
  icon: IconName;
  title: string;
  time?: string;
  description?: string | null;
  tone?: Tone;
  /** Rendered under the description, for example a retry button. */
  action?: ReactNode;
}

interface TimelineProps {
  events: readonly TimelineEvent[];
}

export function Timeline({ events }: TimelineProps) {
  return (
    <Card>
      {events.map((event, index) => (
        <TimelineRow key={index} {...event} isLast={index === events.length - 1} />
      ))}
    </Card>
  );
}

function TimelineRow({ icon, title, time, description, tone, action, isLast }: TimelineEvent & { isLast: boolean }) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        <IconTile icon={icon} tone={tone} size={28} round />
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={[styles.body, { paddingBottom: isLast ? 0 : spacing.lg }]}>
        <View accessible style={styles.titleRow}>
          <AppText variant="smallStrong">{title}</AppText>
          {time ? (
            <AppText variant="caption" tone="secondary">
              {time}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="small" tone="secondary">
            {description}
          </AppText>
        ) : null}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  body: { flex: 1, gap: 2, paddingTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
