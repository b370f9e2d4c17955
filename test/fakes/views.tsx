import { readFileSync } from 'node:fs';
import path from 'node:path';
import { useImperativeHandle } from 'react';
import { Pressable, Text, TextInput } from 'react-native';

import type { AppleSignInButtonProps, DatePickerProps, PdfViewProps, SignaturePadProps } from '@/services';

export const SIGNATURE_BASE64 = readFileSync(path.join(__dirname, 'signature.png'), 'base64');

/** Shows the file's name. */
export function FakePdfView({ file, accessibilityLabel }: PdfViewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{file.name}</Text>;
}

/** A press draws `SIGNATURE_BASE64`. */
export function FakeSignaturePad({ ref, accessibilityLabel, onChange }: SignaturePadProps) {
  useImperativeHandle(ref, () => ({ clear: () => onChange(null) }));
  return <Pressable accessibilityLabel={accessibilityLabel} onPress={() => onChange(SIGNATURE_BASE64)} />;
}

/** `fireEvent.changeText(picker, 'YYYY-MM-DD')` picks a date. */
export function FakeDatePicker({ value, accessibilityLabel, onChange }: DatePickerProps) {
  return (
    <TextInput testID="date-picker" accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

export function FakeAppleSignInButton({ onPress }: AppleSignInButtonProps) {
  return <Pressable role="button" accessibilityLabel="Continuer avec Apple" onPress={onPress} />;
}
