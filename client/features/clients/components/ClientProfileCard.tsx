import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Client } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { spacing } from '@/constants/theme';
import { useSyncState } from '@/sync/hooks';

import { ContactShortcuts } from './ContactShortcuts';

interface ClientProfileCardProps {
  client: Client;
}

export function ClientProfileCard({ client }: ClientProfileCardProps) {
  const { t } = useTranslation('clientForm');
  const syncState = useSyncState(client.id);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={client.name} size={64} />
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {client.name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t(`kinds.${client.kind}`)}
          </AppText>
        </View>
      </View>
      {syncState.status === 'waiting' && <PendingConnectionChip />}
      <ContactShortcuts client={client} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
