import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';

/** Returns a function that asks before unsaved input is discarded and resolves to `true` if the user agrees. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
}
