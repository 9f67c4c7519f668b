from celery import shared_task
from django.utils import timezone

from rallybook.accounts.sessions import delete_expired_sessions
from rallybook.accounts.sign_in import delete_stale_states


@shared_task
def delete_expired_sign_in_data() -> None:
    now = timezone.now()
    delete_stale_states(now=now)
    delete_expired_sessions(now=now)
