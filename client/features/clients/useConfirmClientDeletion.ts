import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';

import { useClientCommands } from './queries';

/** Returns a function that deletes `client` after a confirmation and leaves the screen, or explains the refusal. */
export function useConfirmClientDeletion(client: Client): () => Promise<void> {
  const { t } = useTranslation(['clients', 'common', 'sync']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isClientInUse, deleteClient } = useClientCommands();

  function requestConfirmation(): Promise<boolean> {
    return confirm({
      title: t('deletion.title', { name: client.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
  }

  return async () => {
    // A deletion that is certain to be refused needs no confirmation.
    if (!isClientInUse(client.id) && !(await requestConfirmation())) {
      return;
    }
    try {
      deleteClient(client.id);
      navigation.goBack();
      showToast({ message: t('deletion.done') });
    } catch (error) {
      await confirm({
        title: t('sync:deletionRefused'),
        message: getErrorMessage(error),
        confirmLabel: t('sync:acknowledge'),
        cancelLabel: null,
      });
    }
  };
}
