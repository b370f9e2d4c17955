import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

/** The picker works in the device's time zone. Noon keeps the calendar date across daylight saving changes. */
function toLocalDate(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

function toIsoDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function toPickerOptions({ value, minimumDate, maximumDate, onChange, onDismiss }: DatePickerProps) {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toIsoDate(date)),
    onDismiss,
  };
}

/** Stays open after a change, because each turn of its month or year wheel also reports a date. */
function InlineDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      display="inline"
      locale="fr-FR"
      accessibilityLabel={props.accessibilityLabel}
      {...toPickerOptions(props)}
    />
  );
}

/** Uses the imperative API: the declarative one resets the selection whenever a handler's identity changes. */
function DialogDatePicker(props: DatePickerProps) {
  function confirmDate(date: string) {
    props.onChange(date);
    props.onDismiss();
  }

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open(toPickerOptions({ ...props, onChange: confirmDate })),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
