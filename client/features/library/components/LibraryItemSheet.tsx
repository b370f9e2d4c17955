import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, setServerErrors } from '@/api/errorMessages';
import type { LibraryItem } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { formatPriceInput } from '@/lib/format';
import { useCompany, useCompanyTrade } from '@/session';
import { getLibraryItemKey, type LibraryItemInput } from '@/sync/recordCommands';
import { useRejectedSave } from '@/sync/useRejectedSave';

import { isMultilineLabel, pricedItemSchema } from '../pricedItemSchema';
import { useLibraryCommands } from '../queries';
import { PriceFields } from './PriceFields';

interface LibraryItemSheetProps {
  /** Without an `id`, the initial values of a new item. */
  item: Partial<LibraryItem>;
  libraryItems: LibraryItem[];
  onClose: () => void;
}

/** Creates, edits or deletes an item. The sheet is open while the component is mounted. */
export function LibraryItemSheet({ item, libraryItems, onClose }: LibraryItemSheetProps) {
  const { t } = useTranslation(['library', 'documents', 'common']);
  const showToast = useToast();
  const { defaultVatRate, vatExempt } = useCompany();
  const defaultUnit = useCompanyTrade()?.units[0] ?? 'u';
  const { saveLibraryItem, deleteLibraryItem } = useLibraryCommands();
  const { id: itemId, label = '' } = item;
  const rejectedSave = useRejectedSave(itemId);
  const form = useForm({
    resolver: zodResolver(pricedItemSchema),
    defaultValues: {
      label,
      unit: item.unit ?? defaultUnit,
      unitPriceHT: item.unitPriceHT === undefined ? '' : formatPriceInput(item.unitPriceHT),
      vatRate: item.vatRate ?? defaultVatRate,
      kind: item.kind ?? 'labour',
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const unit = useWatch({ control: form.control, name: 'unit' });

  /** Two prices for one label and unit would make a dictation ambiguous. */
  function isDuplicate(values: LibraryItemInput): boolean {
    const key = getLibraryItemKey(values);
    const matches = libraryItems.filter((other) => getLibraryItemKey(other) === key);
    return matches.length > 0 && !matches.some(({ id }) => id === itemId);
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (isDuplicate(values)) {
      form.setError('label', { message: t('sheet.duplicate') }, { shouldFocus: true });
      return;
    }
    try {
      await saveLibraryItem(values, itemId);
      onClose();
      showToast({ message: t('sheet.saved'), tone: 'success' });
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  function deleteItem(id: string) {
    onClose();
    showToast({ message: t('sheet.deleted'), onUndo: deleteLibraryItem(id) });
  }

  function discardRejectedSave() {
    onClose();
    rejectedSave?.discardChange();
  }

  return (
    <Sheet
      visible
      title={t(itemId ? 'sheet.editTitle' : 'sheet.createTitle')}
      dirty={isDirty}
      onOpened={itemId ? undefined : () => form.setFocus(label ? 'unitPriceHT' : 'label')}
      onClose={onClose}
      headerAction={
        itemId !== undefined && (
          <IconButton
            icon="trash-2"
            iconSize={22}
            tone="danger"
            label={t('sheet.delete')}
            onPress={() => deleteItem(itemId)}
          />
        )
      }
      footer={<Button label={t('common:actions.save')} loading={isSubmitting} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        {rejectedSave && (
          <Banner
            tone="danger"
            title={t('rejection.title')}
            message={getErrorMessage(rejectedSave.failure)}
            action={{
              icon: 'rotate-ccw',
              label: t(rejectedSave.isNew ? 'rejection.discardNew' : 'rejection.discardEdit'),
              onPress: discardRejectedSave,
            }}
          />
        )}
        {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
        <FormTextField
          control={form.control}
          name="label"
          label={t('documents:lineFields.label')}
          help={label ? undefined : t('sheet.labelHelp')}
          multiline={isMultilineLabel(label)}
        />
        <FormTextField
          control={form.control}
          name="unitPriceHT"
          label={t('documents:lineFields.unitPrice')}
          help={item.usageCount ? t('sheet.priceHelp') : undefined}
          suffix={t('sheet.priceSuffix', { unit })}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <PriceFields showVatRate={!vatExempt} />
      </FormProvider>
    </Sheet>
  );
}
