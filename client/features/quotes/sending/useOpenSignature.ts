import { useNavigation } from '@react-navigation/native';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { ApiError, hasErrorCode, NETWORK_FAILURE } from '@/api/errors';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';

import { useQuoteCommands } from '../queries';

/** Opens the signature screen once the server has every edit. Without a network, it offers `onSendLink` instead. */
export function useOpenSignature(quoteId: string, onSendLink: () => void) {
  const { t } = useTranslation(['sending', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { syncQuote } = useQuoteCommands();
  const { mutate, isPending } = useMutation({
    mutationFn: () => (onlineManager.isOnline() ? syncQuote(quoteId) : Promise.reject(new ApiError(NETWORK_FAILURE))),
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
