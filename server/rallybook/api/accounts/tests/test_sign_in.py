from collections import Counter
from datetime import timedelta
from functools import partial
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.core import mail, serializers
from django.core.cache import cache
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone
from rest_framework.test import APIClient
from rest_framework.throttling import ScopedRateThrottle

from rallybook.accounts.models import SignInState, User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.common.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "maya@example.com"


def post_request(email=EMAIL, **options):
    return APIClient().post("/auth/request", {"email": email}, **options)


def post_verify(code, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


def receive_code(email=EMAIL):
    assert post_request(email).status_code == 204
    return mail.outbox[-1].subject[:6]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def fail_attempts(code, count):
    for _ in range(count):
        assert post_verify(get_wrong_code(code)).json()["code"] == "invalid_code"


def test_first_sign_in_creates_an_account_without_a_display_name():
    reply = post_verify(receive_code()).json()

    me = APIClient().get("/me", headers={"Authorization": f"Bearer {reply['token']}"}).json()
    assert me == reply["user"]
    assert me["displayName"] == ""


def test_address_and_code_are_accepted_as_typed():
    user = UserFactory(email=EMAIL)
    code = receive_code(" Maya@Example.COM ")

    response = post_verify(f" {code[:3]} {code[3:]}", email="MAYA@example.com ")

    assert response.json()["user"]["id"] == str(user.id)
    assert mail.outbox[0].to == [EMAIL]


def test_known_and_unknown_addresses_get_the_same_reply():
    UserFactory(email=EMAIL)

    known, unknown = post_request(), post_request("unknown@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_mail_has_the_code_in_text_and_html():
    code = receive_code()

    [message] = mail.outbox
    [html] = message.alternatives
    assert code in message.body
    assert code in html.content


def test_neither_address_nor_code_is_stored():
    code = receive_code()
    assert code not in SignInState.objects.get().code_hash
    post_verify(code)

    assert EMAIL not in serializers.serialize("json", [*User.objects.all(), *SignInState.objects.all()])


@pytest.mark.parametrize("email", ["", "maya", "maya@example.com\nBcc: tom@example.com", None, ["maya@example.com"]])
def test_malformed_address_is_refused(email):
    response = post_request(email)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["email"]


def test_wrong_code_is_refused():
    response = post_verify(get_wrong_code(receive_code()))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["code"]
    assert not User.objects.exists()


def test_incomplete_code_costs_no_attempt():
    assert post_verify(receive_code()[:5]).status_code == 400
    assert SignInState.objects.get().attempt_count == 0


def test_code_of_another_address_is_refused():
    assert post_verify(receive_code(), email="tom@example.com").status_code == 400


def test_code_works_once():
    code = receive_code()

    assert [post_verify(code).status_code, post_verify(code).status_code] == [200, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    code = receive_code()
    time_machine.shift(age_seconds)

    assert post_verify(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code()
    fail_attempts(code, failure_count)

    assert post_verify(code).status_code == expected_status


def test_ten_wrong_codes_lock_the_address_for_a_day(time_machine):
    time_machine.move_to(timezone.now())
    fail_attempts(receive_code(), 4)
    fail_attempts(receive_code(), 4)
    code = receive_code()
    fail_attempts(code, 2)

    assert post_verify(code).json()["code"] == "sign_in_locked"
    assert post_request().status_code == 429
    time_machine.shift(timedelta(days=1))
    assert post_verify(receive_code()).status_code == 200


def test_requests_are_limited_per_address():
    assert [post_request().status_code for _ in range(6)] == [204] * 5 + [429]
    assert post_request("tom@example.com").status_code == 204


def test_requests_are_limited_per_ip_address_whatever_the_forwarded_header(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "signIn", "2/hour")
    cache.clear()

    responses = [
        post_request(f"player{index}@example.com", headers={"X-Forwarded-For": f"192.0.2.{index}"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert responses[2].json()["code"] == "rate_limited"


def test_smtp_outage_keeps_the_previous_code(monkeypatch):
    code = receive_code()
    monkeypatch.setattr(EmailBackend, "send_messages", Mock(side_effect=ConnectionRefusedError))

    assert post_request().status_code == 503
    assert post_verify(code).status_code == 200


def test_recipient_refused_by_smtp_is_a_field_error(monkeypatch):
    monkeypatch.setattr(EmailBackend, "send_messages", Mock(side_effect=SMTPRecipientsRefused({})))

    assert list(post_request().json()["fields"]) == ["email"]


def test_suspended_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert post_verify(receive_code()).json()["code"] == "account_suspended"


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_get_five_attempts_in_total():
    guess = partial(post_verify, get_wrong_code(receive_code()))

    responses = run_concurrently([guess] * 8)

    assert Counter(response.json()["code"] for response in responses) == {"invalid_code": 5, "code_expired": 3}


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_start_one_session():
    responses = run_concurrently([partial(post_verify, receive_code())] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 3}


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_requests_respect_the_address_limit():
    responses = run_concurrently([post_request] * 7)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 2}
