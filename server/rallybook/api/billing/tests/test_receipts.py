import socket
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.store.state import fake_store
from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.billing.models import Store, Subscription


def assert_nothing_granted(response, status, code):
    assert (response.status_code, response.json()["code"]) == (status, code)
    assert not Subscription.objects.exists()
    assert not User.objects.filter(member_until__isnull=False).exists()


def test_new_user_is_not_a_member_and_keeps_one_account_token(api_client, user):
    status = api_client.get("/membership").json()

    assert (status["isMember"], status["memberUntil"], status["store"]) == (False, None, None)
    assert status["accountToken"] != str(user.id)
    assert api_client.get("/membership").json() == status


@pytest.mark.parametrize(("state", "will_renew"), [("active", True), ("gracePeriod", True), ("cancelled", False)])
def test_valid_receipt_grants_membership_until_expiry(store, state, will_renew, create_purchase, send_receipt, user):
    purchase = create_purchase(state=state)

    status = send_receipt(store, purchase.id).json()

    user.refresh_from_db()
    assert user.member_until == purchase.expires_at
    assert (status["isMember"], status["store"], status["willRenew"]) == (True, store, will_renew)


def test_repeated_receipt_stores_one_subscription(store, create_purchase, send_receipt):
    purchase = create_purchase()

    assert send_receipt(store, purchase.id).json() == send_receipt(store, purchase.id).json()
    assert Subscription.objects.count() == 1


def test_member_until_is_the_latest_expiry(create_purchase, send_receipt, user):
    yearly = create_purchase(expires_at=timezone.now() + timedelta(days=365))
    send_receipt(Store.PLAY_STORE, yearly.id)

    send_receipt(Store.APP_STORE, create_purchase().id)

    user.refresh_from_db()
    assert user.member_until == yearly.expires_at


@pytest.mark.parametrize("purchase_id", ["123456789", "forged"])
def test_forged_receipt_grants_nothing(store, purchase_id, send_receipt):
    assert_nothing_granted(send_receipt(store, purchase_id), 400, "invalid_receipt")


@pytest.mark.parametrize("purchase_id", ["", "..", "1/2", "1?a=b", "1" * 1001])
def test_malformed_purchase_id_is_refused_with_the_field_name(purchase_id, send_receipt):
    response = send_receipt(Store.PLAY_STORE, purchase_id)

    assert_nothing_granted(response, 400, "invalid_input")
    assert list(response.json()["fields"]) == ["purchaseId"]


@pytest.mark.parametrize(
    "overrides",
    [{"product_id": "stickers"}, {"app_id": "app.other"}, {"account_token": None}, {"account_token": "unknown"}],
)
def test_purchase_not_made_for_this_app_grants_nothing(store, overrides, create_purchase, send_receipt):
    assert_nothing_granted(send_receipt(store, create_purchase(**overrides).id), 400, "invalid_receipt")


@pytest.mark.parametrize("state", ["expired", "refunded", "onHold"])
def test_inactive_subscription_grants_nothing(store, state, create_purchase, send_receipt):
    assert_nothing_granted(send_receipt(store, create_purchase(state=state).id), 400, "subscription_inactive")


def test_cancelled_subscription_past_its_expiry_grants_nothing(store, create_purchase, send_receipt):
    purchase = create_purchase(state="cancelled", expires_at=timezone.now() - timedelta(seconds=1))

    assert_nothing_granted(send_receipt(store, purchase.id), 400, "subscription_inactive")


def test_another_accounts_receipt_grants_nothing(store, create_purchase, send_receipt, create_client):
    purchase = create_purchase()

    response = send_receipt(store, purchase.id, create_client(UserFactory()))

    assert_nothing_granted(response, 409, "purchase_owned_by_other_account")
    assert not purchase.is_acknowledged


def test_purchase_of_a_deleted_account_moves_once(store, create_purchase, send_receipt, create_client, user):
    purchase = create_purchase()
    send_receipt(store, purchase.id)
    user.delete()

    assert send_receipt(store, purchase.id, create_client(UserFactory())).json()["isMember"]
    assert send_receipt(store, purchase.id, create_client(UserFactory())).status_code == 409


def test_resubscribing_under_another_account_moves_the_subscription(create_purchase, send_receipt, create_client, user):
    purchase = create_purchase()
    send_receipt(Store.APP_STORE, purchase.id)
    other_client = create_client(UserFactory())
    purchase.account_token = other_client.get("/membership").json()["accountToken"]

    assert send_receipt(Store.APP_STORE, purchase.id, other_client).json()["isMember"]
    user.refresh_from_db()
    assert not user.is_member


def test_unconfigured_store_is_unavailable(store, create_purchase, send_receipt, settings):
    settings.APP_STORE_PRIVATE_KEY = settings.PLAY_STORE_SERVICE_ACCOUNT = ""

    assert_nothing_granted(send_receipt(store, create_purchase().id), 503, "store_unavailable")


def test_unreachable_store_is_unavailable(store, create_purchase, send_receipt, settings):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.APP_STORE_URL = settings.PLAY_STORE_URL = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"

        assert_nothing_granted(send_receipt(store, create_purchase().id), 503, "store_unavailable")


@pytest.mark.parametrize("status", [200, 401, 429, 500])
def test_store_error_or_malformed_reply_is_unavailable(store, status, create_purchase, send_receipt):
    fake_store.failure_statuses.update(production=status, sandbox=status, get=status)

    assert_nothing_granted(send_receipt(store, create_purchase().id), 503, "store_unavailable")


@pytest.mark.parametrize("failure_statuses", [{}, {"production": 401}], ids=["released", "before first release"])
def test_app_store_falls_back_to_the_sandbox(failure_statuses, create_purchase, send_receipt):
    fake_store.failure_statuses.update(failure_statuses)

    assert send_receipt(Store.APP_STORE, create_purchase(is_sandbox=True).id).json()["isMember"]


def test_paid_receipt_is_not_refused_while_production_rejects_the_key(create_purchase, send_receipt):
    fake_store.failure_statuses["production"] = 401

    assert_nothing_granted(send_receipt(Store.APP_STORE, create_purchase().id), 503, "store_unavailable")


def test_test_purchase_grants_nothing_when_disabled(store, create_purchase, send_receipt, settings):
    settings.STORE_ACCEPT_TEST_PURCHASES = False

    assert_nothing_granted(send_receipt(store, create_purchase(is_sandbox=True).id), 400, "invalid_receipt")


def test_play_purchase_is_acknowledged(create_purchase, send_receipt):
    purchase = create_purchase()

    send_receipt(Store.PLAY_STORE, purchase.id)

    assert purchase.is_acknowledged


@pytest.mark.parametrize(("operation", "status"), [("token", 400), ("acknowledge", 500)])
def test_failed_play_authorisation_or_acknowledgement_stores_nothing(operation, status, create_purchase, send_receipt):
    fake_store.failure_statuses[operation] = status

    assert_nothing_granted(send_receipt(Store.PLAY_STORE, create_purchase().id), 503, "store_unavailable")


def test_plan_change_revokes_the_linked_purchase(create_purchase, send_receipt, user):
    yearly = create_purchase(expires_at=timezone.now() + timedelta(days=365))
    send_receipt(Store.PLAY_STORE, yearly.id)
    # A plan change made in the store's own app carries no account token.
    monthly = create_purchase(linked_purchase_id=yearly.id, account_token=None)

    send_receipt(Store.PLAY_STORE, monthly.id)

    assert send_receipt(Store.PLAY_STORE, yearly.id).json()["code"] == "subscription_inactive"
    user.refresh_from_db()
    assert user.member_until == monthly.expires_at


def test_unpaid_plan_change_keeps_the_linked_purchase(create_purchase, send_receipt, api_client):
    current = create_purchase()
    send_receipt(Store.PLAY_STORE, current.id)

    send_receipt(Store.PLAY_STORE, create_purchase(linked_purchase_id=current.id, state="onHold").id)

    assert api_client.get("/membership").json()["isMember"]
