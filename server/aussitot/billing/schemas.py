from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from aussitot.api.schemas import ApiModel
from aussitot.billing.purchases import Plan, Store

# The value becomes one path segment of a request to the store.
PurchaseId = Annotated[str, Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9._:-]*$", max_length=20_000)]


class EntitlementState(StrEnum):
    TRIAL = auto()
    ACTIVE = auto()
    EXPIRED = auto()


class PurchaseCreate(ApiModel):
    store: Store
    transaction_id: PurchaseId
    purchase_token: PurchaseId | None = None
    """The proof of possession: Apple's signed transaction (JWS), or Google Play's purchase token."""


class EntitlementRead(ApiModel):
    state: EntitlementState
    trial_ends_at: datetime
    trial_days_left: int
    """Rounded up, and 0 once the trial has ended."""
    plan: Plan | None
    store: Store | None
    expires_at: datetime | None
