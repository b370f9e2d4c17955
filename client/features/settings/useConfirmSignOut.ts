import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { useSession } from '@/session';
import { useUnsyncedCount } from '@/sync/hooks';

/** Returns a function that signs out after a confirmation, which names the unsynced work that would be lost. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const confirm = useConfirm();
  const { signOut } = useSession();
  const unsyncedCount = useUnsyncedCount();

  return async () => {
    const isConfirmed = await confirm(
      unsyncedCount > 0
        ? {
            title: t('unsyncedTitle'),
            message: t('unsyncedMessage', { count: unsyncedCount }),
            confirmLabel: t('unsyncedConfirm'),
            destructive: true,
          }
        : { title: t('title'), message: t('message'), confirmLabel: t('action') },
    );
    if (isConfirmed) {
      await signOut();
    }
  };
}
