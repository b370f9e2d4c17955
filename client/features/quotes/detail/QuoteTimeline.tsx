import { useTranslation } from 'react-i18next';

import type { Quote, Schemas } from '@/api/types';
import { SectionTitle } from '@/components/SectionTitle';
import { Timeline, type TimelineEvent } from '@/components/Timeline';
import { formatRelativeDate, formatTimestamp, getParisDate } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phone';

type EventStyle = Pick<TimelineEvent, 'icon' | 'tone'>;

const EVENT_STYLES: Record<Schemas['QuoteEventType'], EventStyle> = {
  created: { icon: 'file-plus', tone: 'neutral' },
  sent: { icon: 'send' },
  viewed: { icon: 'eye' },
  signed: { icon: 'edit-3', tone: 'success' },
  refused: { icon: 'x', tone: 'danger' },
  expired: { icon: 'clock', tone: 'neutral' },
  superseded: { icon: 'refresh-cw', tone: 'neutral' },
  deposit_invoiced: { icon: 'credit-card', tone: 'success' },
  invoiced: { icon: 'credit-card', tone: 'success' },
  withdrawn: { icon: 'corner-up-left', tone: 'danger' },
};

const FAILURE_STYLE: EventStyle = { icon: 'alert-circle', tone: 'danger' };

interface QuoteTimelineProps {
  quote: Quote;
}

export function QuoteTimeline({ quote }: QuoteTimelineProps) {
  const { t } = useTranslation('quoteDetail');

  function describeDelivery({ channel, state, recipient }: Schemas['DeliveryRead']): Partial<TimelineEvent> {
    if (channel === 'share') {
      return { title: t('deliveries.shared'), icon: 'link' };
    }
    return {
      title: t(`deliveries.${state}`, { channel: t(`deliveries.channels.${channel}`) }),
      description: formatPhoneNumber(recipient),
      ...(state === 'failed' && FAILURE_STYLE),
    };
  }

  function toTimelineEvent({ type, occurredAt, delivery }: Schemas['QuoteEvent']): TimelineEvent {
    const isDateOnly = type === 'expired' || (type === 'signed' && quote.signatureMode === 'paper');
    const time = isDateOnly ? formatRelativeDate(getParisDate(occurredAt)) : formatTimestamp(occurredAt);
    const event = { ...EVENT_STYLES[type], title: t(`events.${type}`), time };
    if (delivery) {
      return { ...event, ...describeDelivery(delivery) };
    }
    if (type === 'signed' && quote.signatureMode) {
      const description = quote.signerName && t('signedBy', { name: quote.signerName });
      return { ...event, title: t(`signatureModes.${quote.signatureMode}`), description };
    }
    if (type === 'refused' && quote.refusalReason) {
      return { ...event, description: t('refusalReason', { reason: quote.refusalReason }) };
    }
    return event;
  }

  return (
    <>
      <SectionTitle>{t('sections.timeline')}</SectionTitle>
      <Timeline events={quote.events.map(toTimelineEvent)} />
    </>
  );
}
