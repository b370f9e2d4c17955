from datetime import datetime

import pytest

from aussitot.billing.google_play import GooglePlayClient, GooglePlaySettings
from aussitot.billing.purchases import Plan, Subscription
from aussitot.errors import ServiceUnavailableError
from tests.factories.credentials import GOOGLE_TOKEN_URL, write_service_account

PURCHASE_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications/fr.aussitot.app"
    "/purchases/subscriptionsv2/tokens/purchase-token"
)
FUTURE_TIME = "2099-01-01T00:00:00.123Z"
PAST_TIME = "2020-01-01T00:00:00Z"


@pytest.fixture
def google_play(tmp_path, transport):
    transport.set_response(GOOGLE_TOKEN_URL, 200, {"access_token": "access-token", "expires_in": 3600})
    settings = GooglePlaySettings(
        google_play_package_name="fr.aussitot.app",
        google_play_service_account_path=write_service_account(tmp_path / "account.json"),
    )
    return GooglePlayClient(settings)


def build_purchase_body(state="ACTIVE", **overrides):
    line_item = {"productId": "aussitot.pro.yearly", "expiryTime": FUTURE_TIME} | overrides
    return {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [line_item]}


def test_active_subscription_has_its_plan_and_expiry(google_play, transport):
    transport.set_response(PURCHASE_URL, 200, build_purchase_body())

    actual = google_play.fetch_subscription("purchase-token")

    assert actual == Subscription("purchase-token", Plan.YEARLY, datetime.fromisoformat(FUTURE_TIME), is_active=True)


def test_request_carries_the_service_account_token(google_play, transport):
    transport.set_response(PURCHASE_URL, 200, build_purchase_body())

    google_play.fetch_subscription("purchase-token")

    assert transport.requests_by_url[PURCHASE_URL].headers["Authorization"] == "Bearer access-token"


@pytest.mark.parametrize(
    ("state", "expiry_time", "expected"),
    [
        ("IN_GRACE_PERIOD", FUTURE_TIME, True),
        ("CANCELED", FUTURE_TIME, True),
        ("CANCELED", PAST_TIME, False),
        ("PENDING", FUTURE_TIME, False),
        ("ON_HOLD", PAST_TIME, False),
        ("PAUSED", PAST_TIME, False),
        ("EXPIRED", FUTURE_TIME, False),
    ],
)
def test_only_paid_states_are_active(google_play, transport, state, expiry_time, expected):
    transport.set_response(PURCHASE_URL, 200, build_purchase_body(state, expiryTime=expiry_time))

    assert google_play.fetch_subscription("purchase-token").is_active is expected


@pytest.mark.parametrize(
    ("status_code", "body"), [(200, build_purchase_body(productId="other.product")), (400, {}), (410, {})]
)
def test_other_product_or_unknown_token_is_not_a_subscription(google_play, transport, status_code, body):
    transport.set_response(PURCHASE_URL, status_code, body)

    assert google_play.fetch_subscription("purchase-token") is None


@pytest.mark.parametrize("status_code", [200, 401, 403, 404, 429, 503])
def test_unusable_answer_is_an_outage(google_play, transport, status_code):
    transport.set_response(PURCHASE_URL, status_code, {})

    with pytest.raises(ServiceUnavailableError):
        google_play.fetch_subscription("purchase-token")


def test_refused_service_account_is_an_outage(google_play, transport):
    transport.set_response(GOOGLE_TOKEN_URL, 400, {"error": "invalid_grant"})
    transport.set_response(PURCHASE_URL, 200, build_purchase_body())

    with pytest.raises(ServiceUnavailableError):
        google_play.fetch_subscription("purchase-token")


def test_unreachable_store_is_an_outage(google_play):
    with pytest.raises(ServiceUnavailableError):
        google_play.fetch_subscription("purchase-token")
