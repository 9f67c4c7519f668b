"""Keeps a fixture in step with its match. Workflows call these with the match locked; other matches are ignored."""

from collections.abc import Sequence
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.matches.choices import RESULT_STATUSES, ContextType, MatchStatus
from rallybook.matches.errors import ContextHasResultError, ContextUnavailableError
from rallybook.matches.models import Match
from rallybook.matches.services.locks import lock_players
from rallybook.matches.services.setup import MatchContext, get_setup
from rallybook.matches.sync_request import MatchSetup, PlayerRef
from rallybook.tournaments.errors import KnockoutVoidError
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture
from rallybook.tournaments.notifications import publish_fixture_score
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.services.progression import (
    award_withdrawal_walkover,
    decide_fixture,
    finish_change,
    reopen_fixture,
)


def resolve_tournament_context(*, scorer: User, fixture_id: UUID, setup: MatchSetup) -> MatchContext:
    """Any member of the club may score a fixture, with its own sides, sport, format and options."""
    fixtures = TournamentFixture.objects.filter(id=fixture_id, tournament__club__memberships__user=scorer)
    fixture = fixtures.select_related("tournament").first()
    if fixture is None:
        raise ContextUnavailableError
    entrants = _check_setup(fixture.tournament, fixture, setup)
    entrant_ids = frozenset(user_id for entrant in entrants for user_id in entrant.user_ids)
    return MatchContext(club_id=fixture.tournament.club_id, entrant_ids=entrant_ids)


def update_tournament_fixture(match: Match) -> None:
    """Apply the current state of `match`: a live score, or a result that is pending, confirmed or taken back.

    Idempotent. Raises if the fixture has another result, or if a correction or a void is not allowed.
    """
    fixture = _find_fixture(match)
    if fixture is None:
        return
    if match.status in RESULT_STATUSES:
        _record_result(*_lock_fixture(match, fixture), match)
    elif match.is_submitted or fixture.match_id == match.id:
        _release_fixture(*_lock_fixture(match, fixture), match)
    elif not fixture.winner and not fixture.match_id:
        publish_fixture_score(fixture, match)


def release_tournament_fixture(match: Match) -> None:
    """Free the fixture of an unconfirmed match that is about to be deleted or given another setup."""
    if not match.is_final and (fixture := _find_fixture(match)):
        _release_fixture(*_lock_fixture(match, fixture), match)


def is_knockout_match(match: Match) -> bool:
    fixture = _find_fixture(match)
    return fixture is not None and fixture.tournament.is_knockout


def _record_result(tournament: Tournament, fixture: TournamentFixture, match: Match) -> None:
    if fixture.match_id != match.id:
        if fixture.match_id or fixture.winner:
            raise ContextHasResultError
        # A correction may have replaced an entrant since the match was created.
        _check_setup(tournament, fixture, get_setup(match))
        fixture.match = match
        fixture.save()
    if match.status == MatchStatus.CONFIRMED:
        decide_fixture(tournament, fixture, match.winner)
    finish_change(tournament)


def _release_fixture(tournament: Tournament, fixture: TournamentFixture, match: Match) -> None:
    if fixture.match_id == match.id:
        if fixture.winner and tournament.is_knockout:
            raise KnockoutVoidError
        reopen_fixture(tournament, fixture)
        fixture.match = None
        fixture.save()
        award_withdrawal_walkover(tournament, fixture)
    finish_change(tournament)


def _find_fixture(match: Match) -> TournamentFixture | None:
    """Return None also when the tournament has been deleted."""
    if match.context_type != ContextType.TOURNAMENT or match.context_id is None:
        return None
    return TournamentFixture.objects.filter(id=match.context_id).first()


def _lock_fixture(match: Match, fixture: TournamentFixture) -> tuple[Tournament, TournamentFixture]:
    # A submission may be confirmed later in the same transaction, so its players must be locked first.
    lock_players(match)
    tournament = Tournament.objects.select_for_update().filter(id=fixture.tournament_id).first()
    if tournament is None:
        raise ContextUnavailableError
    return tournament, tournament.fixtures.get(id=fixture.id)


def _check_setup(tournament: Tournament, fixture: TournamentFixture, setup: MatchSetup) -> list[Entrant]:
    if (setup.sport, setup.format, setup.options) != (tournament.sport, tournament.format, tournament.options):
        raise ContextUnavailableError("sport, format and options must be those of the tournament.")
    entrants = sorted(get_entrants(tournament, fixture.seeds), key=lambda entrant: entrant.seed != fixture.seed_a)
    if not fixture.has_both_sides or not all(map(_is_fielded, entrants, (setup.side_a, setup.side_b))):
        raise ContextUnavailableError("sideA and sideB must be those of the fixture.")
    return entrants


def _is_fielded(entrant: Entrant, side: Sequence[PlayerRef]) -> bool:
    """`side` may hold more players, because a team can lose one between the start of a match and its sync."""
    return all(PlayerRef(player.user_id, player.guest_name) in side for player in entrant.players)
