"""Totals of a document, in cents. client/lib/totals.ts mirrors this module, and one file of vectors tests both."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from decimal import Decimal
from typing import Protocol

from aussitot.pricing.rounding import compute_percentage, round_cents
from aussitot.pricing.types import VatRegime


class PricedLine(Protocol):
    @property
    def qty(self) -> Decimal: ...
    @property
    def unit_price_ht(self) -> int: ...
    @property
    def vat_rate(self) -> Decimal: ...


@dataclass(frozen=True)
class VatSubtotal:
    rate: Decimal
    base: int
    vat: int


@dataclass(frozen=True)
class Totals:
    vat_breakdown: tuple[VatSubtotal, ...]
    """One entry a rate, in ascending order. Each base is net of the discount."""
    discount_ht: int = 0

    @property
    def total_ht(self) -> int:
        return sum(subtotal.base for subtotal in self.vat_breakdown)

    @property
    def total_vat(self) -> int:
        return sum(subtotal.vat for subtotal in self.vat_breakdown)

    @property
    def total_ttc(self) -> int:
        return self.total_ht + self.total_vat


def compute_line_total(line: PricedLine) -> int:
    return round_cents(line.qty * line.unit_price_ht)


def compute_vat_subtotal(rate: Decimal, base: int, vat_regime: VatRegime) -> VatSubtotal:
    vat = compute_percentage(base, rate) if vat_regime is VatRegime.STANDARD else 0
    return VatSubtotal(rate, base, vat)


def compute_totals(lines: Iterable[PricedLine], vat_regime: VatRegime, discount_percent: Decimal) -> Totals:
    gross_bases: defaultdict[Decimal, int] = defaultdict(int)
    for line in lines:
        gross_bases[line.vat_rate] += compute_line_total(line)
    discounts = {rate: compute_percentage(base, discount_percent) for rate, base in gross_bases.items()}
    vat_breakdown = tuple(
        compute_vat_subtotal(rate, gross_bases[rate] - discounts[rate], vat_regime) for rate in sorted(gross_bases)
    )
    return Totals(vat_breakdown, discount_ht=sum(discounts.values()))


def apply_vat_regime(totals: Totals, vat_regime: VatRegime) -> Totals:
    """Return `totals` without VAT if `vat_regime` charges none."""
    if vat_regime is VatRegime.STANDARD:
        return totals
    return replace(totals, vat_breakdown=tuple(replace(subtotal, vat=0) for subtotal in totals.vat_breakdown))


def compute_deposit(totals: Totals, vat_regime: VatRegime, deposit_percent: Decimal) -> Totals:
    """Take `deposit_percent` of each rate's base and charge VAT on the result."""
    return Totals(
        tuple(
            compute_vat_subtotal(subtotal.rate, compute_percentage(subtotal.base, deposit_percent), vat_regime)
            for subtotal in totals.vat_breakdown
        )
    )
