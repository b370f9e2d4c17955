from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from aussitot.database import Table, create_enum_type


class NumberSeries(StrEnum):
    """The value is the prefix of the series' numbers."""

    QUOTE = "D"
    INVOICE = "F"
    CREDIT_NOTE = "A"


class NumberCounter(Table, table=True):
    __tablename__ = "number_counters"

    company_id: UUID = Field(foreign_key="companies.id", ondelete="CASCADE", primary_key=True)
    series: NumberSeries = Field(sa_type=create_enum_type(NumberSeries), primary_key=True)
    year: int = Field(primary_key=True)
    last_sequence: int
