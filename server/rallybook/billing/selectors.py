from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.billing.models import BillingAccount, Subscription


@dataclass(frozen=True)
class MembershipStatus:
    is_member: bool
    member_until: datetime | None
    # The store of the subscription that ends last. None for an operator's grant or without a subscription.
    store: str | None
    will_renew: bool
    account_token: UUID


def get_membership_status(user: User) -> MembershipStatus:
    """The first call creates the user's account token."""
    account, _ = BillingAccount.objects.get_or_create(user=user)
    latest = user.subscriptions.order_by("expires_at").last()
    return MembershipStatus(
        is_member=user.is_member,
        member_until=user.member_until,
        store=latest.store if latest and latest.store else None,
        will_renew=latest is not None and latest.will_renew and user.is_member,
        account_token=account.id,
    )


def get_due_subscription_ids(now: datetime) -> Iterable[UUID]:
    return Subscription.objects.filter(next_check_at__lte=now, user__isnull=False).values_list("id", flat=True)
