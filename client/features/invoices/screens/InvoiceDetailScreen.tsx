import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { StackPage } from '@/components/StackPage';
import type { RootScreenProps } from '@/navigation/routes';

import { InvoiceDetail } from '../detail/InvoiceDetail';
import { useInvoice } from '../queries';

export function InvoiceDetailScreen({ route, navigation }: RootScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation(['invoices', 'common']);
  const result = useInvoice(route.params.invoiceId);

  if (result.status !== 'ready') {
    return (
      <StackPage title={t('kinds.final')}>
        <DataPlaceholder result={result} />
      </StackPage>
    );
  }
  return (
    <InvoiceDetail
      key={result.data.id}
      invoice={result.data}
      onOpenInvoice={(invoiceId) => navigation.push('InvoiceDetail', { invoiceId })}
      notice={
        result.error && (
          <Banner
            tone="warning"
            message={t('notices.refreshFailed')}
            action={{ label: t('common:actions.retry'), icon: 'refresh-cw', onPress: result.refetch }}
          />
        )
      }
    />
  );
}
