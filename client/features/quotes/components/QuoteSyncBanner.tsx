import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import type { ApiErrorCode } from '@/api/errors';
import { Banner } from '@/components/Banner';
import type { ButtonAction } from '@/components/Button';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { useToast } from '@/components/Toast';

import { useQuoteCommands, type QuoteView } from '../queries';

const CLIENT_ERROR_CODES: ApiErrorCode[] = [
  'client_phone_required',
  'client_email_required',
  'client_vat_number_required',
  'business_client_required',
];

interface QuoteSyncBannerProps {
  quote: QuoteView;
}

/** Reports a rejection with a shortcut to its fix, a queued send, or edits that wait for the network. */
export function QuoteSyncBanner({ quote }: QuoteSyncBannerProps) {
  const { t } = useTranslation(['editor', 'sending', 'billing']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { cancelSend } = useQuoteCommands();
  const { client, syncState, queuedSendChannel } = quote;
  const isDraft = quote.status === 'draft';
  const isSendWaiting = isDraft ? !quote.isEditable : syncState.status !== 'rejected';

  function getFixAction(code: ApiErrorCode, rejectedRecordId: string): ButtonAction | undefined {
    if (code === 'subscription_required') {
      return { label: t('billing:upgrade'), onPress: () => navigation.navigate('Paywall') };
    }
    if (code === 'identity_required') {
      return { label: t('rejection.editIdentity'), onPress: () => navigation.navigate('CompanyIdentity') };
    }
    if (client && (rejectedRecordId === client.id || CLIENT_ERROR_CODES.includes(code))) {
      return {
        label: t('rejection.editClient'),
        onPress: () => navigation.navigate('ClientForm', { clientId: client.id }),
      };
    }
    return undefined;
  }

  function cancelQueuedSend() {
    const { mayHaveBeenSent } = cancelSend(quote.id);
    showToast({ message: t(mayHaveBeenSent ? 'queuedSend.mayHaveBeenSent' : 'queuedSend.cancelled') });
  }

  return (
    <>
      {syncState.status === 'waiting' && <PendingConnectionChip />}
      {syncState.status === 'rejected' && (
        <Banner
          tone="danger"
          title={t(queuedSendChannel ? 'rejection.sendTitle' : 'rejection.saveTitle')}
          message={getErrorMessage(syncState.failure)}
          action={getFixAction(syncState.failure.code, syncState.rejectedRecordId)}
          onDismiss={queuedSendChannel && !isSendWaiting ? cancelQueuedSend : undefined}
        />
      )}
      {queuedSendChannel && isSendWaiting && (
        <Banner
          icon="clock"
          title={t(`queuedSend.${queuedSendChannel}`)}
          message={t(isDraft ? 'queuedSend.message' : 'sending:result.queuedMessage')}
          action={{ icon: 'x', label: t('queuedSend.cancel'), onPress: cancelQueuedSend }}
        />
      )}
    </>
  );
}
