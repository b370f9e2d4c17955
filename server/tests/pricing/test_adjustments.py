from decimal import Decimal
from types import SimpleNamespace

from hypothesis import given, settings
from hypothesis import strategies as st

from aussitot.pricing.adjustments import add_totals, negate_totals, split_amount
from aussitot.pricing.totals import Totals, VatSubtotal, compute_deposit, compute_totals
from aussitot.pricing.types import VAT_RATES, VatRegime

PERCENTS = st.decimals(0, 100, places=2)
LINES = st.lists(
    st.builds(
        SimpleNamespace,
        qty=st.decimals("0.001", 500, places=3),
        unit_price_ht=st.integers(0, 1_000_000),
        vat_rate=st.sampled_from(VAT_RATES),
    ),
    min_size=1,
    max_size=8,
)


def list_amounts(totals):
    return [amount for subtotal in totals.vat_breakdown for amount in (subtotal.base, subtotal.vat)]


@st.composite
def draw_invoiced_quote(draw):
    """Return the totals of a quote, of its deposit invoice and of its final invoice."""
    vat_regime = draw(st.sampled_from(VatRegime))
    quote = compute_totals(draw(LINES), vat_regime, draw(PERCENTS))
    deposit = compute_deposit(quote, vat_regime, draw(PERCENTS))
    return quote, deposit, add_totals(quote, negate_totals(deposit))


@settings(deadline=None)
@given(draw_invoiced_quote())
def test_deposit_and_final_invoice_add_up_to_the_quote_for_each_rate(invoiced_quote):
    quote, deposit, balance = invoiced_quote

    actual = [sum(amounts) for amounts in zip(list_amounts(deposit), list_amounts(balance), strict=True)]

    assert actual == list_amounts(quote)
    assert min(list_amounts(balance)) >= 0


@settings(deadline=None)
@given(draw_invoiced_quote())
def test_full_credit_brings_each_rate_to_zero(invoiced_quote):
    for totals in invoiced_quote:
        credit = negate_totals(split_amount(totals, totals.total_ttc))

        assert set(list_amounts(add_totals(totals, credit))) == {0}


@settings(deadline=None)
@given(draw_invoiced_quote(), st.data())
def test_successive_credits_are_exact_and_never_exceed_a_rate(invoiced_quote, data):
    _quote, _deposit, remainder = invoiced_quote
    for _ in range(3):
        amount_ttc = data.draw(st.integers(0, remainder.total_ttc))

        credit = split_amount(remainder, amount_ttc)
        remainder = add_totals(remainder, negate_totals(credit))

        assert credit.total_ttc == amount_ttc
        assert min(list_amounts(credit) + list_amounts(remainder)) >= 0


def test_amount_is_split_in_proportion_to_each_rate():
    totals = Totals((VatSubtotal(Decimal(10), 100_000, 10_000), VatSubtotal(Decimal(20), 200_000, 40_000)))

    assert list_amounts(split_amount(totals, 35_000)) == [10_000, 1000, 20_000, 4000]
