from dataclasses import asdict
from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

import structlog
from sqlmodel import col, delete, func, select

from aussitot.api.dependencies import RequestContext
from aussitot.auth.models import User
from aussitot.billing.models import Entitlement
from aussitot.billing.purchases import PurchaseVerifier, Subscription
from aussitot.billing.schemas import EntitlementRead, EntitlementState, PurchaseCreate
from aussitot.errors import ErrorCode, InvalidInputError, PaymentRequiredError, ServiceUnavailableError

logger = structlog.get_logger(__name__)

TRIAL_DURATION = timedelta(days=7)
# Bounds the time for which a refund, or a payment recovered by the store, goes unnoticed.
CHECK_INTERVAL = timedelta(days=1)
OUTAGE_RETRY_INTERVAL = timedelta(minutes=15)


def compute_next_check_time(subscription: Subscription, now: datetime) -> datetime:
    if subscription.is_active and subscription.expires_at > now:
        return min(subscription.expires_at, now + CHECK_INTERVAL)
    return now + CHECK_INTERVAL


def refresh_entitlement(entitlement: Entitlement, verifier: PurchaseVerifier, now: datetime) -> None:
    """Only an answer from the store ends a subscription, so an outage leaves `is_active` as it is."""
    try:
        subscription = verifier.fetch_subscription(entitlement.store, entitlement.purchase_id)
    except ServiceUnavailableError:
        logger.exception("store_unavailable", store=entitlement.store)
        entitlement.next_check_at = now + OUTAGE_RETRY_INTERVAL
        return
    if subscription is None:
        entitlement.is_active = False
        entitlement.next_check_at = now + CHECK_INTERVAL
    else:
        entitlement.sqlmodel_update(asdict(subscription))
        entitlement.next_check_at = compute_next_check_time(subscription, now)


def get_entitlement(context: RequestContext, verifier: PurchaseVerifier, user_id: UUID) -> EntitlementRead:
    trial_ends_at = context.session.get_one(User, user_id).created_at + TRIAL_DURATION
    entitlement = context.session.get(Entitlement, user_id)
    if entitlement and entitlement.next_check_at <= context.now:
        refresh_entitlement(entitlement, verifier, context.now)

    if entitlement and entitlement.is_active:
        state = EntitlementState.ACTIVE
    elif context.now < trial_ends_at:
        state = EntitlementState.TRIAL
    else:
        state = EntitlementState.EXPIRED
    return EntitlementRead(
        state=state,
        trial_ends_at=trial_ends_at,
        trial_days_left=max(0, ceil((trial_ends_at - context.now) / timedelta(days=1))),
        plan=entitlement.plan if entitlement else None,
        store=entitlement.store if entitlement else None,
        expires_at=entitlement.expires_at if entitlement else None,
    )


def require_entitlement(context: RequestContext, verifier: PurchaseVerifier, user_id: UUID) -> None:
    if get_entitlement(context, verifier, user_id).state is EntitlementState.EXPIRED:
        raise PaymentRequiredError(ErrorCode.SUBSCRIPTION_REQUIRED, f"user_id={user_id} has no trial or subscription")


def register_purchase(context: RequestContext, verifier: PurchaseVerifier, user_id: UUID, body: PurchaseCreate) -> None:
    """Give the purchase to `user_id`, and take it from any other account that had it."""
    purchase_id = verifier.verify_possession(body.store, body.transaction_id, body.purchase_token)
    subscription = verifier.fetch_subscription(body.store, purchase_id) if purchase_id else None
    if subscription is None:
        raise InvalidInputError(ErrorCode.INVALID_PURCHASE, f"store={body.store} has no such Pro purchase")
    if not subscription.is_active:
        raise InvalidInputError(ErrorCode.PURCHASE_INACTIVE, "subscription is expired, revoked or unpaid")

    session = context.session
    # The app can report a purchase twice at once: from the purchase flow and from the store's listener.
    session.get_one(User, user_id, with_for_update={"key_share": True})
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(subscription.purchase_id))))
    has_purchase = (col(Entitlement.store) == body.store) & (col(Entitlement.purchase_id) == subscription.purchase_id)
    session.exec(delete(Entitlement).where(has_purchase, col(Entitlement.user_id) != user_id))
    next_check_at = compute_next_check_time(subscription, context.now)
    session.merge(Entitlement(user_id=user_id, store=body.store, next_check_at=next_check_at, **asdict(subscription)))
