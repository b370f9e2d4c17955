import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SyncStateChip } from '@/components/SyncStateChip';
import { spacing } from '@/constants/theme';
import type { SyncState } from '@/sync/syncState';

interface RecordRowProps {
  title: string;
  subtitle: string | null;
  leading: ReactNode;
  trailing: ReactNode;
  syncState: SyncState;
  onPress: () => void;
}

/** The card of a record that can be edited offline, in a list. */
export function RecordRow({ title, subtitle, leading, trailing, syncState, onPress }: RecordRowProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.content}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" tone="secondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      <SyncStateChip syncState={syncState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
