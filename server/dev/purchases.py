from dataclasses import dataclass
from datetime import timedelta

from aussitot.billing.purchases import Plan, Store, Subscription
from aussitot.clock import Clock

PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}


@dataclass(frozen=True)
class DevPurchaseVerifier:
    """Accepts `dev:<plan>:<random>` as a subscription that always renews."""

    clock: Clock

    def verify_possession(self, store: Store, transaction_id: str, purchase_token: str | None) -> str:
        return purchase_token or transaction_id

    def fetch_subscription(self, store: Store, purchase_id: str) -> Subscription | None:
        for plan, duration in PLAN_DURATIONS.items():
            if purchase_id.startswith(f"dev:{plan}:"):
                return Subscription(purchase_id, plan, self.clock.get_time() + duration, is_active=True)
        return None
