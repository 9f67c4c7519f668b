from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.push import registered_devices
from rallybook.accounts.tests.factories import UserFactory
from rallybook.notifications.models import PushDevice
from rallybook.notifications.services import NotificationKind, Subject, notify_user
from rallybook.notifications.tasks import prune_inboxes

KIND = NotificationKind("greeting", "Hello", "{name} says hello.", needs_reply=True)


def create_notification(user, name="Tom", subject_type="match"):
    notify_user(user.id, KIND, {"name": UserFactory(display_name=name)}, Subject(subject_type, uuid4()))
    return user.notifications.latest("created_at")


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["count"]


def set_results_muted(client, is_muted):
    return client.post("/notifications/preferences", {"category": "results", "isMuted": is_muted})


def test_inbox_lists_own_rows_newest_first(user, api_client):
    create_notification(user, "李雷")
    create_notification(user, "<b>Al</b>")
    create_notification(UserFactory())

    rows = api_client.get("/notifications").json()["results"]

    assert [row["body"] for row in rows] == ["<b>Al</b> says hello.", "李雷 says hello."]


def test_marking_by_id_leaves_the_other_rows_unread(user, api_client):
    older = create_notification(user)
    create_notification(user)

    api_client.post("/notifications/read", {"ids": [older.id]})

    assert [row["isRead"] for row in api_client.get("/notifications").json()["results"]] == [False, True]
    assert get_unread_count(api_client) == 1


def test_marking_without_ids_marks_every_row(user, api_client):
    create_notification(user)
    create_notification(user)

    api_client.post("/notifications/read", {})

    assert get_unread_count(api_client) == 0


def test_row_of_another_user_cannot_be_marked(api_client, create_client):
    other = UserFactory()

    api_client.post("/notifications/read", {"ids": [create_notification(other).id]})

    assert get_unread_count(create_client(other)) == 1


def test_muted_category_reaches_only_the_inbox(create_client, push_messages, django_capture_on_commit_callbacks):
    user = UserFactory(contact_email="maya@example.com")
    set_results_muted(create_client(user), True)

    with django_capture_on_commit_callbacks(execute=True):
        notification = create_notification(user)

    assert (notification.is_read, notification.mail_due_at, list(push_messages)) == (True, None, [])


def test_muting_leaves_other_categories_on(user, api_client):
    assert set_results_muted(api_client, True).json() == {"mutedCategories": ["results"]}

    assert not create_notification(user, subject_type="challenge").is_read


def test_category_can_be_unmuted(user, api_client):
    set_results_muted(api_client, True)

    assert set_results_muted(api_client, False).json() == {"mutedCategories": []}
    assert not create_notification(user).is_read


def test_device_is_registered_with_the_gateway(user, api_client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.put("/notifications/device", {"token": "device-token"})

    assert registered_devices[-1] == (user.id, "device-token")


def test_token_moves_to_the_next_user_of_the_phone(api_client, create_client):
    next_user = UserFactory()
    api_client.put("/notifications/device", {"token": "device-token"})

    create_client(next_user).put("/notifications/device", {"token": "device-token"})

    assert PushDevice.objects.get().session.user == next_user


def test_sign_out_deletes_the_token(api_client):
    api_client.put("/notifications/device", {"token": "device-token"})

    api_client.post("/auth/sign-out")

    assert not PushDevice.objects.exists()


@pytest.mark.parametrize(("age_days", "is_kept"), [(179, True), (181, False)])
def test_rows_are_kept_for_180_days(user, age_days, is_kept):
    create_notification(user)
    user.notifications.update(created_at=timezone.now() - timedelta(days=age_days))

    prune_inboxes()

    assert user.notifications.exists() == is_kept
