import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface FieldLayoutProps {
  label?: string;
  help?: string;
  /** Replaces `help`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the help or error message under it. */
export function FieldLayout({ label, help, error, style, children }: PropsWithChildren<FieldLayoutProps>) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="smallStrong">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="small" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {help && !error ? (
        <AppText variant="small" tone="secondary">
          {help}
        </AppText>
      ) : null}
    </View>
  );
}

interface FieldFrameProps {
  focused: boolean;
  invalid: boolean;
  readOnly?: boolean;
}

/** The border is an overlay, so that its width can change on focus without moving the content. */
export function FieldFrame({ focused, invalid, readOnly, children }: PropsWithChildren<FieldFrameProps>) {
  const { colors } = useTheme();
  const validBorderColor = focused ? colors.accent : colors.borderStrong;
  const borderColor = invalid ? colors.danger : validBorderColor;

  return (
    <View style={[styles.frame, { backgroundColor: readOnly ? colors.fill : colors.card }]}>
      {children}
      <View style={[styles.border, { borderColor, borderWidth: focused ? 2 : 1 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  border: { position: 'absolute', inset: 0, borderRadius: radii.field, pointerEvents: 'none' },
});
