from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.db import transaction

from dev.push import PushMessage, RecordingPushGateway
from rallybook.accounts.tests.factories import UserFactory
from rallybook.notifications.categories import get_category
from rallybook.notifications.services import NotificationKind, Subject, notify_user, notify_users, set_category_muted

pytestmark = pytest.mark.django_db(transaction=True)

KIND = NotificationKind(code="greeting", title="Hello", body="{name} says hello.")
SUBJECT = Subject("match", uuid4())


def test_notification_is_pushed_after_commit(user, push_messages):
    with transaction.atomic():
        notify_user(user.id, KIND, {"name": "{Zoë}"}, SUBJECT)
        assert not push_messages

    data = {"kind": "greeting", "subjectType": "match", "subjectId": str(SUBJECT.id)}
    assert list(push_messages) == [PushMessage(user.id, "Hello", "{Zoë} says hello.", data)]


def test_rollback_discards_the_notification(user, push_messages):
    with transaction.atomic():
        notify_user(user.id, KIND, {"name": "Tom"}, SUBJECT)
        transaction.set_rollback(True)

    assert not user.notifications.exists()
    assert not push_messages


def test_inbox_row_survives_a_gateway_failure(user, monkeypatch):
    monkeypatch.setattr(RecordingPushGateway, "send", Mock(side_effect=OSError))

    notify_user(user.id, KIND, {"name": "Tom"}, SUBJECT)

    assert user.notifications.get().body == "Tom says hello."


def test_mute_applies_only_to_its_own_user_in_a_batch(push_messages):
    muted_user, *other_users = UserFactory.create_batch(3)
    set_category_muted(user=muted_user, category=get_category(SUBJECT.type), is_muted=True)

    notify_users([muted_user.id, *(user.id for user in other_users)], KIND, {"name": "Tom"}, SUBJECT)

    assert muted_user.notifications.get().is_read
    assert sorted(message.user_id for message in push_messages) == sorted(user.id for user in other_users)
