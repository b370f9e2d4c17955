"""Reads subscriptions from the Google Play Developer API (`purchases.subscriptionsv2.get`)."""

from datetime import UTC, datetime
from http import HTTPStatus

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, Field, FilePath, ValidationError

from aussitot.billing.purchases import PLANS_BY_PRODUCT_ID, Subscription, select_current_subscription
from aussitot.config import EnvironmentSettings
from aussitot.errors import ErrorCode, ServiceUnavailableError

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
# 400: not a token of this package. 410: expired for more than 60 days.
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.GONE}
RENEWING_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"}
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"


class GooglePlaySettings(EnvironmentSettings):
    google_play_package_name: str
    google_play_service_account_path: FilePath


class LineItem(BaseModel):
    product_id: str = Field(alias="productId")
    expiry_time: AwareDatetime | None = Field(default=None, alias="expiryTime")


class SubscriptionPurchase(BaseModel):
    state: str = Field(alias="subscriptionState")
    line_items: list[LineItem] = Field(alias="lineItems")


def is_subscription_active(state: str, expiry_time: datetime) -> bool:
    """A canceled subscription runs to the end of its paid period. Google reports a revoked one as expired."""
    return state in RENEWING_STATES or (state == CANCELED_STATE and expiry_time > datetime.now(UTC))


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self.credentials = Credentials.from_service_account_file(
            settings.google_play_service_account_path, scopes=[OAUTH_SCOPE]
        )
        self.tokens_url = f"{APPLICATIONS_URL}/{settings.google_play_package_name}/purchases/subscriptionsv2/tokens"

    def fetch_subscription(self, purchase_token: str) -> Subscription | None:
        try:
            with AuthorizedSession(self.credentials) as session:
                response = session.get(f"{self.tokens_url}/{purchase_token}", timeout=TIMEOUT_SECONDS)
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                return None
            response.raise_for_status()
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        except (GoogleAuthError, OSError, ValidationError) as error:
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Google Play gave no usable answer") from error

        return select_current_subscription(
            Subscription(
                purchase_id=purchase_token,
                plan=PLANS_BY_PRODUCT_ID[item.product_id],
                expires_at=item.expiry_time,
                is_active=is_subscription_active(purchase.state, item.expiry_time),
            )
            for item in purchase.line_items
            if item.product_id in PLANS_BY_PRODUCT_ID and item.expiry_time is not None
        )
