from celery import shared_task
from django.utils import timezone

from rallybook.workflows.confirm_match import confirm_overdue_matches


@shared_task
def auto_confirm_matches() -> None:
    confirm_overdue_matches(now=timezone.now())
