import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteStatus } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { FilteredList } from '@/components/FilteredList';
import { TabPage } from '@/components/TabPage';
import { TrialBanner } from '@/features/billing/components/TrialBanner';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import { usePendingDictations } from '@/features/dictation/queries';
import { SetupChecklist } from '@/features/settings/components/SetupChecklist';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { PendingDictationList } from '../components/PendingDictationList';
import { QuoteListRow } from '../components/QuoteListRow';
import { QuoteSummaryCard } from '../components/QuoteSummaryCard';
import { useQuoteList, useQuoteSummary } from '../queries';

const FILTER_STATUSES = ['draft', 'sent', 'viewed', 'signed', 'invoiced', 'refused', 'expired'] as const;

export function QuotesScreen() {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const runEntitledAction = useEntitledAction();
  const [status, setStatus] = useState<QuoteStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const list = useQuoteList({ status, search });
  const summary = useQuoteSummary();
  const pendingDictations = usePendingDictations();

  const isAccountEmpty = list.data?.length === 0 && pendingDictations.length === 0 && !status && !search.trim();
  const dictateAction = {
    icon: 'mic',
    label: t('dictateLabel'),
    onPress: () => runEntitledAction(() => navigation.navigate('Dictation')),
  } as const;
  // The summary counts every record, whatever the search.
  const counts = search.trim() ? undefined : summary.data;
  const filterOptions = [
    { value: undefined, label: t('filters.all'), count: counts?.totalCount },
    ...FILTER_STATUSES.map((value) => ({
      value,
      label: t(`filters.${value}`),
      count: counts?.statusCounts[value],
    })),
  ];

  return (
    <TabPage
      title={t('title')}
      scrollable={false}
      search={{ value: searchText, onChangeText: setSearchText, placeholder: t('search') }}
      floatingButton={
        isAccountEmpty ? undefined : { ...dictateAction, label: t('dictate'), accessibilityLabel: dictateAction.label }
      }
    >
      <FilteredList
        hasFloatingButton
        list={list}
        renderRow={(quote) => <QuoteListRow quote={quote} />}
        filters={{ options: filterOptions, value: status, onChange: setStatus }}
        search={search}
        onRefresh={summary.refetch}
        header={
          <>
            <TrialBanner />
            <QuoteSummaryCard summary={summary} />
            {list.status !== 'error' && <SetupChecklist />}
            <PendingDictationList dictations={pendingDictations} />
          </>
        }
        emptyState={
          isAccountEmpty ? (
            <EmptyState icon="mic" title={t('empty.title')} message={t('empty.message')} action={dictateAction} />
          ) : null
        }
      />
    </TabPage>
  );
}
