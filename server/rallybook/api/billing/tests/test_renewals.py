from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.store.state import fake_store
from rallybook.billing.models import Subscription
from rallybook.billing.services import CHECK_INTERVAL, RECOVERY_PERIOD
from rallybook.billing.tasks import check_due_subscriptions


@pytest.fixture
def purchase(store, create_purchase, send_receipt):
    purchase = create_purchase()
    send_receipt(store, purchase.id)
    return purchase


@pytest.fixture
def run_sweep(api_client):
    """Return a function that runs the beat task at a given time and returns the membership status at that time."""

    def run(time):
        with time_machine.travel(time):
            check_due_subscriptions()
            return api_client.get("/membership").json()

    return run


def test_renewal_extends_the_membership(purchase, run_sweep, user):
    first_expiry = purchase.expires_at
    run_sweep(first_expiry - timedelta(minutes=30))
    purchase.expires_at += timedelta(days=30)

    run_sweep(first_expiry - timedelta(minutes=20))

    user.refresh_from_db()
    assert user.member_until == purchase.expires_at


def test_refund_ends_the_membership(purchase, run_sweep):
    purchase.state = "refunded"

    assert not run_sweep(timezone.now() + CHECK_INTERVAL)["isMember"]


def test_purchase_that_the_store_no_longer_knows_ends_the_membership(purchase, run_sweep):
    fake_store.purchases.clear()

    assert not run_sweep(timezone.now() + CHECK_INTERVAL)["isMember"]


def test_cancellation_keeps_the_paid_period(purchase, run_sweep):
    purchase.state = "cancelled"

    status = run_sweep(timezone.now() + CHECK_INTERVAL)

    assert (status["isMember"], status["willRenew"]) == (True, False)


def test_recovered_payment_restores_the_membership(purchase, run_sweep):
    purchase.state = "onHold"
    assert not run_sweep(purchase.expires_at + timedelta(days=1))["isMember"]
    recovery_time = purchase.expires_at + timedelta(days=5)
    purchase.state, purchase.expires_at = "active", recovery_time + timedelta(days=30)

    assert run_sweep(recovery_time)["isMember"]


def test_disabling_test_purchases_ends_their_memberships(store, create_purchase, send_receipt, run_sweep, settings):
    assert send_receipt(store, create_purchase(is_sandbox=True).id).json()["isMember"]

    settings.STORE_ACCEPT_TEST_PURCHASES = False

    assert not run_sweep(timezone.now() + CHECK_INTERVAL)["isMember"]


@pytest.mark.parametrize("status", [401, 500])
def test_store_outage_changes_nothing(status, purchase, run_sweep):
    stored_row = Subscription.objects.values().get()
    fake_store.failure_statuses.update(production=status, get=status)

    assert run_sweep(timezone.now() + CHECK_INTERVAL)["isMember"]
    assert Subscription.objects.values().get() == stored_row


def test_subscription_is_not_checked_before_it_is_due(purchase, run_sweep):
    purchase.state = "refunded"

    assert run_sweep(timezone.now() + timedelta(hours=1))["isMember"]


def test_polling_stops_after_the_recovery_period(purchase, run_sweep):
    purchase.state = "expired"

    run_sweep(purchase.expires_at + RECOVERY_PERIOD + timedelta(days=1))

    assert Subscription.objects.get().next_check_at is None
