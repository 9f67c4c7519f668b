"""Client of the Google Play Developer API: purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge."""

import json
from datetime import datetime
from functools import cache, partial
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from rallybook.billing.errors import InvalidReceiptError, StoreUnavailableError
from rallybook.billing.stores.base import REQUEST_TIMEOUT_SECONDS, StorePurchase, convert_store_failures

_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# A cancelled subscription stays valid until its expiryTime.
_ACCESS_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
# The replies to a token that is malformed, unknown, or expired for more than 60 days.
_INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


@convert_store_failures()
def fetch_purchase(purchase_token: str) -> StorePurchase:
    response = _send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
    if response.status_code in _INVALID_TOKEN_STATUSES:
        raise InvalidReceiptError
    response.raise_for_status()
    return _parse_purchase(purchase_token, response.json())


@convert_store_failures()
def acknowledge_purchase(purchase: StorePurchase) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
    _send_request("POST", path, body={}).raise_for_status()


def _parse_purchase(purchase_token: str, reply: dict[str, Any]) -> StorePurchase:
    items = [item for item in reply["lineItems"] if item["productId"] in settings.STORE_PRODUCT_IDS]
    is_refused_test_purchase = "testPurchase" in reply and not settings.STORE_ACCEPT_TEST_PURCHASES
    if not items or is_refused_test_purchase:
        raise InvalidReceiptError
    # A deferred plan change lists the future plan as a second item, without expiryTime.
    item = max(items, key=lambda item: item.get("expiryTime", ""))
    has_access = reply["subscriptionState"] in _ACCESS_STATES
    return StorePurchase(
        purchase_id=purchase_token,
        product_id=item["productId"],
        account_token=reply.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId"),
        access_until=datetime.fromisoformat(item["expiryTime"]) if has_access else None,
        will_renew=item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        replaced_purchase_id=reply.get("linkedPurchaseToken"),
        needs_acknowledgement=reply["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def _send_request(method: str, path: str, body: dict[str, str] | None = None) -> requests.Response:
    if not settings.PLAY_STORE_SERVICE_ACCOUNT:
        raise StoreUnavailableError("PLAY_STORE_SERVICE_ACCOUNT is not set.")
    credentials = _load_credentials(settings.PLAY_STORE_SERVICE_ACCOUNT)
    # refresh() contacts only the key's token_uri. AuthorizedSession can also query hosts that no setting names.
    if not credentials.valid:
        credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
    return requests.request(
        method,
        f"{settings.PLAY_STORE_URL}/androidpublisher/v3/applications/{settings.STORE_APP_ID}/purchases/{path}",
        json=body,
        headers={"Authorization": f"Bearer {credentials.token}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


@cache
def _load_credentials(service_account_json: str) -> Credentials:
    """Cached, so that an access token is reused until it expires."""
    credentials: Credentials = Credentials.from_service_account_info(json.loads(service_account_json), scopes=[_SCOPE])
    return credentials
