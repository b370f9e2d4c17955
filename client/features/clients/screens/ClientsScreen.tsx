import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FilteredList } from '@/components/FilteredList';
import { TabPage } from '@/components/TabPage';
import { useKindFilter } from '@/hooks/useKindFilter';

import { createClientFilter } from '../clientSearch';
import { ClientRow } from '../components/ClientRow';
import { useClients } from '../queries';

export function ClientsScreen() {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const clients = useClients();
  const filterClients = useMemo(() => createClientFilter(clients.data ?? []), [clients.data]);
  const { list, filters } = useKindFilter(clients, filterClients(search), [
    { value: undefined, label: t('filters.all') },
    { value: 'person', label: t('filters.person') },
    { value: 'business', label: t('filters.business') },
  ]);
  const hasNoClients = clients.data?.length === 0;
  const addAction = { icon: 'user-plus', label: t('add'), onPress: () => navigation.navigate('ClientForm') } as const;

  return (
    <TabPage
      title={t('title')}
      scrollable={false}
      search={{ value: search, onChangeText: setSearch, placeholder: t('search') }}
      floatingButton={
        hasNoClients ? undefined : { ...addAction, label: t('common:actions.add'), accessibilityLabel: addAction.label }
      }
    >
      <FilteredList
        hasFloatingButton
        list={list}
        renderRow={(client) => <ClientRow client={client} />}
        filters={filters}
        search={search}
        emptyState={
          <EmptyState icon="users" title={t('empty.title')} message={t('empty.message')} action={addAction} />
        }
      />
    </TabPage>
  );
}
