"""Connects a match to what it is played in. Each function runs while the match is locked."""

from rallybook.accounts.models import User
from rallybook.challenges.services.results import resolve_challenge_context
from rallybook.clubs.models import ClubMembership
from rallybook.fixtures.services.results import resolve_fixture_context
from rallybook.matches.choices import ContextType
from rallybook.matches.errors import ContextUnavailableError
from rallybook.matches.services.setup import MatchContext
from rallybook.matches.sync_request import MatchSetup
from rallybook.tournaments.services.results import resolve_tournament_context


def resolve_context(*, scorer: User, setup: MatchSetup) -> MatchContext:
    """Check that `scorer` may play this setup in its context. Runs on the first sync and when the setup changes."""
    if setup.context_id is None:
        return MatchContext()
    match setup.context_type:
        case ContextType.CLUB | ContextType.GROUP:
            if ClubMembership.objects.filter(club_id=setup.context_id, user=scorer).exists():
                return MatchContext(club_id=setup.context_id)
        case ContextType.TOURNAMENT:
            return resolve_tournament_context(scorer=scorer, fixture_id=setup.context_id, setup=setup)
        case ContextType.CHALLENGE:
            return resolve_challenge_context(scorer=scorer, setup=setup)
        case ContextType.FIXTURE:
            return resolve_fixture_context(scorer=scorer, setup=setup)
    raise ContextUnavailableError
