from celery import shared_task
from django.utils import timezone

from rallybook.challenges.services.endings import expire_overdue_challenges


@shared_task
def expire_challenges() -> None:
    expire_overdue_challenges(now=timezone.now())
