from collections.abc import Iterable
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


PLANS_BY_PRODUCT_ID = {"aussitot.pro.monthly": Plan.MONTHLY, "aussitot.pro.yearly": Plan.YEARLY}


@dataclass(frozen=True)
class Subscription:
    purchase_id: str
    """Stable across renewals: Apple's original transaction id, or Google's purchase token."""
    plan: Plan
    expires_at: datetime
    """The end of the paid period, or of the grace period that follows it."""
    is_active: bool


def select_current_subscription(subscriptions: Iterable[Subscription]) -> Subscription | None:
    return max(subscriptions, key=lambda subscription: (subscription.is_active, subscription.expires_at), default=None)


class PurchaseVerifier(Protocol):
    def verify_possession(self, store: Store, transaction_id: str, purchase_token: str | None) -> str | None:
        """Return the `purchase_id` to fetch, or None unless `purchase_token` proves that the caller holds it."""

    def fetch_subscription(self, store: Store, purchase_id: str) -> Subscription | None:
        """Return the subscription's current state, or None if `purchase_id` is not a Pro purchase of this app.

        Raise `ServiceUnavailableError` if the store gives no usable answer.
        """
