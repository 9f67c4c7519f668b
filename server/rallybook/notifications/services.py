from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from rallybook.accounts.models import Session, User
from rallybook.common.live_updates import build_topic, publish_change
from rallybook.notifications.categories import get_category
from rallybook.notifications.models import MutedCategory, Notification, PushDevice
from rallybook.notifications.push import get_push_gateway

RETENTION_PERIOD = timedelta(days=180)


@dataclass(frozen=True)
class NotificationKind:
    """Declared by the app that sends it. `title` and `body` are `str.format` templates over the params.

    A kind with `needs_reply` is also mailed to a user who has opted in.
    """

    code: str
    title: str
    body: str
    needs_reply: bool = False


@dataclass(frozen=True)
class Subject:
    """The resource that a tap on the notification opens, such as `Subject("match", match.id)`."""

    type: str
    id: UUID


@dataclass(frozen=True)
class Mention:
    """Text that names several users, such as a pair."""

    text: str
    user_ids: Collection[UUID]

    def __str__(self) -> str:
        return self.text


# A person is passed as a User or a Mention, never as a string, so that account deletion can find the name.
Param = str | int | User | Mention


def notify_user(user_id: UUID, kind: NotificationKind, params: Mapping[str, Param], subject: Subject) -> None:
    notify_users([user_id], kind, params, subject)


def notify_users(
    user_ids: Collection[UUID], kind: NotificationKind, params: Mapping[str, Param], subject: Subject
) -> None:
    """Write the inbox rows in the caller's transaction and push them on commit. A gateway failure is only logged."""
    now = timezone.now()
    mutes = MutedCategory.objects.filter(user=OuterRef("pk"), category=get_category(subject.type))
    recipients = User.objects.filter(id__in=user_ids).values_list("id", "contact_email", Exists(mutes))
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            kind=kind.code,
            title=kind.title.format_map(params),
            body=kind.body.format_map(params),
            subject_type=subject.type,
            subject_id=subject.id,
            mentioned_user_ids=[mentioned_id for param in params.values() for mentioned_id in _get_user_ids(param)],
            read_at=now if is_muted else None,
            mail_due_at=now if kind.needs_reply and contact_email and not is_muted else None,
        )
        for user_id, contact_email, is_muted in recipients
    )
    for notification in notifications:
        if not notification.is_read:
            _push_on_commit(notification)
        _publish_inbox_change(notification.user_id)


def mark_notifications_read(*, user: User, now: datetime, ids: Collection[UUID] | None = None) -> None:
    """Mark the rows with `ids`, or every row if it is None. Another user's id is ignored."""
    unread = user.notifications.filter(read_at=None)
    if (unread if ids is None else unread.filter(id__in=ids)).update(read_at=now):
        _publish_inbox_change(user.id)


def set_category_muted(*, user: User, category: str, is_muted: bool) -> None:
    if is_muted:
        user.muted_categories.get_or_create(category=category)
    else:
        user.muted_categories.filter(category=category).delete()


@transaction.atomic
def register_push_device(*, session: Session, token: str) -> None:
    """The token leaves any earlier session of the same phone, which may have signed out while offline."""
    PushDevice.objects.filter(token=token).exclude(session=session).delete()
    PushDevice.objects.update_or_create(session=session, defaults={"token": token})
    transaction.on_commit(lambda: get_push_gateway().register_device(session.user_id, token), robust=True)


def delete_mentions(user: User) -> None:
    """Delete the notifications that name `user`, from every inbox."""
    Notification.objects.filter(mentioned_user_ids__contains=[user.id]).delete()


def delete_expired_notifications(*, now: datetime) -> None:
    Notification.objects.filter(created_at__lt=now - RETENTION_PERIOD).delete()


def _get_user_ids(param: Param) -> Collection[UUID]:
    if isinstance(param, User):
        return [param.id]
    return param.user_ids if isinstance(param, Mention) else []


def _publish_inbox_change(user_id: UUID) -> None:
    publish_change(build_topic("user", user_id), "notifications")


def _push_on_commit(notification: Notification) -> None:
    data = {
        "kind": notification.kind,
        "subjectType": notification.subject_type,
        "subjectId": str(notification.subject_id),
    }
    transaction.on_commit(
        lambda: get_push_gateway().send(notification.user_id, notification.title, notification.body, data), robust=True
    )
