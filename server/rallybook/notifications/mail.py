"""Mails the notifications that need a reply. The inbox row is the queue, so a write depends on no other service."""

from contextlib import suppress
from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction

from rallybook.accounts.errors import MailUnavailableError
from rallybook.accounts.mail import send_templated_mail
from rallybook.common.errors import InvalidInputError
from rallybook.notifications.models import Notification

RETRY_DELAY = timedelta(minutes=5)
# By then an unanswered result has been confirmed automatically.
MAX_MAIL_AGE = timedelta(hours=72)


def send_due_mail(*, now: datetime) -> None:
    """Send until none is due. A failure ends the run, so that a mail server that is down costs one timeout."""
    while _send_next_mail(now):
        pass


@transaction.atomic
def _send_next_mail(now: datetime) -> bool:
    """Return whether the run should continue."""
    due = Notification.objects.filter(mail_due_at__lte=now).select_related("user").order_by("mail_due_at")
    notification = due.select_for_update(skip_locked=True, of=["self"]).first()
    if notification is None:
        return False
    try:
        if _is_mail_useful(notification, now):
            _send_mail(notification)
        notification.mail_due_at = None
    except MailUnavailableError:
        notification.mail_due_at = now + RETRY_DELAY
    notification.save(update_fields=["mail_due_at"])
    return notification.mail_due_at is None


def _is_mail_useful(notification: Notification, now: datetime) -> bool:
    is_recent = now - notification.created_at < MAX_MAIL_AGE
    return is_recent and not notification.is_read and bool(notification.user.contact_email)


def _send_mail(notification: Notification) -> None:
    # An address that the mail server refuses is not retried.
    with suppress(InvalidInputError):
        send_templated_mail(
            email=notification.user.contact_email,
            subject=notification.title,
            template_name="notifications/notification",
            context={"notification": notification, "inbox_url": f"{settings.PUBLIC_URL}/inbox"},
        )
