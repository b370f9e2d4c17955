import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from '@/components/Checkbox';
import { ChoicePills, type ChoicePillsProps } from '@/components/ChoicePills';
import { DateField, type DateFieldProps } from '@/components/DateField';
import { SwitchRow, type SwitchRowProps } from '@/components/SwitchRow';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { VatRatePicker, type VatRatePickerProps } from '@/components/VatRatePicker';

/** The props of a field whose value and error come from react-hook-form. `Output` is the resolver's result. */
type FormFieldProps<Props, Values extends FieldValues, Output, Name = FieldPath<Values>> = {
  control: Control<Values, unknown, Output>;
  name: Name;
} & Omit<Props, 'value' | 'error' | 'onChange' | 'onChangeText' | 'onBlur' | 'onClear' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormChoicePills<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<ChoicePillsProps<FieldPathValue<Values, Name>>, Values, Output, Name>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <ChoicePills value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
}

export function FormVatRatePicker<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<VatRatePickerProps, Values, Output>) {
  const { field } = useController({ control, name });

  return <VatRatePicker value={field.value} onChange={field.onChange} {...fieldProps} />;
}

/** With `clearable`, the user can reset the value to `null`. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...fieldProps
}: FormFieldProps<DateFieldProps & { clearable?: boolean }, Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={clearable ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name });

  return <SwitchRow value={field.value} onChange={field.onChange} {...fieldProps} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<CheckboxProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return <Checkbox value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />;
}
