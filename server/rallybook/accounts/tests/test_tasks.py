from datetime import timedelta

from django.utils import timezone

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.models import DeviceKind, Session, SignInState
from rallybook.accounts.sign_in import request_code
from rallybook.accounts.tasks import delete_expired_sign_in_data


def test_sweep_keeps_the_states_that_still_affect_a_limit(db):
    request_code(email="stale@example.com", now=timezone.now() - timedelta(hours=25))
    request_code(email="recent@example.com", now=timezone.now() - timedelta(hours=24))

    delete_expired_sign_in_data()

    assert SignInState.objects.get().email_hash == hash_email("recent@example.com")


def test_sweep_deletes_only_expired_sessions(user, settings):
    expired_at = timezone.now() - settings.SESSION_TOKEN_LIFETIME
    Session.objects.create(user=user, device_kind=DeviceKind.PHONE, created_at=expired_at)
    current_session = Session.objects.create(user=user, device_kind=DeviceKind.PHONE)

    delete_expired_sign_in_data()

    assert Session.objects.get() == current_session
