import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSwitchRow, FormTextField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { KindField, PriceFields } from '@/features/library/components/PriceFields';
import { isMultilineLabel } from '@/features/library/pricedItemSchema';
import { useLibraryCommands, useLibraryItems } from '@/features/library/queries';
import { formatMoney } from '@/lib/format';
import { computeLineTotal } from '@/lib/totals';
import { useServices } from '@/services';
import { useCompany, useCompanyTrade } from '@/session';
import type { Draft, DraftLine } from '@/sync/draft';

import { DraftFormSheet, type DraftSheetProps } from './DraftFormSheet';
import { LibrarySuggestions } from './LibrarySuggestions';
import {
  applyLineForm,
  createBlankLine,
  lineAmountSchema,
  lineSchema,
  toLineFormValues,
  type LineFormOutput,
} from './lineForm';
import { upsertLine } from './lineOrder';
import { LinePositionField } from './LinePositionField';
import { LineReviewNotes } from './LineReviewNotes';
import { useDeleteLine } from './useDeleteLine';

const TEXT_FIELD_NAMES = ['label', 'qty', 'unitPriceHT'] as const;

interface LineSheetProps extends DraftSheetProps {
  /** Omitted to add a line. */
  line?: DraftLine;
}

export function LineSheet({ line, quote, onClose }: LineSheetProps) {
  const { t } = useTranslation(['editor', 'documents']);
  const { generateId } = useServices();
  const { defaultVatRate } = useCompany();
  const defaultUnit = useCompanyTrade()?.units[0] ?? 'u';
  const { data: libraryItems = [] } = useLibraryItems();
  const { saveLineToLibrary } = useLibraryCommands();
  const deleteLine = useDeleteLine(quote.id);
  const { lines } = quote.draft;

  const [initialLine] = useState(
    () => line ?? createBlankLine({ id: generateId(), unit: defaultUnit, vatRate: defaultVatRate }),
  );
  const lineIndex = lines.findIndex(({ id }) => id === initialLine.id);
  const form = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: toLineFormValues(initialLine, line ? lineIndex : lines.length),
  });
  const { control } = form;
  const [qty, unit, unitPriceHT, saveToLibrary] = useWatch({
    control,
    name: ['qty', 'unit', 'unitPriceHT', 'saveToLibrary'],
  });
  const amounts = lineAmountSchema.safeParse({ qty, unitPriceHT }).data;

  function getChanges(values: LineFormOutput, draft: Draft): Partial<Draft> {
    const editedLine = applyLineForm(initialLine, values, libraryItems);
    const libraryItemId = values.saveToLibrary ? saveLineToLibrary(editedLine) : editedLine.libraryItemId;
    return { lines: upsertLine(draft.lines, { ...editedLine, libraryItemId }, values.index) };
  }

  function focusFirstBlankField() {
    const fieldName = TEXT_FIELD_NAMES.find((name) => form.getValues(name) === '');
    if (fieldName) {
      form.setFocus(fieldName);
    }
  }

  function deleteAndClose() {
    onClose();
    deleteLine(initialLine);
  }

  return (
    <DraftFormSheet
      quote={quote}
      onClose={onClose}
      form={form}
      getChanges={getChanges}
      onOpened={focusFirstBlankField}
      title={t(line ? 'lineSheet.editTitle' : 'lineSheet.createTitle')}
      headerAction={
        line && (
          <IconButton
            icon="trash-2"
            iconSize={22}
            tone="danger"
            label={t('lineSheet.delete')}
            onPress={deleteAndClose}
          />
        )
      }
      submitLabel={amounts && t('lineSheet.submitWithTotal', { total: formatMoney(computeLineTotal(amounts)) })}
    >
      {line && <LineReviewNotes line={line} />}
      <View style={styles.labelGroup}>
        <FormTextField
          control={control}
          name="label"
          label={t('documents:lineFields.label')}
          multiline={isMultilineLabel(initialLine.label)}
        />
        <LibrarySuggestions items={libraryItems} />
      </View>
      <View style={styles.amountFields}>
        <FormTextField
          control={control}
          name="qty"
          label={t('lineSheet.quantity')}
          suffix={unit}
          keyboardType="decimal-pad"
          selectTextOnFocus
          style={styles.amountField}
        />
        <FormTextField
          control={control}
          name="unitPriceHT"
          label={t('documents:lineFields.unitPrice')}
          suffix="€"
          keyboardType="decimal-pad"
          selectTextOnFocus
          style={styles.amountField}
        />
      </View>
      <PriceFields showVatRate={quote.vatRegime === 'standard'} showKind={false} />
      <FormSwitchRow
        control={control}
        name="saveToLibrary"
        label={t('lineSheet.saveToLibrary')}
        style={styles.compactRow}
      />
      {saveToLibrary && <KindField />}
      {line && lines.length > 1 && <LinePositionField lineCount={lines.length} style={styles.compactRow} />}
    </DraftFormSheet>
  );
}

const styles = StyleSheet.create({
  labelGroup: { gap: spacing.xs },
  amountFields: { flexDirection: 'row', gap: spacing.md },
  amountField: { flex: 1 },
  // The row's touch target already provides the spacing around its text.
  compactRow: { marginVertical: -spacing.sm },
});
