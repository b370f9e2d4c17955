import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Chip } from '@/components/Chip';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { joinTextLines } from '@/lib/text';

import { createClientFilter } from '../clientSearch';
import { useClients } from '../queries';

/** A sheet's content is not virtualized. */
const MAX_VISIBLE_COUNT = 25;

interface ClientPickerOptionsProps {
  search: string;
  selectedClient: Client | null;
  onSelect: (client: Client) => void;
  onCreate: () => void;
}

export function ClientPickerOptions({ search, selectedClient, onSelect, onCreate }: ClientPickerOptionsProps) {
  const { t } = useTranslation('clientForm');
  const navigation = useNavigation();
  const clients = useClients();
  const filterClients = useMemo(() => createClientFilter(clients.data ?? []), [clients.data]);
  const matches = filterClients(search);

  function getHint(): string | null {
    if (matches.length > MAX_VISIBLE_COUNT) {
      return t('picker.hiddenCount', { count: matches.length - MAX_VISIBLE_COUNT });
    }
    return clients.data && matches.length === 0 ? t(search ? 'picker.noMatch' : 'picker.empty') : null;
  }
  const hint = getHint();

  return (
    <>
      <ListGroup>
        <ListItem
          icon="user-plus"
          title={search ? t('picker.createNamed', { name: search }) : t('picker.create')}
          onPress={onCreate}
        />
        {selectedClient && !search && (
          <ListItem
            icon="edit-2"
            title={t('picker.edit')}
            subtitle={selectedClient.name}
            onPress={() => navigation.navigate('ClientForm', { clientId: selectedClient.id })}
          />
        )}
      </ListGroup>
      <DataPlaceholder result={clients} />
      {matches.length > 0 && (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_COUNT).map((client) => (
            <ListItem
              key={client.id}
              title={client.name}
              subtitle={joinTextLines(client.address)}
              leading={<Avatar name={client.name} />}
              trailing={
                client.id === selectedClient?.id && <Chip tone="accent" icon="check" label={t('picker.selected')} />
              }
              chevron={false}
              onPress={() => onSelect(client)}
            />
          ))}
        </ListGroup>
      )}
      {hint ? (
        <AppText variant="small" tone="secondary" align="center">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}
