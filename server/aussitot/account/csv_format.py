"""CSV as French Excel reads it: a byte order mark, semicolons and decimal commas."""

import csv
import re
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from decimal import Decimal
from io import StringIO

from aussitot.clock import to_business_date

Cell = str | int | Decimal | date | None

BYTE_ORDER_MARK = "\ufeff"
# Text that a spreadsheet would run as a formula, or convert to a number or a date.
INTERPRETED_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|\d[\d.,/:%Ee+\-]*$")


def to_euros(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def format_cell(cell: Cell) -> str:
    match cell:
        case None:
            return ""
        case str():
            return f"'{cell}" if INTERPRETED_TEXT_PATTERN.match(cell) else cell
        case int():
            return str(cell)
        case Decimal():
            return f"{cell:f}".replace(".", ",")
        case datetime():
            return format_cell(to_business_date(cell))
        case date():
            return f"{cell:%d/%m/%Y}"


def format_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> str:
    output = StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(header)
    writer.writerows(map(format_cell, row) for row in rows)
    return BYTE_ORDER_MARK + output.getvalue()
