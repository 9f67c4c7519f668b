from contextlib import suppress
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from rallybook.billing.errors import StoreUnavailableError
from rallybook.billing.selectors import get_due_subscription_ids
from rallybook.billing.services import refresh_subscription

SWEEP_INTERVAL_SECONDS = 10 * 60


@shared_task
def check_due_subscriptions() -> None:
    for subscription_id in get_due_subscription_ids(timezone.now()):
        # An unprocessed check expires before the next sweep, so a store outage builds no backlog.
        check_subscription.apply_async((str(subscription_id),), expires=SWEEP_INTERVAL_SECONDS)


@shared_task
def check_subscription(subscription_id: str) -> None:
    # The store client logs the failure, and the next sweep retries.
    with suppress(StoreUnavailableError):
        refresh_subscription(subscription_id=UUID(subscription_id), now=timezone.now())
