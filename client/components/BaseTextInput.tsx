import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ComponentRef, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const IsInSheetContext = createContext(false);

// The library types its ref as gesture-handler's wrapper, which forwards to React Native's TextInput.
const KeyboardAwareInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

/**
 * A `value` held outside a sheet crosses its portal one render late, which would drop keystrokes and move the caret.
 * Each typed text is therefore displayed until `value` echoes it or changes to something else.
 */
function SheetTextInput({ value, onChangeText, ...inputProps }: BaseTextInputProps) {
  const [previousValue, setPreviousValue] = useState(value);
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);

  if (value !== previousValue) {
    const echoIndex = pendingTexts.lastIndexOf(value ?? '');
    setPreviousValue(value);
    setPendingTexts(echoIndex === -1 ? [] : pendingTexts.slice(echoIndex + 1));
  }

  function handleChangeText(text: string) {
    if (value !== undefined) {
      setPendingTexts((current) => [...current, text]);
    }
    onChangeText?.(text);
  }

  return <KeyboardAwareInput value={pendingTexts.at(-1) ?? value} onChangeText={handleChangeText} {...inputProps} />;
}

/** An unframed input. A sheet avoids the keyboard only when the focused input is a `BottomSheetTextInput`. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps) {
  const { colors } = useTheme();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The enclosing frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
