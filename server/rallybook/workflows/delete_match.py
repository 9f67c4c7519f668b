from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.matches.services.deletion import create_tombstone, delete_unconfirmed_match
from rallybook.matches.services.locks import lock_own_match
from rallybook.tournaments.services.results import release_tournament_fixture
from rallybook.workflows.arranged_matches import release_arrangement


@transaction.atomic
def delete_match(*, user: User, match_id: UUID) -> None:
    """Delete an unconfirmed match. An unknown id gets a tombstone too, as its first sync may still arrive."""
    if match := lock_own_match(user=user, match_id=match_id):
        release_tournament_fixture(match)
        release_arrangement(match)
        delete_unconfirmed_match(match)
    create_tombstone(user=user, match_id=match_id)
