from dataclasses import dataclass

from aussitot.billing.app_store import AppStoreClient
from aussitot.billing.google_play import GooglePlayClient
from aussitot.billing.purchases import Store, Subscription


@dataclass(frozen=True)
class StorePurchaseVerifier:
    app_store: AppStoreClient
    google_play: GooglePlayClient

    def fetch_subscription(self, store: Store, purchase_id: str) -> Subscription | None:
        store_client = self.app_store if store is Store.APPLE else self.google_play
        return store_client.fetch_subscription(purchase_id)
