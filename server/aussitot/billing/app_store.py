"""Reads subscriptions from the App Store Server API."""

from contextlib import suppress
from datetime import UTC, datetime
from http import HTTPStatus

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException

from aussitot.billing.purchases import PLANS_BY_PRODUCT_ID, Subscription, select_current_subscription
from aussitot.config import EnvironmentSettings
from aussitot.errors import ErrorCode, ServiceUnavailableError
from aussitot.validation.key_files import DerCertificatePath, PemPrivateKeyPath

ACTIVE_STATUSES = {Status.ACTIVE, Status.BILLING_GRACE_PERIOD}
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.ACCOUNT_NOT_FOUND,
    APIError.INVALID_TRANSACTION_ID,
    APIError.TRANSACTION_ID_NOT_FOUND,
}


class AppStoreSettings(EnvironmentSettings):
    apple_bundle_id: str
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_key_path: PemPrivateKeyPath
    app_store_root_certificate_path: DerCertificatePath


class AppStoreEnvironment:
    def __init__(self, settings: AppStoreSettings, environment: Environment) -> None:
        self.api_client = AppStoreServerAPIClient(
            signing_key=settings.app_store_key_path.read_bytes(),
            key_id=settings.app_store_key_id,
            issuer_id=settings.app_store_issuer_id,
            bundle_id=settings.apple_bundle_id,
            environment=environment,
        )
        # A subscription's state comes from Apple over TLS, so OCSP requests would only add a point of failure.
        self.data_verifier = SignedDataVerifier(
            root_certificates=[settings.app_store_root_certificate_path.read_bytes()],
            enable_online_checks=False,
            environment=environment,
            bundle_id=settings.apple_bundle_id,
            app_apple_id=settings.app_store_app_id,
        )

    def fetch_subscription(self, transaction_id: str) -> Subscription | None:
        try:
            response = self.api_client.get_all_subscription_statuses(transaction_id)
        except APIException as error:
            if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
                return None
            raise
        items = [item for group in response.data or [] for item in group.lastTransactions or []]
        return select_current_subscription(filter(None, map(self.decode_subscription, items)))

    def decode_subscription(self, item: LastTransactionsItem) -> Subscription | None:
        transaction = self.data_verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
        plan = PLANS_BY_PRODUCT_ID.get(transaction.productId or "")
        if plan is None or transaction.originalTransactionId is None or transaction.expiresDate is None:
            return None
        expiry_milliseconds = transaction.expiresDate
        if item.status is Status.BILLING_GRACE_PERIOD:
            renewal = self.data_verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            expiry_milliseconds = renewal.gracePeriodExpiresDate or expiry_milliseconds
        return Subscription(
            purchase_id=transaction.originalTransactionId,
            plan=plan,
            expires_at=datetime.fromtimestamp(expiry_milliseconds / 1000, UTC),
            is_active=item.status in ACTIVE_STATUSES and transaction.revocationDate is None,
        )


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        self.production = AppStoreEnvironment(settings, Environment.PRODUCTION)
        self.sandbox = AppStoreEnvironment(settings, Environment.SANDBOX)

    def read_transaction_id(self, signed_transaction: str) -> str | None:
        """Return None unless Apple signed `signed_transaction` for this app."""
        for environment in (self.production, self.sandbox):
            with suppress(VerificationException):
                return environment.data_verifier.verify_and_decode_signed_transaction(signed_transaction).transactionId
        return None

    def fetch_subscription(self, transaction_id: str) -> Subscription | None:
        try:
            return self.search_environments(transaction_id)
        except (APIException, VerificationException, OSError) as error:
            raise ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "App Store gave no usable answer") from error

    def search_environments(self, transaction_id: str) -> Subscription | None:
        """App Review and TestFlight buy in the sandbox, with the production app and server."""
        try:
            subscription = self.production.fetch_subscription(transaction_id)
        except APIException as error:
            # Production answers 401 until the app's first release. That says nothing about a production purchase.
            is_unauthorized = error.http_status_code == HTTPStatus.UNAUTHORIZED
            if is_unauthorized and (subscription := self.sandbox.fetch_subscription(transaction_id)):
                return subscription
            raise
        return subscription or self.sandbox.fetch_subscription(transaction_id)
