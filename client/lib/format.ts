// Intl.NumberFormat varies with the OS and groups with U+202F, which is too narrow to see in Inter.
const NO_BREAK_SPACE = '\u00A0';

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats cents without the currency, as the initial text of a price field: 120450 gives "1 204,50". */
export function formatPriceInput(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '−' : ''}${groupThousands(digits.slice(0, -2))},${digits.slice(-2)}`;
}

/** 120450 gives "1 204,50 €". */
export function formatMoney(cents: number): string {
  return `${formatPriceInput(cents)}${NO_BREAK_SPACE}€`;
}

/** Formats a number or an API decimal string without trailing zeros: "1200.500" gives "1 200,5". */
export function formatDecimal(value: string | number): string {
  const [integerDigits = '', fractionDigits = ''] = String(value).split('.');
  const significantFraction = fractionDigits.replace(/0+$/, '');
  return groupThousands(integerDigits) + (significantFraction ? `,${significantFraction}` : '');
}

/** ("12.500", "m²") gives "12,5 m²". */
export function formatQuantity(quantity: string | number, unit: string): string {
  // The other units are symbols, which have no plural.
  const pluralSuffix = unit === 'forfait' && Number(quantity) >= 2 ? 's' : '';
  return `${formatDecimal(quantity)}${NO_BREAK_SPACE}${unit}${pluralSuffix}`;
}

/** 5.5 gives "5,5 %". */
export function formatPercent(percent: string | number): string {
  return formatQuantity(percent, '%');
}

/** Groups a normalized IBAN by four characters, with spaces at which a line can wrap. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?!$)/g, '$& ');
}
