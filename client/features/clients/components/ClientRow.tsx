import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { RecordRow } from '@/components/RecordRow';
import { formatPhoneNumber } from '@/lib/phone';
import { joinTextLines } from '@/lib/text';
import { useSyncState } from '@/sync/hooks';

interface ClientRowProps {
  client: Client;
}

export const ClientRow = memo(function ClientRow({ client }: ClientRowProps) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const syncState = useSyncState(client.id);

  return (
    <RecordRow
      title={client.name}
      subtitle={joinTextLines(client.address) || formatPhoneNumber(client.phone ?? '') || client.email}
      leading={<Avatar name={client.name} />}
      trailing={client.kind === 'business' && <Chip label={t('businessBadge')} />}
      syncState={syncState}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    />
  );
});
