import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, type MenuAction } from '@/components/ActionMenuSheet';
import { useConfirm } from '@/components/ConfirmDialog';
import { useToast } from '@/components/Toast';

import { useQuoteCommands } from '../queries';
import type { DraftSheetProps } from './DraftFormSheet';

export function DraftMenuSheet({ quote, onClose }: DraftSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { deleteDraft } = useQuoteCommands();
  const { lines } = quote.draft;
  const dictationIds = [...new Set(lines.flatMap((line) => line.dictationId ?? []))];

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      deleteDraft(quote.id);
      showToast({ message: t('menu.deleted') });
    }
  }

  const transcriptActions = dictationIds.map<MenuAction>((dictationId, index) => ({
    icon: 'mic',
    label: dictationIds.length > 1 ? t('menu.numberedTranscript', { position: index + 1 }) : t('menu.transcript'),
    description: lines.flatMap((line) => (line.dictationId === dictationId ? line.label : [])).join(', '),
    onPress: () => navigation.navigate('Dictation', { quoteId: quote.id, dictationId }),
  }));

  return (
    <ActionMenuSheet
      visible
      title={t('title')}
      onClose={onClose}
      actions={[
        ...transcriptActions,
        { icon: 'trash-2', label: t('menu.delete'), destructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
