import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoicePills, FormVatRatePicker } from '@/components/FormFields';
import { useCompanyTrade } from '@/session';

import type { PricedItemValues } from '../pricedItemSchema';

const UNITS = ['u', 'm²', 'ml', 'm³', 'h', 'j', 'forfait'] as const;
const KINDS = ['labour', 'supply'] as const;

interface PriceFieldsProps {
  showVatRate?: boolean;
  showKind?: boolean;
}

/** The unit, VAT rate and kind of a form that extends `pricedItemSchema`. It requires a `FormProvider`. */
export function PriceFields({ showVatRate = true, showKind = true }: PriceFieldsProps) {
  const { t } = useTranslation('documents');
  const { control } = useFormContext<PricedItemValues>();
  const tradeUnits = useCompanyTrade()?.units ?? [];
  const unitOptions = [...new Set([...tradeUnits, ...UNITS])].map((unit) => ({
    value: unit,
    label: unit,
    accessibilityLabel: t(`lineFields.unitNames.${unit}`),
  }));

  return (
    <>
      <FormChoicePills control={control} name="unit" label={t('lineFields.unit')} options={unitOptions} />
      {showVatRate && <FormVatRatePicker control={control} name="vatRate" label={t('lineFields.vatRate')} />}
      {showKind && <KindField />}
    </>
  );
}

export function KindField() {
  const { t } = useTranslation('documents');
  const { control } = useFormContext<PricedItemValues>();
  const options = KINDS.map((kind) => ({ value: kind, label: t(`lineFields.kinds.${kind}`) }));

  return <FormChoicePills control={control} name="kind" label={t('lineFields.kind')} options={options} />;
}
