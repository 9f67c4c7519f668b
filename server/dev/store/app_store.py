"""Stand-in for the App Store Server API's Get All Subscription Statuses."""

from datetime import timedelta
from http import HTTPStatus

import jwt
from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

from dev.store.keys import APP_STORE_KEY
from dev.store.state import FakePurchase, fake_store

_STATUSES = {"active": 1, "cancelled": 1, "expired": 2, "onHold": 3, "gracePeriod": 4, "refunded": 5}
_SIGNING_KEY = jwt.Key.load(APP_STORE_KEY, "ES256")
_GRACE_PERIOD = timedelta(days=16)


def get_subscription_statuses(request: HttpRequest, environment: str, transaction_id: str) -> HttpResponse:
    if status := fake_store.failure_statuses.get(environment):
        return HttpResponse(status=status)
    if not _has_valid_token(request):
        return HttpResponse(status=HTTPStatus.UNAUTHORIZED)
    if not transaction_id.isdecimal():
        return JsonResponse({"errorCode": 4000006, "errorMessage": "Invalid transaction id."}, status=400)
    purchase = fake_store.purchases.get(transaction_id)
    if purchase is None or purchase.is_sandbox != (environment == "sandbox"):
        return JsonResponse({"errorCode": 4040010, "errorMessage": "Transaction id not found."}, status=404)
    group = {"subscriptionGroupIdentifier": "1", "lastTransactions": [_build_item(purchase)]}
    return JsonResponse({"environment": environment.title(), "bundleId": purchase.app_id, "data": [group]})


def _has_valid_token(request: HttpRequest) -> bool:
    try:
        token = jwt.decode_complete(
            request.headers.get("Authorization", "").removeprefix("Bearer "),
            jwt.Key.load(APP_STORE_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience="appstoreconnect-v1",
            issuer=settings.APP_STORE_ISSUER_ID,
            options={"require": ["iat", "exp", "bid"]},
        )
    except jwt.InvalidTokenError:
        return False
    return bool(token["header"].get("kid") == settings.APP_STORE_KEY_ID)


def _build_item(purchase: FakePurchase) -> dict[str, object]:
    expiry_ms = int(purchase.expires_at.timestamp() * 1000)
    transaction: dict[str, object] = {
        "originalTransactionId": purchase.id,
        "bundleId": purchase.app_id,
        "productId": purchase.product_id,
        "expiresDate": expiry_ms,
    }
    renewal = {"autoRenewStatus": int(purchase.state in {"active", "gracePeriod", "onHold"})}
    if purchase.account_token:
        transaction["appAccountToken"] = purchase.account_token
    if purchase.state == "gracePeriod":
        transaction["expiresDate"] = expiry_ms - _GRACE_PERIOD // timedelta(milliseconds=1)
        renewal["gracePeriodExpiresDate"] = expiry_ms
    return {
        "originalTransactionId": purchase.id,
        "status": _STATUSES[purchase.state],
        "signedTransactionInfo": jwt.encode(transaction, _SIGNING_KEY, "ES256"),
        "signedRenewalInfo": jwt.encode(renewal, _SIGNING_KEY, "ES256"),
    }
