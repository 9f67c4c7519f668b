from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import AsyncMock, patch

import pytest
from channels.layers import InMemoryChannelLayer
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone

from rallybook.accounts.services import update_profile
from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.tests.helpers import send_test_challenge
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.notifications.mail import MAX_MAIL_AGE, RETRY_DELAY, send_due_mail
from rallybook.notifications.services import mark_notifications_read
from rallybook.notifications.tasks import send_notification_mail
from rallybook.workflows.tests.helpers import play_match, submit_match

pytestmark = pytest.mark.django_db

EMAIL = "maya@example.com"


@pytest.fixture
def maya():
    return UserFactory(email=EMAIL, contact_email=EMAIL)


def test_result_to_confirm_is_mailed_once_by_the_worker(user, maya, mailoutbox):
    submit_match(user, maya)
    assert mailoutbox == []

    send_notification_mail()
    send_notification_mail()

    assert [(mail.to, mail.subject) for mail in mailoutbox] == [([EMAIL], "Confirm your result")]


def test_challenge_is_mailed(user, maya, mailoutbox):
    ClubFactory(members=[user, maya])
    send_test_challenge(user, maya)

    send_notification_mail()

    assert [mail.subject for mail in mailoutbox] == ["New challenge"]


def test_notification_that_needs_no_reply_is_not_mailed(user, maya, mailoutbox):
    play_match(maya, user)

    send_notification_mail()

    assert maya.notifications.exists()
    assert mailoutbox == []


@pytest.mark.parametrize(
    "cancel_mail",
    [
        lambda user: update_profile(user=user, contact_email=None),
        lambda user: mark_notifications_read(user=user, now=timezone.now()),
        lambda user: user.notifications.update(created_at=timezone.now() - MAX_MAIL_AGE),
    ],
    ids=["opted out", "already read", "too old"],
)
def test_mail_that_is_no_longer_useful_is_dropped(user, maya, mailoutbox, cancel_mail):
    submit_match(user, maya)
    cancel_mail(maya)

    send_notification_mail()

    assert mailoutbox == []
    assert maya.notifications.get().mail_due_at is None


def test_name_is_text_in_both_parts(maya, mailoutbox):
    submit_match(UserFactory(display_name="<b>Al</b> O'Neil 李雷"), maya)

    send_notification_mail()

    assert "<b>Al</b> O'Neil 李雷" in mailoutbox[0].body
    assert "&lt;b&gt;Al&lt;/b&gt; O&#x27;Neil 李雷" in mailoutbox[0].alternatives[0].content


def test_mail_is_sent_when_the_mail_server_is_back(user, maya, mailoutbox):
    submit_match(user, maya)
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        send_notification_mail()

    send_due_mail(now=timezone.now() + RETRY_DELAY)

    assert len(mailoutbox) == 1


def test_refused_address_is_not_retried(user, maya, mailoutbox):
    submit_match(user, maya)
    with patch.object(EmailBackend, "send_messages", side_effect=SMTPRecipientsRefused({})):
        send_notification_mail()

    send_due_mail(now=timezone.now() + timedelta(hours=1))

    assert mailoutbox == []


@pytest.mark.django_db(transaction=True)
def test_redis_failure_loses_neither_the_row_nor_the_mail(user, maya, mailoutbox, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", AsyncMock(side_effect=ConnectionError))

    submit_match(user, maya)
    send_notification_mail()

    assert (maya.notifications.count(), len(mailoutbox)) == (1, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_each_mail_once(user, maya, mailoutbox):
    for _ in range(3):
        submit_match(user, maya)

    run_concurrently([send_notification_mail.run] * 3)

    assert len(mailoutbox) == 3
