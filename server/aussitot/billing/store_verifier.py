from dataclasses import dataclass

from aussitot.billing.app_store import AppStoreClient
from aussitot.billing.google_play import GooglePlayClient
from aussitot.billing.purchases import Store, Subscription


@dataclass(frozen=True)
class StorePurchaseVerifier:
    app_store: AppStoreClient
    google_play: GooglePlayClient

    def verify_possession(self, store: Store, transaction_id: str, purchase_token: str | None) -> str | None:
        """Google's token is itself a secret. Apple's transaction ids can be guessed, so they must come signed."""
        if store is Store.GOOGLE or purchase_token is None:
            return purchase_token
        return transaction_id if self.app_store.read_transaction_id(purchase_token) == transaction_id else None

    def fetch_subscription(self, store: Store, purchase_id: str) -> Subscription | None:
        store_client = self.app_store if store is Store.APPLE else self.google_play
        return store_client.fetch_subscription(purchase_id)
