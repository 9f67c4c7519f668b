from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from rallybook.common.live_updates import build_topic, publish_change
from rallybook.notifications.models import Notification
from rallybook.notifications.push import get_push_gateway


@dataclass(frozen=True)
class NotificationKind:
    """Declared by the app that sends it. `title` and `body` are `str.format` templates over the params."""

    code: str
    title: str
    body: str


@dataclass(frozen=True)
class Subject:
    """The resource that a tap on the notification opens, such as `Subject("match", match.id)`."""

    type: str
    id: UUID


def notify_user(user_id: UUID, kind: NotificationKind, params: Mapping[str, str | int], subject: Subject) -> None:
    """Write the inbox row in the caller's transaction and push it on commit. A gateway failure is only logged."""
    notification = Notification.objects.create(
        user_id=user_id,
        kind=kind.code,
        params=dict(params),
        title=kind.title.format_map(params),
        body=kind.body.format_map(params),
        subject_type=subject.type,
        subject_id=subject.id,
    )
    transaction.on_commit(lambda: _push_notification(notification), robust=True)
    publish_change(build_topic("user", user_id), "notifications")


def _push_notification(notification: Notification) -> None:
    data = {
        "kind": notification.kind,
        "subjectType": notification.subject_type,
        "subjectId": str(notification.subject_id),
    }
    get_push_gateway().send(notification.user_id, notification.title, notification.body, data)
