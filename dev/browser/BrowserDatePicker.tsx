import type { CSSProperties } from 'react';

import type { DatePickerProps } from '@/services';

/** Keeps a year that is still being typed, such as 0002, from counting as a choice. */
const DEFAULT_MINIMUM_DATE = '2000-01-01';

export function BrowserDatePicker(props: DatePickerProps) {
  function confirmDate(date: string) {
    props.onChange(date);
    props.onDismiss();
  }

  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate ?? DEFAULT_MINIMUM_DATE}
      max={props.maximumDate}
      style={inputStyle}
      onChange={({ target }) => target.validity.valid && confirmDate(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && props.onDismiss()}
    />
  );
}

const inputStyle: CSSProperties = {
  height: 46,
  padding: '0 12px',
  border: '1px solid GrayText',
  borderRadius: 8,
  font: '16px Inter-Regular, sans-serif',
  colorScheme: 'light dark',
};
