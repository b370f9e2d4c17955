import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';
import { quoteSettingsSchema } from '@/features/settings/companySchemas';
import { addDays, formatLongDate, getToday } from '@/lib/dates';

import { DraftFormSheet, type DraftSheetProps } from './DraftFormSheet';

const termsSchema = quoteSettingsSchema.pick({ validityDays: true, conditions: true });

export function TermsSheet({ quote, onClose }: DraftSheetProps) {
  const { t } = useTranslation('editor');
  const form = useForm({
    resolver: zodResolver(termsSchema),
    defaultValues: { validityDays: String(quote.draft.validityDays), conditions: quote.draft.conditions },
  });
  const { control } = form;
  const dayCount = termsSchema.shape.validityDays.safeParse(useWatch({ control, name: 'validityDays' })).data;

  return (
    <DraftFormSheet quote={quote} onClose={onClose} form={form} getChanges={(terms) => terms} title={t('terms.title')}>
      <FormTextField
        control={control}
        name="validityDays"
        label={t('terms.validity')}
        suffix={t('terms.validitySuffix')}
        help={dayCount ? t('terms.validityHelp', { date: formatLongDate(addDays(getToday(), dayCount)) }) : undefined}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="conditions"
        label={t('terms.conditions')}
        help={t('terms.conditionsHelp')}
        multiline
      />
    </DraftFormSheet>
  );
}
