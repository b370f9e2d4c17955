import { StyleSheet } from 'react-native';

import { AppText, type TextTone } from '@/components/AppText';
import { typography } from '@/constants/theme';
import { formatMoney } from '@/lib/format';

const MAX_FULL_SIZE_LENGTH = '99 999,99 €'.length;

interface AmountProps {
  cents: number;
  /** "TTC" or "HT", in small type after the amount. */
  suffix?: string;
  variant?: 'amount' | 'pageTitle' | 'title' | 'bodyStrong';
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

/** A prominent amount. It shrinks to fit its line, because a truncated amount would be misread. */
export function Amount({ cents, suffix, variant = 'amount', tone, align }: AmountProps) {
  const text = formatMoney(cents);
  const fontSize = typography[variant].fontSize * Math.min(1, MAX_FULL_SIZE_LENGTH / text.length);

  return (
    <AppText
      variant={variant}
      tone={tone}
      align={align}
      // The kerning of a proportional "1" hides the thousands separator after it.
      tabular={/1\s\d/.test(text)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, { fontSize }]}
    >
      {text}
      {suffix ? (
        <AppText variant="smallStrong" tone={tone === 'onPrimary' ? tone : 'secondary'}>{` ${suffix}`}</AppText>
      ) : null}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1, letterSpacing: 0 },
});
