import { useTranslation } from 'react-i18next';

import type { Quote } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { SuccessState } from '@/components/SuccessState';

import type { DeliveryChannel } from './channels';
import { useShareSignUrl, type SendOutcome } from './useSendQuote';

interface SendResultProps {
  /** Null for a queued draft that has never reached the server. */
  quote: Quote | null;
  channel: DeliveryChannel;
  outcome: SendOutcome;
}

export function SendResult({ quote, channel, outcome }: SendResultProps) {
  const { t } = useTranslation('sending', { keyPrefix: 'result' });
  const shareSignUrl = useShareSignUrl();

  if (outcome === 'queued' || !quote?.number || !quote.client) {
    return (
      <EmptyState icon="clock" title={t('queuedTitle')} message={t('queuedMessage')}>
        <PendingConnectionChip />
      </EmptyState>
    );
  }
  // The share sheet does not report whether a message was sent.
  if (channel === 'share') {
    return (
      <SuccessState title={t('sharedTitle', { number: quote.number })} message={t('sharedMessage')}>
        <Button label={t('shareAgain')} icon="share" variant="text" onPress={() => shareSignUrl(quote)} />
      </SuccessState>
    );
  }
  return (
    <SuccessState title={t('sentTitle', { number: quote.number })} message={t(channel, { name: quote.client.name })} />
  );
}
