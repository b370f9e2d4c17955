import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import type { DraftLine } from '@/sync/draft';

import { removeLine, upsertLine } from './lineOrder';
import { useEditDraft } from './useEditDraft';

/** Returns a function that deletes a line and shows a toast that can restore it at the same index. */
export function useDeleteLine(quoteId: string): (line: DraftLine) => void {
  const { t } = useTranslation('editor');
  const showToast = useToast();
  const editDraft = useEditDraft(quoteId);

  return useCallback(
    (line) => {
      let index = -1;
      editDraft(({ lines }) => {
        index = lines.findIndex(({ id }) => id === line.id);
        return { lines: removeLine(lines, line.id) };
      });
      if (index !== -1) {
        showToast({
          message: t('lines.deleted'),
          onUndo: () => editDraft(({ lines }) => ({ lines: upsertLine(lines, line, index) })),
        });
      }
    },
    [editDraft, showToast, t],
  );
}
