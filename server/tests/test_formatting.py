from datetime import UTC, datetime
from decimal import Decimal

import pytest

from aussitot.formatting import format_date_time, format_money, format_quantity


@pytest.mark.parametrize(
    ("cents", "expected"),
    [(0, "0,00 €"), (120_450, "1 204,50 €"), (-5, "−0,05 €"), (99_999_999_999, "999 999 999,99 €")],
)
def test_money_has_no_break_spaces_and_a_decimal_comma(cents, expected):
    assert format_money(cents) == expected.replace(" ", "\u00a0")


@pytest.mark.parametrize(("quantity", "expected"), [("2.500", "2,5"), ("1000.000", "1\u00a0000"), ("0.001", "0,001")])
def test_quantity_has_no_trailing_zero(quantity, expected):
    assert format_quantity(Decimal(quantity)) == expected


def test_time_is_written_in_the_paris_time_zone():
    assert format_date_time(datetime(2026, 12, 31, 23, 30, tzinfo=UTC)) == "1er janvier 2027 à 0\u00a0h\u00a030"
