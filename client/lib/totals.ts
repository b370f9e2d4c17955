// Mirrors server/aussitot/pricing/totals.py so that drafts have totals offline. One file of vectors tests both.

const QUANTITY_DECIMAL_COUNT = 3;
const PERCENT_DECIMAL_COUNT = 2;

export interface PricedLine {
  /** A decimal string with a point, such as "1.5". */
  qty: string;
  unitPriceHT: number;
  vatRate: number;
}

export interface PricedDocument {
  lines: readonly PricedLine[];
  vatRegime: 'standard' | 'exempt' | 'reverse_charge';
  discountPercent: string;
  depositPercent: string;
}

interface VatSubtotal {
  rate: number;
  base: number;
  vat: number;
}

/** Amounts are integer cents. */
export interface Totals {
  /** One entry a rate, in ascending order. Each base is net of the discount. */
  vatBreakdown: VatSubtotal[];
  discountHT: number;
  totalHT: number;
  totalVAT: number;
  totalTTC: number;
  depositTTC: number;
}

function toScaledInteger(decimal: string, decimalCount: number): bigint {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  return BigInt(integerDigits + fractionDigits.padEnd(decimalCount, '0'));
}

/** Rounds a half away from zero, as the server's ROUND_HALF_UP does. A credit note has negative amounts. */
function divideHalfUp(dividend: bigint, divisor: bigint): number {
  const offset = dividend < 0n ? -divisor / 2n : divisor / 2n;
  return Number((dividend + offset) / divisor);
}

function computePercentage(cents: number, percent: string): number {
  return divideHalfUp(BigInt(cents) * toScaledInteger(percent, PERCENT_DECIMAL_COUNT), 10_000n);
}

function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export function computeLineTotal({ qty, unitPriceHT }: Pick<PricedLine, 'qty' | 'unitPriceHT'>): number {
  return divideHalfUp(toScaledInteger(qty, QUANTITY_DECIMAL_COUNT) * BigInt(unitPriceHT), 1000n);
}

export function computeTotals({ lines, vatRegime, discountPercent, depositPercent }: PricedDocument): Totals {
  const computeVatSubtotal = (rate: number, base: number): VatSubtotal => ({
    rate,
    base,
    vat: vatRegime === 'standard' ? computePercentage(base, String(rate)) : 0,
  });

  const rates = [...new Set(lines.map((line) => line.vatRate))].sort((first, second) => first - second);
  const vatBreakdown = rates.map((rate) => {
    const grossBase = sumAmounts(lines.filter((line) => line.vatRate === rate).map(computeLineTotal));
    return computeVatSubtotal(rate, grossBase - computePercentage(grossBase, discountPercent));
  });
  const depositBreakdown = vatBreakdown.map(({ rate, base }) =>
    computeVatSubtotal(rate, computePercentage(base, depositPercent)),
  );
  const totalHT = sumAmounts(vatBreakdown.map(({ base }) => base));
  const totalVAT = sumAmounts(vatBreakdown.map(({ vat }) => vat));

  return {
    vatBreakdown,
    discountHT: sumAmounts(lines.map(computeLineTotal)) - totalHT,
    totalHT,
    totalVAT,
    totalTTC: totalHT + totalVAT,
    depositTTC: sumAmounts(depositBreakdown.map(({ base, vat }) => base + vat)),
  };
}
