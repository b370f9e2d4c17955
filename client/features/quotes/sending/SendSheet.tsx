import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { ClientContactSheet } from '@/features/clients/components/ClientContactSheet';
import { registerPushToken } from '@/features/notifications/pushRegistration';
import { formatMoney } from '@/lib/format';
import { useServices } from '@/services';
import { useApi, useComplianceDocuments } from '@/session';
import type { SendChannel } from '@/sync/types';

import type { QuoteView } from '../queries';
import { ChannelList } from './ChannelList';
import { CONTACT_FIELDS, isContactMissing, type DeliveryChannel } from './channels';
import { formatDocumentNames } from './documentNames';
import { SendResult } from './SendResult';
import { useConfirmIncompleteDraft } from './useConfirmIncompleteDraft';
import { useSendQuote } from './useSendQuote';

interface SendSheetProps {
  quote: QuoteView;
  client: Client;
  /** Rendered above the recipient. */
  lineWarnings?: ReactNode;
  /** Rendered under the attachments. */
  complianceWarnings?: ReactNode;
  onClose: () => void;
}

/** Sends a draft, or an issued quote again. Mount it to open it. */
export function SendSheet({ quote, client, lineWarnings, complianceWarnings, onClose }: SendSheetProps) {
  const { t } = useTranslation(['sending', 'common']);
  const navigation = useNavigation();
  const confirmIncompleteDraft = useConfirmIncompleteDraft(quote);
  const showToast = useToast();
  const api = useApi();
  const { push } = useServices();
  const { data: currentDocuments } = useComplianceDocuments();
  const sendMutation = useSendQuote(quote);
  const [channelWithoutContact, setChannelWithoutContact] = useState<SendChannel | null>(null);
  const isDismissedRef = useRef(false);
  const isDraft = quote.status === 'draft';
  const attachments = (isDraft ? currentDocuments : quote.serverQuote?.attachments) ?? [];

  function sendQuote(channel: DeliveryChannel) {
    sendMutation.mutateAsync(channel).catch((error) => {
      // The banner cannot report a failure that arrives after the sheet was dismissed.
      if (isDismissedRef.current) {
        showToast({ message: `${t('failureTitle')}. ${getErrorMessage(error)}`, tone: 'danger' });
      }
    });
  }

  function dismissSheet() {
    isDismissedRef.current = true;
    onClose();
  }

  async function selectChannel(channel: DeliveryChannel) {
    if (!(await confirmIncompleteDraft())) {
      return;
    }
    if (isContactMissing(client, channel)) {
      setChannelWithoutContact(channel);
    } else {
      sendQuote(channel);
    }
  }

  function closeResult() {
    onClose();
    // Any earlier, the system's prompt would cover the result or compete with the share sheet.
    void registerPushToken(api, push, { canPrompt: true });
  }

  if (channelWithoutContact) {
    return (
      <ClientContactSheet
        client={client}
        field={CONTACT_FIELDS[channelWithoutContact]}
        submitLabel={t(`channels.${channelWithoutContact}.submit`)}
        onClose={() => setChannelWithoutContact(null)}
        onSaved={() => {
          setChannelWithoutContact(null);
          sendQuote(channelWithoutContact);
        }}
      />
    );
  }
  if (sendMutation.isSuccess && sendMutation.data) {
    return (
      <Sheet visible onClose={closeResult} footer={<Button label={t('common:actions.done')} onPress={closeResult} />}>
        <SendResult quote={quote.serverQuote} channel={sendMutation.variables} outcome={sendMutation.data} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t('title')} onClose={dismissSheet}>
      {sendMutation.isError && (
        <Banner tone="danger" title={t('failureTitle')} message={getErrorMessage(sendMutation.error)} />
      )}
      {lineWarnings}
      <ListGroup>
        <ListItem
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={t('totalTTC', { amount: formatMoney(quote.totals.totalTTC) })}
          onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
        />
      </ListGroup>
      <ChannelList
        client={client}
        pendingChannel={sendMutation.isPending ? sendMutation.variables : null}
        onSelect={selectChannel}
      />
      {attachments.length > 0 && (
        <Banner
          tone="neutral"
          icon="paperclip"
          message={t('attachments', { names: formatDocumentNames(attachments) })}
        />
      )}
      {complianceWarnings}
    </Sheet>
  );
}
