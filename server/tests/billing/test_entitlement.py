from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from aussitot.billing.purchases import Plan, Store, Subscription
from aussitot.errors import ErrorCode, ServiceUnavailableError

TRANSACTION_ID = "dev:monthly:1"
OUTAGE_ERROR = ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "store is down")


@pytest.fixture
def services(services):
    return replace(services, purchase_verifier=Mock(wraps=services.purchase_verifier))


@pytest.fixture
def fetch_subscription(services):
    return services.purchase_verifier.fetch_subscription


@pytest.fixture
def inactive_subscription(clock):
    return Subscription(TRANSACTION_ID, Plan.MONTHLY, clock.time, is_active=False)


def post_purchase(api_client, **overrides):
    body = {"store": "apple", "transactionId": TRANSACTION_ID, "purchaseToken": None} | overrides
    return api_client.post("/entitlement/purchases", json=body)


def get_state(api_client):
    return api_client.get("/entitlement").json()["state"]


@pytest.mark.parametrize(
    ("elapsed_time", "expected"),
    [(timedelta(0), ("trial", 7)), (timedelta(days=7, seconds=-1), ("trial", 1)), (timedelta(days=7), ("expired", 0))],
)
def test_trial_lasts_seven_days(api_client, clock, elapsed_time, expected):
    clock.time += elapsed_time

    entitlement = api_client.get("/entitlement").json()

    assert (entitlement["state"], entitlement["trialDaysLeft"]) == expected


def test_new_sign_in_does_not_restart_the_trial(api_client, sign_in, clock):
    clock.advance_days(8)

    assert get_state(sign_in("owner")) == "expired"


def test_purchase_activates_an_expired_account(api_client, clock):
    clock.advance_days(8)

    entitlement = post_purchase(api_client, transactionId="dev:yearly:1").json()

    assert (entitlement["state"], entitlement["plan"]) == ("active", "yearly")


def test_google_purchase_is_verified_by_its_token(api_client, fetch_subscription):
    post_purchase(api_client, store="google", transactionId="GPA.1234-5678..0", purchaseToken="abc.AO-J1_x")

    fetch_subscription.assert_called_once_with(Store.GOOGLE, "abc.AO-J1_x")


@pytest.mark.parametrize(
    ("transaction_id", "expected_code"), [("1002", "invalid_purchase"), ("../1002", "validation_failed")]
)
def test_unknown_purchase_is_refused(api_client, transaction_id, expected_code):
    response = post_purchase(api_client, transactionId=transaction_id)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_inactive_purchase_does_not_replace_the_subscription(api_client, fetch_subscription, inactive_subscription):
    post_purchase(api_client, transactionId="dev:yearly:2")
    fetch_subscription.return_value = inactive_subscription

    response = post_purchase(api_client)

    assert (response.json()["code"], get_state(api_client)) == ("purchase_inactive", "active")


def test_purchase_during_an_outage_returns_503(api_client, fetch_subscription):
    fetch_subscription.side_effect = OUTAGE_ERROR

    assert post_purchase(api_client).status_code == 503


def test_restored_purchase_leaves_its_previous_account(api_client, other_api_client, clock):
    clock.advance_days(8)
    post_purchase(api_client)

    post_purchase(other_api_client)

    assert (get_state(api_client), get_state(other_api_client)) == ("expired", "active")


def test_concurrent_reports_of_a_purchase_activate_one_account(api_client, other_api_client):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(post_purchase, [api_client, other_api_client] * 3))

    assert {response.status_code for response in responses} == {200}
    assert {get_state(api_client), get_state(other_api_client)} == {"active", "trial"}


def test_renewal_is_read_from_the_store(api_client, clock):
    first_period = post_purchase(api_client).json()
    clock.advance_days(31)

    second_period = api_client.get("/entitlement").json()

    assert second_period["state"] == "active"
    assert second_period["expiresAt"] > first_period["expiresAt"]


@pytest.mark.parametrize("day_count", [pytest.param(8, id="refunded"), pytest.param(31, id="not-renewed")])
def test_subscription_ends_when_the_store_says_so(
    api_client, clock, fetch_subscription, inactive_subscription, day_count
):
    post_purchase(api_client)
    fetch_subscription.return_value = inactive_subscription

    clock.advance_days(day_count)

    assert get_state(api_client) == "expired"


def test_store_outage_keeps_a_subscriber_active(api_client, clock, fetch_subscription):
    post_purchase(api_client)
    fetch_subscription.side_effect = OUTAGE_ERROR

    clock.advance_days(31)

    assert get_state(api_client) == "active"


def test_store_outage_does_not_revive_an_ended_subscription(api_client, clock, fetch_subscription):
    post_purchase(api_client)
    fetch_subscription.side_effect = [None, OUTAGE_ERROR]
    clock.advance_days(31)
    get_state(api_client)

    clock.advance_days(2)

    assert get_state(api_client) == "expired"


def test_store_is_not_queried_on_each_request(api_client, fetch_subscription):
    post_purchase(api_client)

    get_state(api_client)

    assert fetch_subscription.call_count == 1
