import { useTranslation } from 'react-i18next';

import type { Invoice, Schemas } from '@/api/types';
import { SectionTitle } from '@/components/SectionTitle';
import { Timeline, type TimelineEvent } from '@/components/Timeline';
import { formatRelativeDate, formatShortDate, formatTimestamp } from '@/lib/dates';

interface HistorySectionProps {
  invoice: Invoice;
}

export function HistorySection({ invoice }: HistorySectionProps) {
  const { t } = useTranslation('invoices');
  const { paidAt, paymentMethod, deliveries, createdAt, completedOn } = invoice;

  function toDeliveryEvent(delivery: Schemas['DeliveryRead']): TimelineEvent {
    const { channel, state, recipient } = delivery;
    const time = formatTimestamp(delivery.createdAt);
    if (channel === 'share') {
      return { icon: 'share', title: t('history.shared'), time };
    }
    const tone = state === 'failed' ? 'danger' : 'accent';
    return { icon: 'mail', tone, title: t(`history.email.${state}`), description: recipient, time };
  }

  const events: TimelineEvent[] = [
    ...deliveries.map(toDeliveryEvent),
    {
      icon: 'file-plus',
      tone: 'neutral',
      title: t('history.issued'),
      time: formatTimestamp(createdAt),
      description: completedOn && t('history.completed', { date: formatShortDate(completedOn) }),
    },
  ];
  if (paidAt) {
    events.unshift({
      icon: 'check',
      tone: 'success',
      title: t('history.paid'),
      time: formatRelativeDate(paidAt),
      description: paymentMethod && t(`payment.methods.${paymentMethod}`),
    });
  }

  return (
    <>
      <SectionTitle>{t('sections.history')}</SectionTitle>
      <Timeline events={events} />
    </>
  );
}
