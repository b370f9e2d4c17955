import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { ClientContactSheet } from '@/features/clients/components/ClientContactSheet';
import type { SendChannel } from '@/sync/types';

import type { QuoteView } from '../queries';
import { CONTACT_FIELDS } from '../sending/channels';
import { useSendQuote } from '../sending/useSendQuote';

interface DeliveryRetryProps {
  quote: QuoteView;
  client: Client;
  channel: SendChannel;
}

/** The footer of a quote whose last message failed: sends it again, to the same recipient or a corrected one. */
export function DeliveryRetry({ quote, client, channel }: DeliveryRetryProps) {
  const { t } = useTranslation(['quoteDetail', 'sending']);
  const showToast = useToast();
  const { mutate: sendQuote, isPending } = useSendQuote(quote);
  const [isEditingContact, setIsEditingContact] = useState(false);

  function retryDelivery() {
    setIsEditingContact(false);
    sendQuote(channel, { onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }) });
  }

  return (
    <>
      <Button label={t(`actions.editContact.${channel}`)} variant="text" onPress={() => setIsEditingContact(true)} />
      <Button label={t('actions.retry')} icon="refresh-cw" loading={isPending} onPress={retryDelivery} />
      {isEditingContact && (
        <ClientContactSheet
          client={client}
          field={CONTACT_FIELDS[channel]}
          submitLabel={t(`sending:channels.${channel}.submit`)}
          onSaved={retryDelivery}
          onClose={() => setIsEditingContact(false)}
        />
      )}
    </>
  );
}
