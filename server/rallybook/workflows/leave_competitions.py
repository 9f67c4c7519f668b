"""Ends ladder entries, challenges and fixtures when a membership, a club, an account or a friendship ends."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rallybook.accounts.models import User
from rallybook.challenges import selectors as challenge_selectors
from rallybook.challenges.models import Challenge
from rallybook.challenges.notifications import publish_challenge_change
from rallybook.challenges.services.endings import cancel_challenges
from rallybook.clubs import moderation
from rallybook.clubs.models import Club, ClubMembership
from rallybook.fixtures import selectors as fixture_selectors
from rallybook.fixtures.services.lifecycle import end_fixtures
from rallybook.notifications.models import Notification
from rallybook.workflows.manage_ladder import remove_entrant


def leave_ladders_and_fixtures(membership: ClubMembership) -> None:
    user_id = membership.user_id
    for ladder in membership.club.ladders.select_for_update(no_key=True).order_by("id"):
        remove_entrant(ladder, user_id)
    end_fixtures(Q(club=membership.club) & fixture_selectors.has_player(user_id), silent_ids=[user_id])


def end_club_fixtures(club: Club) -> None:
    """Run before the club is deleted. A draft does not belong to the club, so no cascade would remove it."""
    end_fixtures(Q(club=club), silent_ids=list(club.memberships.values_list("user_id", flat=True)))


def end_arrangements(*, user: User) -> None:
    """Run before an account is deleted. Its challenges go with it, so no notification may open one."""
    for challenge in Challenge.objects.filter(challenge_selectors.involves_user(user.id)).select_related("ladder"):
        Notification.objects.filter(user_id__in=challenge.user_ids, subject_id=challenge.id).delete()
        if challenge.is_open:
            publish_challenge_change(challenge)
    end_fixtures(fixture_selectors.involves_user(user.id), silent_ids=[user.id])


@transaction.atomic
def block_player(*, blocker: User, user_id: UUID) -> None:
    """Also ends the pair's challenges and fixtures outside a club. Nobody is notified, so the block stays private."""
    moderation.block_player(blocker=blocker, user_id=user_id)
    pair_ids = [blocker.id, user_id]
    cancel_challenges(Q(sender_id__in=pair_ids, recipient_id__in=pair_ids, ladder=None), silent_ids=pair_ids)
    is_shared = fixture_selectors.involves_user(blocker.id) & fixture_selectors.involves_user(user_id)
    end_fixtures(is_shared & Q(club=None), silent_ids=pair_ids)
