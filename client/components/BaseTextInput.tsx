import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentRef, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const IsInSheetContext = createContext(false);

// The library types its ref as gesture-handler's wrapper, which forwards to React Native's TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<BaseTextInputProps>;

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
