import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Draft } from '@/sync/draft';

import type { QuoteView } from '../queries';
import { useEditDraft } from './useEditDraft';

export interface DraftSheetProps {
  quote: QuoteView;
  onClose: () => void;
}

interface DraftFormSheetProps<Values extends FieldValues, Output> extends DraftSheetProps {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  getChanges: (values: Output, draft: Draft) => Partial<Draft>;
  submitLabel?: string;
  headerAction?: ReactNode;
  onOpened?: () => void;
  children: ReactNode;
}

/** A sheet whose form edits the draft. It stays open, with its input, when the edit is refused. */
export function DraftFormSheet<Values extends FieldValues, Output>(props: DraftFormSheetProps<Values, Output>) {
  const { quote, onClose, title, form, getChanges, submitLabel, headerAction, onOpened, children } = props;
  const { t } = useTranslation();
  const editDraft = useEditDraft(quote.id);

  const submitForm = form.handleSubmit((values) => {
    if (editDraft((draft) => getChanges(values, draft))) {
      onClose();
    }
  });

  return (
    <Sheet
      visible
      title={title}
      headerAction={headerAction}
      dirty={form.formState.isDirty}
      onOpened={onOpened}
      onClose={onClose}
      footer={<Button label={submitLabel ?? t('actions.submit')} onPress={submitForm} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
