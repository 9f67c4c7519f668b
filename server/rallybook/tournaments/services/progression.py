"""How a decided fixture moves the draw on. Every function needs the tournament's lock."""

from collections.abc import Collection

from django.db.models import Case, Value, When

from rallybook.common.choices import Side
from rallybook.tournaments.draws import get_draw, get_live_matches
from rallybook.tournaments.errors import NextMatchStartedError
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture, TournamentStatus, build_seed_filter
from rallybook.tournaments.notifications import (
    CHAMPION,
    NEXT_MATCH,
    WALKOVER,
    WALKOVER_WON,
    describe_slot,
    mention_entrant,
    notify_entrants,
    publish_tournament_change,
)
from rallybook.tournaments.pairings import get_successor_key
from rallybook.tournaments.selectors import get_entrants


def decide_fixture(tournament: Tournament, fixture: TournamentFixture, winner: str) -> None:
    """Set or change the winner, and send them on to the next round."""
    if fixture.winner == winner:
        return
    reopen_fixture(tournament, fixture)
    fixture.winner = winner
    fixture.save()
    if successor := get_successor(tournament, fixture):
        _fill_successor(fixture, successor, fixture.winner_seed)
        if successor.has_both_sides and not award_withdrawal_walkover(tournament, successor):
            _announce_fixture(tournament, successor)


def reopen_fixture(tournament: Tournament, fixture: TournamentFixture) -> None:
    """Clear the winner, and any later walkover that depended on it. Refused once the next match has started."""
    if not fixture.winner:
        return
    if successor := get_successor(tournament, fixture):
        if successor.match_id or get_live_matches(tournament.fixtures.filter(id=successor.id)).exists():
            raise NextMatchStartedError
        reopen_fixture(tournament, successor)
        _fill_successor(fixture, successor, None)
    fixture.winner = ""
    fixture.save()


def award_walkover(tournament: Tournament, fixture: TournamentFixture, absent_seeds: Collection[int]) -> None:
    """The side that is present wins. If both are absent, the higher seed does."""
    entrants = get_entrants(tournament, fixture.seeds)
    winner, loser = sorted(entrants, key=lambda entrant: (entrant.seed in absent_seeds, entrant.seed))
    if fixture.winner_seed == winner.seed:
        return
    if not winner.is_withdrawn:
        notify_entrants(tournament, [winner], WALKOVER_WON, name=mention_entrant(loser))
    if not loser.is_withdrawn:
        notify_entrants(tournament, [loser], WALKOVER, name=mention_entrant(winner))
    decide_fixture(tournament, fixture, Side.A if winner.seed == fixture.seed_a else Side.B)


def award_withdrawal_walkover(tournament: Tournament, fixture: TournamentFixture) -> bool:
    """Decide a playable fixture if one of its entrants has withdrawn. Return whether it did."""
    withdrawn_seeds = get_withdrawn_seeds(tournament, fixture)
    if withdrawn_seeds:
        award_walkover(tournament, fixture, withdrawn_seeds)
    return bool(withdrawn_seeds)


def apply_withdrawal(tournament: Tournament, entrant: Entrant) -> None:
    """A submitted result still stands. A fixture whose opponent is unknown is awarded once they are known."""
    entrant.is_withdrawn = True
    entrant.save()
    remaining = tournament.fixtures.filter(build_seed_filter([entrant.seed]), winner="", match=None)
    if tournament.is_knockout:
        if fixture := remaining.filter(seed_a__isnull=False, seed_b__isnull=False).first():
            award_withdrawal_walkover(tournament, fixture)
    else:
        # No round-robin fixture depends on another, so up to 63 are awarded in one query.
        pairs = remaining.values_list("seed_a", "seed_b")
        opponent_seeds = {seed for pair in pairs for seed in pair if seed and seed != entrant.seed}
        remaining.update(winner=Case(When(seed_a=entrant.seed, then=Value(Side.B)), default=Value(Side.A)))
        opponents = get_entrants(tournament, opponent_seeds)
        notify_entrants(tournament, opponents, WALKOVER_WON, name=mention_entrant(entrant))
    finish_change(tournament)


def finish_change(tournament: Tournament) -> None:
    """End each change to the fixtures: complete or resume the tournament, then publish."""
    champion_seed = _find_champion_seed(tournament)
    if champion_seed != tournament.champion_seed:
        tournament.champion_seed = champion_seed
        tournament.status = TournamentStatus.COMPLETE if champion_seed else TournamentStatus.RUNNING
        tournament.save()
        if champion_seed:
            entrants = get_entrants(tournament)
            notify_entrants(tournament, entrants, CHAMPION, name=mention_entrant(entrants[champion_seed - 1]))
    publish_tournament_change(tournament)


def get_successor(tournament: Tournament, fixture: TournamentFixture) -> TournamentFixture | None:
    if not tournament.is_knockout:
        return None
    round_number, position = get_successor_key(fixture.round, fixture.position)
    return tournament.fixtures.filter(round=round_number, position=position).first()


def get_withdrawn_seeds(tournament: Tournament, fixture: TournamentFixture) -> list[int]:
    return list(tournament.entrants.filter(seed__in=fixture.seeds, is_withdrawn=True).values_list("seed", flat=True))


def _fill_successor(fixture: TournamentFixture, successor: TournamentFixture, seed: int | None) -> None:
    if fixture.position % 2 == 0:
        successor.seed_a = seed
    else:
        successor.seed_b = seed
    successor.save()


def _announce_fixture(tournament: Tournament, fixture: TournamentFixture) -> None:
    first, second = get_entrants(tournament, fixture.seeds)
    for entrant, opponent in ((first, second), (second, first)):
        notify_entrants(
            tournament, [entrant], NEXT_MATCH, name=mention_entrant(opponent), **describe_slot(tournament, fixture)
        )


def _find_champion_seed(tournament: Tournament) -> int | None:
    if tournament.fixtures.filter(winner="").exists():
        return None
    if tournament.is_knockout:
        return tournament.fixtures.latest("round").winner_seed
    return get_draw(tournament).standings[0].seed
