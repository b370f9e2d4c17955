from datetime import datetime
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from aussitot.billing.purchases import Plan, Store
from aussitot.database import Table, create_enum_type


class Entitlement(Table, table=True):
    """The store's last answer about a user's subscription. The trial needs no row: it starts at `User.created_at`."""

    __tablename__ = "entitlements"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    store: Store = Field(sa_type=create_enum_type(Store))
    purchase_id: str
    plan: Plan = Field(sa_type=create_enum_type(Plan))
    expires_at: datetime
    is_active: bool
    next_check_at: datetime
