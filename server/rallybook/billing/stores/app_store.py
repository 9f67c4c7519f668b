"""Client of Apple's App Store Server API: Get All Subscription Statuses."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import jwt
import requests
from django.conf import settings
from django.utils import timezone

from rallybook.billing.errors import InvalidReceiptError, StoreUnavailableError
from rallybook.billing.stores.base import REQUEST_TIMEOUT_SECONDS, StorePurchase, convert_store_failures

_STATUS_ACTIVE = 1
_STATUS_GRACE_PERIOD = 4
_AUTO_RENEW_ON = 1
_INVALID_TRANSACTION_ID = 4000006
_TRANSACTION_ID_NOT_FOUND = 4040010
_TOKEN_LIFETIME = timedelta(minutes=5)


@convert_store_failures()
def fetch_purchase(transaction_id: str) -> StorePurchase:
    if not settings.APP_STORE_PRIVATE_KEY:
        raise StoreUnavailableError("APP_STORE_PRIVATE_KEY is not set.")
    response = _request_statuses(settings.APP_STORE_URL, transaction_id)
    # App Review buys in the sandbox. Until the app's first release, production replies 401 to every request.
    may_be_test_purchase = (
        response.status_code == HTTPStatus.UNAUTHORIZED or _get_error_code(response) == _TRANSACTION_ID_NOT_FOUND
    )
    if may_be_test_purchase and settings.STORE_ACCEPT_TEST_PURCHASES:
        sandbox_response = _request_statuses(settings.APP_STORE_SANDBOX_URL, transaction_id)
        # The sandbox knows no real purchase, so its "not found" must not turn production's 401 into a refusal.
        if _get_error_code(sandbox_response) != _TRANSACTION_ID_NOT_FOUND:
            response = sandbox_response
    if _get_error_code(response) in {_INVALID_TRANSACTION_ID, _TRANSACTION_ID_NOT_FOUND}:
        raise InvalidReceiptError
    response.raise_for_status()

    items = [item for group in response.json()["data"] for item in group["lastTransactions"]]
    purchases = [purchase for item in items if (purchase := _parse_item(item))]
    if not purchases:
        raise InvalidReceiptError
    return max(purchases, key=lambda purchase: purchase.access_until or datetime.min.replace(tzinfo=UTC))


def _request_statuses(base_url: str, transaction_id: str) -> requests.Response:
    return requests.get(
        f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
        headers={"Authorization": f"Bearer {_create_token()}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


def _create_token() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APP_STORE_ISSUER_ID,
        "iat": now,
        "exp": now + _TOKEN_LIFETIME,
        "aud": "appstoreconnect-v1",
        "bid": settings.STORE_APP_ID,
    }
    key = jwt.Key.load(settings.APP_STORE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.APP_STORE_KEY_ID})


def _get_error_code(response: requests.Response) -> int | None:
    has_error_body = response.status_code in {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}
    return int(response.json()["errorCode"]) if has_error_body else None


def _parse_item(item: dict[str, Any]) -> StorePurchase | None:
    """Return None for a subscription to another product or app."""
    transaction = _decode_payload(item["signedTransactionInfo"])
    if transaction["bundleId"] != settings.STORE_APP_ID or transaction["productId"] not in settings.STORE_PRODUCT_IDS:
        return None
    renewal = _decode_payload(item["signedRenewalInfo"])
    expiry_ms = None
    if item["status"] == _STATUS_ACTIVE:
        expiry_ms = transaction["expiresDate"]
    elif item["status"] == _STATUS_GRACE_PERIOD:
        expiry_ms = renewal["gracePeriodExpiresDate"]
    return StorePurchase(
        purchase_id=item["originalTransactionId"],
        product_id=transaction["productId"],
        account_token=transaction.get("appAccountToken"),
        access_until=None if expiry_ms is None else datetime.fromtimestamp(expiry_ms / 1000, UTC),
        will_renew=renewal["autoRenewStatus"] == _AUTO_RENEW_ON,
    )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # The JWS comes from the store over TLS, never from the app, so TLS already authenticates it.
    return jwt.decode(signed_payload, options={"verify_signature": False})
