import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame, FieldLayout, type FieldLayoutProps } from '@/components/FieldLayout';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';
import { formatLongDate, getToday, type IsoDate } from '@/lib/dates';
import { useServices } from '@/services';

export interface DateFieldProps extends FieldLayoutProps {
  label: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Adds a button that removes an optional date. */
  onClear?: () => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

export function DateField({ value, onChange, onClear, minimumDate, maximumDate, ...layoutProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayText = value ? formatLongDate(value) : t('dates.placeholder');

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <FieldLayout {...layoutProps}>
      <FieldFrame focused={isPickerOpen} invalid={Boolean(layoutProps.error)}>
        <SpringPressable
          aria-label={`${layoutProps.label}, ${displayText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.button}
        >
          <Icon name="calendar" tone="secondary" />
          <AppText tone={value ? 'default' : 'secondary'} style={styles.text}>
            {displayText}
          </AppText>
        </SpringPressable>
        {value && onClear ? (
          <IconButton icon="x-circle" iconSize={20} tone="secondary" label={t('dates.clear')} onPress={onClear} />
        ) : null}
      </FieldFrame>
      {isPickerOpen && (
        <DatePicker
          value={value || getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={layoutProps.label}
          onChange={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
