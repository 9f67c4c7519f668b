from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from rallybook.accounts.models import User
from rallybook.billing.errors import InvalidReceiptError, PurchaseOwnedByOtherAccountError, SubscriptionInactiveError
from rallybook.billing.models import BillingAccount, Store, Subscription
from rallybook.billing.stores import app_store, play_store
from rallybook.billing.stores.base import StorePurchase

CHECK_INTERVAL = timedelta(hours=12)
# Within this time of its expiry, on either side, a subscription is checked on every sweep, to catch its renewal.
RENEWAL_WINDOW = timedelta(hours=1)
# Both stores retry a failed payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def redeem_receipt(*, user: User, store: str, purchase_id: str, now: datetime) -> User:
    """Look `purchase_id` up in its store and give its subscription to `user`. A repeat is harmless."""
    purchase = _fetch_purchase(store, purchase_id)
    if not purchase.grants_access(now):
        raise SubscriptionInactiveError

    with transaction.atomic():
        subscription = _lock_subscription(store, purchase.purchase_id, now)
        if subscription.is_replaced:
            raise SubscriptionInactiveError
        replaced = _lock_subscription(store, token, now) if (token := purchase.replaced_purchase_id) else None
        _check_ownership(user, purchase, subscription.user_id or (replaced.user_id if replaced else None))
        # Inside the transaction, so that a failure stores nothing and the app sends the receipt again.
        if purchase.needs_acknowledgement:
            play_store.acknowledge_purchase(purchase)

        affected_user_ids = [user.id, subscription.user_id]
        subscription.user = user
        _save_store_state(subscription, purchase, now)
        if replaced:
            replaced.is_replaced = True
            _save_store_state(replaced, None, now)
            affected_user_ids.append(replaced.user_id)
        update_member_until(*affected_user_ids)
    user.refresh_from_db(fields=["member_until"])
    return user


def refresh_subscription(*, subscription_id: UUID, now: datetime) -> None:
    """Apply a renewal, refund or lapse. If the store is unavailable, the subscription stays due and unchanged."""
    subscription = Subscription.objects.get(id=subscription_id)
    try:
        purchase = _fetch_purchase(subscription.store, subscription.purchase_id)
    except InvalidReceiptError:
        purchase = None
    with transaction.atomic():
        subscription = _lock_subscription(subscription.store, subscription.purchase_id, now)
        _save_store_state(subscription, None if subscription.is_replaced else purchase, now)
        update_member_until(subscription.user_id)


@transaction.atomic
def update_member_until(*user_ids: UUID | None) -> None:
    """Set each user's `member_until` to the latest expiry of their subscriptions. None is ignored."""
    for user in User.objects.select_for_update(no_key=True).filter(id__in=filter(None, user_ids)).order_by("id"):
        user.member_until = user.subscriptions.aggregate(latest=Max("expires_at"))["latest"]
        user.save(update_fields=["member_until"])


def _fetch_purchase(store: str, purchase_id: str) -> StorePurchase:
    fetch_purchase = app_store.fetch_purchase if store == Store.APP_STORE else play_store.fetch_purchase
    return fetch_purchase(purchase_id)


def _lock_subscription(store: str, purchase_id: str, now: datetime) -> Subscription:
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store=store, purchase_id=purchase_id, defaults={"expires_at": now}
    )
    return subscription


def _check_ownership(user: User, purchase: StorePurchase, stored_owner_id: UUID | None) -> None:
    """The account token decides, then the stored owner. A deleted account's purchase goes to the first claimant."""
    account = _find_account(purchase.account_token)
    owner_id = (account.user_id if account else None) or stored_owner_id
    if owner_id is None and account is None:
        raise InvalidReceiptError("The purchase carries no account token that this server issued.")
    if owner_id not in {None, user.id}:
        raise PurchaseOwnedByOtherAccountError


def _find_account(account_token: str | None) -> BillingAccount | None:
    # Google accepts any string as an account token.
    with suppress(ValueError):
        return BillingAccount.objects.filter(id=UUID(account_token or "")).first()
    return None


def _save_store_state(subscription: Subscription, purchase: StorePurchase | None, now: datetime) -> None:
    """Without a `purchase` that grants access, the subscription ends at `now` unless it has already ended."""
    if purchase and purchase.access_until:
        subscription.product_id = purchase.product_id
        subscription.expires_at = purchase.access_until
        subscription.will_renew = purchase.will_renew
    else:
        subscription.expires_at = min(subscription.expires_at, now)
        subscription.will_renew = False
    subscription.next_check_at = (
        None if subscription.is_replaced else _get_next_check_time(subscription.expires_at, now)
    )
    subscription.save()


def _get_next_check_time(expires_at: datetime, now: datetime) -> datetime | None:
    if now > expires_at + RECOVERY_PERIOD:
        return None
    if now > expires_at + RENEWAL_WINDOW:
        return now + CHECK_INTERVAL
    return min(now + CHECK_INTERVAL, expires_at - RENEWAL_WINDOW)
