"""The period in which a consumer can withdraw from a signed quote."""

from datetime import date, timedelta

import holidays

from aussitot.clock import to_business_date
from aussitot.quotes.models import Quote

WITHDRAWAL_PERIOD = timedelta(days=14)


def compute_withdrawal_deadline(signed_on: date) -> date:
    """Return the last day of the period. A Saturday, Sunday or public holiday moves it to the next working day."""
    calendar = holidays.country_holidays("FR")
    deadline = signed_on + WITHDRAWAL_PERIOD
    while not calendar.is_working_day(deadline):
        deadline += timedelta(days=1)
    return deadline


def find_withdrawal_deadline(quote: Quote, today: date) -> date | None:
    """Return None if the client has no right of withdrawal on `today`."""
    if quote.signed_at is None or not quote.has_withdrawal_right:
        return None
    deadline = compute_withdrawal_deadline(to_business_date(quote.signed_at))
    return deadline if today <= deadline else None
