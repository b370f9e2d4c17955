"""French notation for the text that the server writes. Groups are joined by U+00A0, which Inter draws wide enough."""

from datetime import date, datetime
from decimal import Decimal

import phonenumbers

from aussitot.clock import BUSINESS_TIME_ZONE

NO_BREAK_SPACE = "\N{NO-BREAK SPACE}"
FRENCH_SEPARATORS = str.maketrans({",": NO_BREAK_SPACE, ".": ",", "-": "\N{MINUS SIGN}"})
MONTH_NAMES = (
    *("janvier", "février", "mars", "avril", "mai", "juin"),
    *("juillet", "août", "septembre", "octobre", "novembre", "décembre"),
)


def format_money(cents: int) -> str:
    return f"{Decimal(cents) / 100:,.2f}{NO_BREAK_SPACE}€".translate(FRENCH_SEPARATORS)


def format_quantity(quantity: Decimal) -> str:
    return f"{quantity.normalize():,f}".translate(FRENCH_SEPARATORS)


def format_percent(percent: Decimal) -> str:
    return f"{format_quantity(percent)}{NO_BREAK_SPACE}%"


def format_date(value: date) -> str:
    day = "1er" if value.day == 1 else value.day
    return f"{day} {MONTH_NAMES[value.month - 1]} {value.year}"


def format_date_time(value: datetime) -> str:
    local_time = value.astimezone(BUSINESS_TIME_ZONE)
    return f"{format_date(local_time)} à {local_time.hour}{NO_BREAK_SPACE}h{NO_BREAK_SPACE}{local_time:%M}"


def format_phone(e164_number: str) -> str:
    """Write the number as it is dialled from mainland France."""
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(e164_number), "FR")
