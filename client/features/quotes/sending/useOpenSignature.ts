import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { ApiError, hasErrorCode, NETWORK_FAILURE } from '@/api/errors';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { useApi } from '@/session';

import { useQuoteCommands } from '../queries';
import { useQuoteMutation } from '../useQuoteMutation';

/** Opens the signature screen once the server has every edit. Without a network, it offers `onSendLink` instead. */
export function useOpenSignature(quoteId: string, onSendLink: () => void) {
  const { t } = useTranslation(['sending', 'common']);
  const navigation = useNavigation();
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const { syncQuote } = useQuoteCommands();
  const { mutate, isPending } = useQuoteMutation(async () => {
    if (!onlineManager.isOnline()) {
      throw new ApiError(NETWORK_FAILURE);
    }
    await syncQuote(quoteId);
    // A change of VAT exemption or of the client leaves `revision` as it is, so the cached copy can be out of date.
    return unwrapResponse(api.GET('/quotes/{id}', { params: { path: { id: quoteId } } }));
  });

  async function handleError(error: Error) {
    if (!hasErrorCode(error, 'network_error')) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
      return;
    }
    const isConfirmed = await confirm({
      title: t('common:states.pendingConnection'),
      message: t('offlineSignature.message'),
      confirmLabel: t('offlineSignature.confirm'),
    });
    if (isConfirmed) {
      onSendLink();
    }
  }

  function openSignature() {
    mutate(undefined, { onSuccess: () => navigation.navigate('Signature', { quoteId }), onError: handleError });
  }

  return { openSignature, isOpeningSignature: isPending };
}
