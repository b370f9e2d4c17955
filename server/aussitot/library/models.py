from decimal import Decimal

from sqlmodel import BigInteger, CheckConstraint, Field

from aussitot.database import create_enum_type
from aussitot.pricing.types import LineKind, Unit
from aussitot.records import CompanyRecord


class LibraryItem(CompanyRecord, table=True):
    __tablename__ = "library_items"
    __table_args__ = (CheckConstraint("unit_price_ht >= 0", name="unit_price_ht"),)

    label: str
    unit: Unit = Field(sa_type=create_enum_type(Unit))
    unit_price_ht: int = Field(sa_type=BigInteger)
    vat_rate: Decimal = Field(max_digits=3, decimal_places=1)
    kind: LineKind = Field(sa_type=create_enum_type(LineKind))
    usage_count: int = 0
    """The number of issued quotes that have a line from this item."""
