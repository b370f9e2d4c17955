import { useTranslation } from 'react-i18next';

import { ChoicePills, type ChoicePillsProps } from '@/components/ChoicePills';
import { formatPercent } from '@/lib/format';

const VAT_RATES = [
  { value: 5.5, helpKey: 'vatRates.reduced' },
  { value: 10, helpKey: 'vatRates.intermediate' },
  { value: 20, helpKey: 'vatRates.standard' },
] as const;

const OPTIONS = VAT_RATES.map(({ value }) => ({ value, label: formatPercent(value) }));

export type VatRatePickerProps = Omit<ChoicePillsProps<(typeof VAT_RATES)[number]['value']>, 'options' | 'help'>;

/** The three French VAT rates, with a line that says when the selected one applies. */
export function VatRatePicker(props: VatRatePickerProps) {
  const { t } = useTranslation();
  const selectedRate = VAT_RATES.find(({ value }) => value === props.value);

  return <ChoicePills options={OPTIONS} help={selectedRate && t(selectedRate.helpKey)} {...props} />;
}
