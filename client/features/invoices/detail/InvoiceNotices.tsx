import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/api/types';
import { Banner } from '@/components/Banner';
import { ClientContactSheet } from '@/features/clients/components/ClientContactSheet';
import { formatLongDate, getParisDate } from '@/lib/dates';

import type { InvoiceActions } from './useInvoiceActions';

interface InvoiceNoticesProps {
  invoice: Invoice;
  actions: InvoiceActions;
  onCredit: () => void;
}

/** What needs the user's attention, each with the action that resolves it. */
export function InvoiceNotices({ invoice, actions: { sendInvoice, retryReminder }, onCredit }: InvoiceNoticesProps) {
  const { t } = useTranslation(['invoices', 'common']);
  const [isEmailSheetVisible, setIsEmailSheetVisible] = useState(false);
  const { client, quoteWithdrawnAt, deliveries, reminders } = invoice;
  const failedReminder = reminders.find(({ isRetryable }) => isRetryable);
  const retryAction = { label: t('common:actions.retry'), icon: 'refresh-cw' } as const;
  const closeEmailSheet = () => setIsEmailSheetVisible(false);

  if (invoice.status === 'cancelled') {
    return null;
  }
  return (
    <>
      {quoteWithdrawnAt !== null && invoice.totalTTC > 0 && (
        <Banner
          tone="danger"
          title={t('notices.withdrawnTitle', { date: formatLongDate(getParisDate(quoteWithdrawnAt)) })}
          message={t('notices.withdrawn')}
          action={{ label: t('creditNote.action'), onPress: onCredit }}
        />
      )}
      {client.email !== null && deliveries[0]?.state === 'failed' && (
        <Banner
          tone="danger"
          title={t('notices.failedDeliveryTitle')}
          message={t('notices.checkAddress', { email: client.email })}
          action={{ ...retryAction, loading: sendInvoice.isPending, onPress: () => sendInvoice.mutate('email') }}
        />
      )}
      {client.email !== null && failedReminder && (
        <Banner
          tone="danger"
          title={t('notices.failedReminderTitle')}
          message={t('notices.checkAddress', { email: client.email })}
          action={{
            ...retryAction,
            loading: retryReminder.isPending,
            onPress: () => retryReminder.mutate(failedReminder.id),
          }}
        />
      )}
      {client.email === null && invoice.amountDue > 0 && (
        <Banner
          tone="warning"
          title={t('notices.noEmailTitle')}
          message={t('notices.noEmail')}
          action={{ label: t('notices.addEmail'), onPress: () => setIsEmailSheetVisible(true) }}
        />
      )}
      {isEmailSheetVisible && (
        <ClientContactSheet
          client={client}
          field="email"
          submitLabel={t('common:actions.save')}
          onSaved={closeEmailSheet}
          onClose={closeEmailSheet}
        />
      )}
    </>
  );
}
