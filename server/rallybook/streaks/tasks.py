from celery import shared_task
from django.utils import timezone

from rallybook.streaks import services


@shared_task
def roll_over_streaks() -> None:
    services.roll_over_streaks(now=timezone.now())
