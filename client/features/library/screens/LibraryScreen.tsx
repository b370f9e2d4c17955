import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '@/api/types';
import { FilteredList } from '@/components/FilteredList';
import { TabPage } from '@/components/TabPage';
import { useKindFilter } from '@/hooks/useKindFilter';
import { createSearchFilter } from '@/lib/text';
import { useCompany } from '@/session';

import { LibraryIntroCard } from '../components/LibraryIntroCard';
import { LibraryItemRow } from '../components/LibraryItemRow';
import { LibraryItemSheet } from '../components/LibraryItemSheet';
import { UsualItemList } from '../components/UsualItemList';
import { useLibraryItems } from '../queries';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'common']);
  const { vatExempt } = useCompany();
  const [search, setSearch] = useState('');
  const [editedItem, setEditedItem] = useState<Partial<LibraryItem> | null>(null);
  const items = useLibraryItems();
  const filterItems = useMemo(() => createSearchFilter(items.data ?? [], ({ label }) => label), [items.data]);
  const { list, filters } = useKindFilter(items, filterItems(search), [
    { value: undefined, label: t('filters.all') },
    { value: 'labour', label: t('filters.labour') },
    { value: 'supply', label: t('filters.supply') },
  ]);

  // A slow save can end after the user has opened another item, whose sheet must stay open.
  const closeSheet = () => setEditedItem((currentItem) => (currentItem === editedItem ? null : currentItem));

  return (
    <TabPage
      title={t('title')}
      scrollable={false}
      search={{ value: search, onChangeText: setSearch, placeholder: t('search') }}
      floatingButton={{
        icon: 'plus',
        label: t('common:actions.add'),
        accessibilityLabel: t('add'),
        onPress: () => setEditedItem({ kind: filters.value }),
      }}
    >
      <FilteredList
        hasFloatingButton
        list={list}
        renderRow={(item) => <LibraryItemRow item={item} showVatRate={!vatExempt} onPress={setEditedItem} />}
        filters={filters}
        search={search}
        emptyState={<LibraryIntroCard />}
        footer={items.data && <UsualItemList libraryItems={items.data} kind={filters.value} onSelect={setEditedItem} />}
      />
      {editedItem && <LibraryItemSheet item={editedItem} libraryItems={items.data ?? []} onClose={closeSheet} />}
    </TabPage>
  );
}
