import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BaseTextInput, type BaseTextInputProps } from '@/components/BaseTextInput';
import { FieldFrame, FieldLayout, type FieldLayoutProps } from '@/components/FieldLayout';
import { fonts, spacing, typography } from '@/constants/theme';

export interface TextFieldProps extends FieldLayoutProps, Omit<BaseTextInputProps, 'style' | 'readOnly'> {
  label: string;
  /** A unit such as "€" or "jours", shown at the end of the field. */
  suffix?: string;
  size?: 'regular' | 'large';
}

export function TextField({
  label,
  help,
  error,
  style,
  suffix,
  size = 'regular',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldLayout label={label} help={help} error={error} style={style}>
      <FieldFrame focused={isFocused} invalid={Boolean(error)} readOnly={inputProps.editable === false}>
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? help}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[size === 'large' && styles.largeInput, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix ? (
          <AppText tone="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
      </FieldFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  largeInput: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    fontFamily: fonts.medium,
    fontSize: typography.title.fontSize,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  suffix: { paddingRight: spacing.md },
});
