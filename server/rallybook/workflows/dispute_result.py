from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.models import Match
from rallybook.matches.services.confirmation import dispute_match
from rallybook.tournaments.services.results import update_tournament_fixture


@transaction.atomic
def dispute_result(*, user: User, match_id: UUID, revision: int, reason: str = "") -> Match:
    match = dispute_match(user=user, match_id=match_id, revision=revision, reason=reason)
    update_tournament_fixture(match)
    return match
