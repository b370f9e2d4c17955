"""Arithmetic on stored totals, rate by rate. VAT is never computed again, so documents add up to the cent."""

from decimal import Decimal

from aussitot.pricing.rounding import round_cents
from aussitot.pricing.totals import Totals, VatSubtotal


def add_totals(*terms: Totals) -> Totals:
    subtotals = [subtotal for totals in terms for subtotal in totals.vat_breakdown]
    vat_breakdown = tuple(
        VatSubtotal(
            rate,
            base=sum(subtotal.base for subtotal in subtotals if subtotal.rate == rate),
            vat=sum(subtotal.vat for subtotal in subtotals if subtotal.rate == rate),
        )
        for rate in sorted({subtotal.rate for subtotal in subtotals})
    )
    return Totals(vat_breakdown, discount_ht=sum(totals.discount_ht for totals in terms))


def negate_totals(totals: Totals) -> Totals:
    """Return the opposite bases and VAT. The bases are already net of the discount, which is left out."""
    return Totals(tuple(VatSubtotal(subtotal.rate, -subtotal.base, -subtotal.vat) for subtotal in totals.vat_breakdown))


def prorate_cents(cents: int, numerator: int, denominator: int) -> int:
    return round_cents(Decimal(cents * numerator) / denominator)


def split_amount(totals: Totals, amount_ttc: int) -> Totals:
    """Split `amount_ttc`, at most `totals.total_ttc`, in proportion to each rate's base and VAT.

    The parts add up to `amount_ttc`, and none exceeds the base or the VAT that it is taken from.
    """
    parts = []
    remaining_amount, remaining_total = amount_ttc, totals.total_ttc
    for subtotal in totals.vat_breakdown:
        subtotal_ttc = subtotal.base + subtotal.vat
        if subtotal_ttc == 0:
            continue
        part_ttc = prorate_cents(remaining_amount, subtotal_ttc, remaining_total)
        part_base = prorate_cents(part_ttc, subtotal.base, subtotal_ttc)
        parts.append(VatSubtotal(subtotal.rate, part_base, part_ttc - part_base))
        remaining_amount -= part_ttc
        remaining_total -= subtotal_ttc
    return Totals(tuple(parts))
