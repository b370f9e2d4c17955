import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormSwitchRow, FormTextField } from '@/components/FormFields';
import { spacing } from '@/constants/theme';
import { TotalsCard } from '@/features/documents/components/TotalsCard';
import { allowBlank, percentSchema } from '@/lib/fieldSchemas';
import { formatDecimal } from '@/lib/format';
import { useCompany } from '@/session';
import { computeDraftTotals, getDraftVatRegime } from '@/sync/draft';

import { DraftFormSheet, type DraftSheetProps } from './DraftFormSheet';

const optionalPercentSchema = allowBlank(percentSchema).transform((percent) => percent ?? '0');

const pricingSchema = z.object({
  discountPercent: optionalPercentSchema,
  depositPercent: optionalPercentSchema,
  reverseCharge: z.boolean(),
});

function formatPercentInput(percent: string): string {
  return Number(percent) === 0 ? '' : formatDecimal(percent);
}

/** Edits the discount, the deposit and the reverse charge, with a preview of the totals. */
export function PricingSheet({ quote, onClose }: DraftSheetProps) {
  const { t } = useTranslation('editor');
  const company = useCompany();
  const { draft, client } = quote;
  const form = useForm({
    resolver: zodResolver(pricingSchema),
    mode: 'onChange',
    defaultValues: {
      discountPercent: formatPercentInput(draft.discountPercent),
      depositPercent: formatPercentInput(draft.depositPercent),
      reverseCharge: draft.reverseCharge,
    },
  });
  const { control } = form;
  const previewDraft = { ...draft, ...pricingSchema.safeParse(useWatch({ control })).data };
  const canReverseCharge = !company.vatExempt && (client?.kind === 'business' || draft.reverseCharge);
  const percentFieldProps = {
    control,
    suffix: '%',
    placeholder: '0',
    keyboardType: 'decimal-pad',
    selectTextOnFocus: true,
    style: styles.percentField,
  } as const;

  return (
    <DraftFormSheet
      quote={quote}
      onClose={onClose}
      form={form}
      getChanges={(pricing) => pricing}
      title={t('pricing.title')}
    >
      <View style={styles.percentFields}>
        <FormTextField {...percentFieldProps} name="discountPercent" label={t('pricing.discount')} />
        <FormTextField {...percentFieldProps} name="depositPercent" label={t('pricing.deposit')} />
      </View>
      {canReverseCharge && (
        <FormSwitchRow
          control={control}
          name="reverseCharge"
          label={t('pricing.reverseCharge')}
          help={t('pricing.reverseChargeHelp')}
        />
      )}
      <TotalsCard
        totals={computeDraftTotals(previewDraft, company)}
        vatRegime={getDraftVatRegime(previewDraft, company)}
        discountPercent={previewDraft.discountPercent}
        depositPercent={previewDraft.depositPercent}
      />
    </DraftFormSheet>
  );
}

const styles = StyleSheet.create({
  percentFields: { flexDirection: 'row', gap: spacing.md },
  percentField: { flex: 1 },
});
