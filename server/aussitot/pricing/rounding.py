from decimal import ROUND_HALF_UP, Decimal


def round_cents(amount: Decimal) -> int:
    """Round a fractional number of cents half up."""
    return int(amount.to_integral_value(rounding=ROUND_HALF_UP))


def compute_percentage(cents: int, percent: Decimal) -> int:
    return round_cents(cents * percent / 100)
