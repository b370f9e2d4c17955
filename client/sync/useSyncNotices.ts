import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';
import { i18n } from '@/i18n';
import { useAccount } from '@/session';

import { useOutboxState } from './hooks';
import type { Notice } from './types';

function getDialogOptions({ operationType, failure, copyId }: Notice) {
  const t = i18n.getFixedT(null, 'sync');
  const isSendCancelled = operationType === 'sendQuote';
  if (copyId) {
    return {
      title: t('conflict.title'),
      message: t(isSendCancelled ? 'conflict.messageWithSend' : 'conflict.message'),
      confirmLabel: t('conflict.openCopy'),
      cancelLabel: t('conflict.later'),
    };
  }
  return {
    title: t(isSendCancelled ? 'sendCancelled' : 'deletionRefused'),
    message: getErrorMessage(failure),
    confirmLabel: t('acknowledge'),
    cancelLabel: null,
  };
}

/** Tells the user about conflicts, one dialog at a time, and about failed writes to the phone's storage. */
export function useSyncNotices(): void {
  const { t } = useTranslation('sync');
  const { store } = useAccount().outbox;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const notice = useOutboxState(({ notices }) => notices[0]);
  const failedWriteCount = useOutboxState((state) => state.failedWriteCount);

  useEffect(() => {
    if (!notice) {
      return;
    }
    void confirm(getDialogOptions(notice)).then((isConfirmed) => {
      store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== notice.id) }));
      if (isConfirmed && notice.copyId) {
        navigation.navigate('QuoteEditor', { quoteId: notice.copyId });
      }
    });
  }, [notice, confirm, navigation, store]);

  useEffect(() => {
    if (failedWriteCount > 0) {
      showToast({ message: t('storageFailed'), tone: 'danger' });
    }
  }, [failedWriteCount, showToast, t]);
}
