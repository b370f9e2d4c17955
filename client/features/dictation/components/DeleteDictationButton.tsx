import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';

import { useDictationCommands } from '../queries';

export function useConfirmDeletion(): () => Promise<boolean> {
  const { t } = useTranslation(['dictation', 'common']);
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
}

interface DeleteDictationButtonProps {
  dictationId: string;
  onDiscard: () => void;
}

export function DeleteDictationButton({ dictationId, onDiscard }: DeleteDictationButtonProps) {
  const { t } = useTranslation('dictation');
  const confirmDeletion = useConfirmDeletion();
  const { discardDictation } = useDictationCommands();

  async function deleteDictation() {
    if (await confirmDeletion()) {
      discardDictation(dictationId);
      onDiscard();
    }
  }

  return <IconButton icon="trash-2" iconSize={20} label={t('actions.delete')} onPress={deleteDictation} />;
}
