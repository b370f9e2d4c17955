import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceStatus } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { FilteredList } from '@/components/FilteredList';
import { TabPage } from '@/components/TabPage';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { InvoiceFigures } from '../components/InvoiceFigures';
import { InvoiceListRow } from '../components/InvoiceListRow';
import { useInvoiceList, useInvoiceSummary } from '../queries';

const FILTER_STATUSES = [undefined, 'draft', 'overdue', 'sent', 'paid', 'cancelled'] as const;

export function InvoicesScreen() {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const [status, setStatus] = useState<InvoiceStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const list = useInvoiceList({ status, search });
  const summary = useInvoiceSummary();

  // The summary counts every record, whatever the search.
  const counts = search.trim() ? undefined : summary.data;
  const filterOptions = FILTER_STATUSES.map((value) => ({
    value,
    label: t(`filters.${value ?? 'all'}`),
    count: value ? counts?.statusCounts[value] : counts?.totalCount,
  }));

  return (
    <TabPage
      title={t('title')}
      scrollable={false}
      search={{ value: searchText, onChangeText: setSearchText, placeholder: t('search') }}
    >
      <FilteredList
        list={list}
        renderRow={(invoice) => <InvoiceListRow invoice={invoice} />}
        filters={{ options: filterOptions, value: status, onChange: setStatus }}
        search={search}
        onRefresh={summary.refetch}
        header={<InvoiceFigures summary={summary} />}
        emptyState={
          <EmptyState
            icon="credit-card"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Quotes' }) }}
          />
        }
      />
    </TabPage>
  );
}
