from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol


class Store(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class Plan(StrEnum):
    MONTHLY = auto()
    YEARLY = auto()


@dataclass(frozen=True)
class Subscription:
    purchase_id: str
    """Stable across renewals: Apple's original transaction id, or Google's purchase token."""
    plan: Plan
    expires_at: datetime
    """The end of the paid period, or of the grace period that follows it."""
    is_active: bool


class PurchaseVerifier(Protocol):
    def fetch_subscription(self, store: Store, purchase_id: str) -> Subscription | None:
        """Return the subscription's current state, or None if `purchase_id` is not a Pro purchase of this app.

        Raise `ServiceUnavailableError` if the store gives no usable answer.
        """
