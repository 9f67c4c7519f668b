"""Stand-in for Google's token endpoint and the subscription calls of the Google Play Developer API."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from dev.store.state import FakePurchase, fake_store

_ISSUED_CREDENTIAL = "stand-in-access-token"
_STATES = {
    "active": "SUBSCRIPTION_STATE_ACTIVE",
    "cancelled": "SUBSCRIPTION_STATE_CANCELED",
    "gracePeriod": "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "onHold": "SUBSCRIPTION_STATE_ON_HOLD",
    "expired": "SUBSCRIPTION_STATE_EXPIRED",
    "refunded": "SUBSCRIPTION_STATE_EXPIRED",
}


@csrf_exempt
@require_POST
def issue_access_token(request: HttpRequest) -> HttpResponse:
    is_jwt_grant = request.POST.get("grant_type") == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    if "token" in fake_store.failure_statuses or not is_jwt_grant:
        return JsonResponse({"error": "invalid_grant"}, status=fake_store.failure_statuses.get("token", 400))
    return JsonResponse({"access_token": _ISSUED_CREDENTIAL, "expires_in": 3600, "token_type": "Bearer"})


def get_subscription(request: HttpRequest, package_name: str, token: str) -> HttpResponse:
    return _find_error(request, "get", package_name, token) or JsonResponse(_build_reply(fake_store.purchases[token]))


@csrf_exempt
@require_POST
def acknowledge_subscription(request: HttpRequest, package_name: str, product_id: str, token: str) -> HttpResponse:
    if error := _find_error(request, "acknowledge", package_name, token):
        return error
    if fake_store.purchases[token].product_id != product_id:
        return _build_error(HTTPStatus.BAD_REQUEST)
    fake_store.purchases[token].is_acknowledged = True
    return HttpResponse(status=HTTPStatus.NO_CONTENT)


def _find_error(request: HttpRequest, operation: str, package_name: str, token: str) -> HttpResponse | None:
    if status := fake_store.failure_statuses.get(operation):
        return _build_error(HTTPStatus(status))
    if request.headers.get("Authorization") != f"Bearer {_ISSUED_CREDENTIAL}":
        return _build_error(HTTPStatus.UNAUTHORIZED)
    purchase = fake_store.purchases.get(token)
    return None if purchase and purchase.app_id == package_name else _build_error(HTTPStatus.BAD_REQUEST)


def _build_error(status: HTTPStatus) -> JsonResponse:
    return JsonResponse({"error": {"code": status, "message": status.phrase}}, status=status)


def _build_reply(purchase: FakePurchase) -> dict[str, object]:
    item = {
        "productId": purchase.product_id,
        "expiryTime": purchase.expires_at.strftime("%Y-%m-%dT%H:%M:%S.%fZ"),
        # Google omits a false boolean.
        "autoRenewingPlan": {"autoRenewEnabled": True} if purchase.state in {"active", "gracePeriod", "onHold"} else {},
    }
    reply: dict[str, object] = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": _STATES[purchase.state],
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{'ACKNOWLEDGED' if purchase.is_acknowledged else 'PENDING'}",
        "lineItems": [item],
    }
    if purchase.account_token:
        reply["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": purchase.account_token}
    if purchase.is_sandbox:
        reply["testPurchase"] = {}
    if purchase.linked_purchase_id:
        reply["linkedPurchaseToken"] = purchase.linked_purchase_id
    return reply
