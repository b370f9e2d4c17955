from dataclasses import replace
from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from appstoreserverlibrary.models.Status import Status

from aussitot.billing.app_store import AppStoreClient, AppStoreSettings
from aussitot.billing.purchases import Plan, Subscription
from aussitot.billing.store_verifier import StorePurchaseVerifier
from aussitot.errors import ServiceUnavailableError
from tests.factories.credentials import sign_app_store_payload, write_apple_key, write_root_certificate

# Apple's library hands PyJWT its keys in a deprecated form.
pytestmark = pytest.mark.filterwarnings("ignore::jwt.warnings.RemovedInPyjwt3Warning")

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1/subscriptions/1002"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1/subscriptions/1002"
NOT_FOUND_BODY = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
EXPIRY_TIME = datetime(2027, 2, 11, tzinfo=UTC)
GRACE_PERIOD_EXPIRY_TIME = datetime(2027, 2, 27, tzinfo=UTC)


@pytest.fixture
def app_store(tmp_path):
    settings = AppStoreSettings(
        apple_bundle_id="fr.aussitot.app",
        app_store_app_id=1234,
        app_store_issuer_id="issuer-id",
        app_store_key_id="key-id",
        app_store_key_path=write_apple_key(tmp_path / "key.p8"),
        app_store_root_certificate_path=write_root_certificate(tmp_path / "root.cer"),
    )
    return AppStoreClient(settings)


def sign_transaction(environment="Production", root_name="root", **overrides):
    transaction = {
        "transactionId": "1002",
        "originalTransactionId": "1001",
        "bundleId": "fr.aussitot.app",
        "productId": "aussitot.pro.monthly",
        "expiresDate": int(EXPIRY_TIME.timestamp()) * 1000,
        "environment": environment,
    }
    return sign_app_store_payload(transaction | overrides, root_name)


def build_status_body(status=Status.ACTIVE, environment="Production", root_name="root", **overrides):
    renewal = {"gracePeriodExpiresDate": int(GRACE_PERIOD_EXPIRY_TIME.timestamp()) * 1000, "environment": environment}
    item = {
        "status": status,
        "originalTransactionId": "1001",
        "signedTransactionInfo": sign_transaction(environment, root_name, **overrides),
        "signedRenewalInfo": sign_app_store_payload(renewal, root_name),
    }
    return {"environment": environment, "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}]}


def test_renewal_is_identified_by_its_original_transaction(app_store, transport):
    transport.set_response(PRODUCTION_URL, 200, build_status_body())

    assert app_store.fetch_subscription("1002") == Subscription("1001", Plan.MONTHLY, EXPIRY_TIME, is_active=True)


def test_grace_period_extends_the_subscription(app_store, transport):
    transport.set_response(PRODUCTION_URL, 200, build_status_body(Status.BILLING_GRACE_PERIOD))

    subscription = app_store.fetch_subscription("1002")

    assert (subscription.is_active, subscription.expires_at) == (True, GRACE_PERIOD_EXPIRY_TIME)


@pytest.mark.parametrize(
    "overrides",
    [{"status": Status.EXPIRED}, {"status": Status.BILLING_RETRY}, {"status": Status.REVOKED}, {"revocationDate": 1}],
)
def test_expired_or_revoked_subscription_is_inactive(app_store, transport, overrides):
    transport.set_response(PRODUCTION_URL, 200, build_status_body(**overrides))

    assert app_store.fetch_subscription("1002").is_active is False


def test_other_product_is_not_a_subscription(app_store, transport):
    transport.set_response(PRODUCTION_URL, 200, build_status_body(productId="other.product"))
    transport.set_response(SANDBOX_URL, 404, NOT_FOUND_BODY)

    assert app_store.fetch_subscription("1002") is None


def test_unknown_transaction_is_not_a_subscription(app_store, transport):
    transport.set_response(PRODUCTION_URL, 404, NOT_FOUND_BODY)
    transport.set_response(SANDBOX_URL, 404, NOT_FOUND_BODY)

    assert app_store.fetch_subscription("1002") is None


@pytest.mark.parametrize("overrides", [{"bundleId": "com.example.other"}, {"root_name": "untrusted-root"}])
def test_transaction_of_another_app_or_signer_is_not_trusted(app_store, transport, overrides):
    transport.set_response(PRODUCTION_URL, 200, build_status_body(**overrides))

    with pytest.raises(ServiceUnavailableError):
        app_store.fetch_subscription("1002")


@pytest.mark.parametrize(("status_code", "body"), [(404, NOT_FOUND_BODY), (401, "Unauthenticated")])
def test_app_review_purchase_is_found_in_the_sandbox(app_store, transport, status_code, body):
    transport.set_response(PRODUCTION_URL, status_code, body)
    transport.set_response(SANDBOX_URL, 200, build_status_body(environment="Sandbox"))

    assert app_store.fetch_subscription("1002").is_active is True


@pytest.mark.parametrize("status_code", [401, 429, 500])
def test_production_failure_is_an_outage(app_store, transport, status_code):
    transport.set_response(PRODUCTION_URL, status_code, {})
    transport.set_response(SANDBOX_URL, 404, NOT_FOUND_BODY)

    with pytest.raises(ServiceUnavailableError):
        app_store.fetch_subscription("1002")


def test_unreachable_store_is_an_outage(app_store):
    with pytest.raises(ServiceUnavailableError):
        app_store.fetch_subscription("1002")


@pytest.fixture
def post_purchase(app, api_client, app_store):
    app.state.services = replace(app.state.services, purchase_verifier=StorePurchaseVerifier(app_store, Mock()))
    body = {"store": "apple", "transactionId": "1002"}
    return lambda token: api_client.post("/entitlement/purchases", json=body | {"purchaseToken": token}).json()


def test_signed_transaction_activates_the_account(post_purchase, transport):
    transport.set_response(PRODUCTION_URL, 200, build_status_body())

    assert post_purchase(sign_transaction())["state"] == "active"


def test_signed_sandbox_transaction_is_read(app_store):
    assert app_store.read_transaction_id(sign_transaction(environment="Sandbox")) == "1002"


@pytest.mark.parametrize(
    "purchase_token",
    [
        pytest.param(None, id="missing"),
        pytest.param("1002", id="unsigned"),
        pytest.param(sign_transaction(transactionId="2002"), id="other-transaction"),
        pytest.param(sign_transaction(bundleId="com.example.other"), id="other-app"),
        pytest.param(sign_transaction(root_name="untrusted-root"), id="other-signer"),
    ],
)
def test_transaction_id_without_proof_of_possession_is_refused(post_purchase, transport, purchase_token):
    transport.set_response(PRODUCTION_URL, 200, build_status_body())

    assert post_purchase(purchase_token)["code"] == "invalid_purchase"
