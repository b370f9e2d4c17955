import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextTone = 'default' | 'secondary' | 'accent' | 'success' | 'warning' | 'danger' | 'onPrimary';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for columns of amounts and for timers. */
  tabular?: boolean;
}

export function getTextColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'accent':
    case 'onPrimary':
      return colors[tone];
    default:
      return tones[tone].text;
  }
}

export function AppText({ variant = 'body', tone = 'default', align, tabular, style, ...textProps }: AppTextProps) {
  const color = getTextColor(useTheme(), tone);
  const isLargeVariant = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isLargeVariant ? 1.4 : 2}
      style={[typography[variant], { color, textAlign: align }, tabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
