from celery import shared_task
from django.utils import timezone

from rallybook.notifications.mail import send_due_mail
from rallybook.notifications.services import delete_expired_notifications


@shared_task
def send_notification_mail() -> None:
    send_due_mail(now=timezone.now())


@shared_task
def prune_inboxes() -> None:
    delete_expired_notifications(now=timezone.now())
