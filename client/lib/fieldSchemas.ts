import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatDecimal } from '@/lib/format';

// A single dot before three digits is a thousands separator in French and a decimal point on some keypads.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const DOT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const DECIMAL_PATTERN = /^(\d*|\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/;

interface DecimalRules {
  minimum: number;
  maximum: number;
  maxFractionDigits: number;
}

/** Returns `text` as an API decimal string such as "1200.5", or the French message that says why it is invalid. */
function parseDecimal(text: string, rules: DecimalRules): { value: string } | { message: string } {
  if (text === '') {
    return { message: i18n.t('validation.required') };
  }
  if (/^[-−]\s*\d/.test(text)) {
    return { message: i18n.t('validation.negative') };
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return { message: i18n.t('validation.ambiguous', { text, integer: text.replace('.', '') }) };
  }

  const match = DECIMAL_PATTERN.exec(DOT_GROUPED_PATTERN.test(text) ? text.replaceAll('.', '') : text);
  if (!match || !/\d/.test(text)) {
    return { message: i18n.t('validation.notANumber') };
  }

  const [, integerDigits = '', fractionDigits = ''] = match;
  if (fractionDigits.length > rules.maxFractionDigits) {
    const key = rules.maxFractionDigits === 0 ? 'validation.notAnInteger' : 'validation.tooManyDecimals';
    return { message: i18n.t(key, { maximum: rules.maxFractionDigits }) };
  }

  // No arithmetic is applied, so a value of at most 15 digits converts back to the same digits.
  const value = Number(`0${integerDigits.replace(/\s/g, '')}.${fractionDigits}`);
  if (value < rules.minimum) {
    return { message: i18n.t('validation.belowMinimum', { minimum: formatDecimal(rules.minimum) }) };
  }
  if (value > rules.maximum) {
    return { message: i18n.t('validation.aboveMaximum', { maximum: formatDecimal(rules.maximum) }) };
  }
  return { value: String(value) };
}

function createDecimalSchema(rules: DecimalRules, removeUnit = (text: string) => text): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimal(removeUnit(text.trim()).trim(), rules);
    if ('message' in result) {
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    }
    return result.value;
  });
}

/** Accepts "45 €", "45 euros", and "12€50" for 12,50. */
function removeCurrency(text: string): string {
  return text.replace(/(\d)\s*€\s*(\d{2})$/, '$1,$2').replace(/(€|euros?|eur)$/i, '');
}

function convertToCents(decimal: string): number {
  const [integerDigits, fractionDigits = ''] = decimal.split('.');
  return Number(`${integerDigits}${fractionDigits.padEnd(2, '0')}`);
}

function createMoneySchema(maximumEuros: number): z.ZodType<number, string> {
  return createDecimalSchema({ minimum: 0, maximum: maximumEuros, maxFractionDigits: 2 }, removeCurrency).transform(
    convertToCents,
  );
}

/** Parses a typed unit price into cents. */
export const priceSchema = createMoneySchema(9_999_999.99);

/** Parses a typed document amount, such as that of a credit note, into cents. */
export const amountSchema = createMoneySchema(999_999_999.99);

/** Parses a typed quantity into an API decimal string. */
export const quantitySchema = createDecimalSchema({ minimum: 0.001, maximum: 99_999, maxFractionDigits: 3 });

/** Parses a typed percentage, from 0 to 100, into an API decimal string. */
export const percentSchema = createDecimalSchema({ minimum: 0, maximum: 100, maxFractionDigits: 2 }, (text) =>
  text.replace(/%$/, ''),
);

export function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return createDecimalSchema({ minimum, maximum, maxFractionDigits: 0 }).transform(Number);
}

/** Trims a required text and limits its length. */
export function createTextSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, i18n.t('validation.required'))
    .max(maxLength, i18n.t('validation.tooLong', { maximum: formatDecimal(maxLength) }));
}

/** Makes a field optional: blank text gives `null`, and any other text is parsed by `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
