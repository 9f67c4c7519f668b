from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.billing.models import Store, Subscription

ADMIN_URL = "/admin/billing/subscription"


@pytest.fixture
def save_grant(client, db):
    client.force_login(User.objects.create_superuser("operator"))

    def save(path, user, day_count):
        expiry_date = (timezone.now() + timedelta(days=day_count)).date()
        response = client.post(
            f"{ADMIN_URL}/{path}/", {"user": user.id, "expires_at_0": expiry_date, "expires_at_1": "12:00"}
        )
        user.refresh_from_db()
        return response

    return save


def test_operator_grants_a_membership(save_grant, user):
    save_grant("add", user, day_count=30)

    assert user.is_member


def test_operator_ends_a_grant(save_grant, user):
    save_grant("add", user, day_count=30)

    save_grant(f"{user.subscriptions.get().id}/change", user, day_count=-1)

    assert not user.is_member


def test_moving_a_grant_updates_both_users(save_grant, user):
    save_grant("add", user, day_count=30)
    other_user = UserFactory()

    save_grant(f"{user.subscriptions.get().id}/change", other_user, day_count=30)

    user.refresh_from_db()
    assert (user.is_member, other_user.is_member) == (False, True)


def test_store_subscription_is_read_only(save_grant, user):
    subscription = Subscription.objects.create(
        user=user, store=Store.APP_STORE, purchase_id="1", expires_at=timezone.now()
    )

    assert save_grant(f"{subscription.id}/change", user, day_count=30).status_code == 403
