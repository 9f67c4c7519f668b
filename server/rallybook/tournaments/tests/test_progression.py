"""Any run of results, walkovers and withdrawals ends the event, at every size and in both types."""

from random import Random
from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.matches.sync_request import SyncRequest
from rallybook.tournaments.draws import get_draw
from rallybook.tournaments.models import TournamentType
from rallybook.tournaments.services import progression
from rallybook.tournaments.services.entrants import withdraw_entrant
from rallybook.tournaments.services.fixtures import set_walkover
from rallybook.tournaments.tests.factories import build_guest_names, create_running_tournament
from rallybook.workflows.sync_match import sync_match
from rallybook.workflows.tests.helpers import build_setup

# Every playable fixture of a knockout, and the earliest of a round robin.
MAX_CANDIDATE_COUNT = 32

pytestmark = pytest.mark.parametrize("tournament_type", TournamentType.values)


def get_playable_fixtures(tournament):
    fixtures = tournament.fixtures.filter(winner="", seed_a__isnull=False, seed_b__isnull=False)
    return fixtures.order_by("round", "position")


def assert_complete(tournament, entrant_count):
    tournament.refresh_from_db()
    draw = get_draw(tournament)
    assert tournament.status == "complete"
    assert all(fixture.winner for fixture in draw.fixtures)
    if tournament.is_knockout:
        losers = [f.seed_b if f.winner == "A" else f.seed_a for f in draw.fixtures if f.status != "bye"]
        assert sorted([*losers, tournament.champion_seed]) == list(range(1, entrant_count + 1))
    else:
        assert draw.standings[0].seed == tournament.champion_seed
        assert {row.matches.won + row.matches.lost for row in draw.standings} == {entrant_count - 1}


@pytest.mark.parametrize("entrant_count", range(4, 65))
def test_random_outcomes_end_with_a_champion(user, tournament_type, entrant_count):
    """Calls `progression` directly: it holds all that depends on the size, without the queries of a synced match."""
    random = Random(entrant_count)
    tournament = create_running_tournament(build_guest_names(entrant_count), organiser=user, type=tournament_type)
    remaining_entrants = random.sample(list(tournament.entrants.order_by("seed")), entrant_count)
    # A round robin of 64 has 2,016 fixtures, so it needs more withdrawals to end in few steps.
    weights = [1, 1, 1] if tournament.is_knockout else [1, 1, 8]

    while fixtures := get_playable_fixtures(tournament)[:MAX_CANDIDATE_COUNT]:
        fixture = random.choice(fixtures)
        [outcome] = random.choices(["result", "walkover", "withdrawal"], weights)
        if outcome == "result":
            progression.decide_fixture(tournament, fixture, random.choice("AB"))
        elif outcome == "walkover":
            progression.award_walkover(tournament, fixture, random.sample(fixture.seeds, random.randint(1, 2)))
        else:
            progression.apply_withdrawal(tournament, remaining_entrants.pop())
    progression.finish_change(tournament)

    assert_complete(tournament, entrant_count)


def submit_result(organiser, tournament, fixture, random):
    names = [f"Guest {seed}" for seed in fixture.seeds]
    request = SyncRequest(
        match_id=uuid4(),
        setup=build_setup(*names, context_type="tournament", context_id=fixture.id),
        status="awaitingConfirm",
        started_at=timezone.now(),
        sets=parse_score(tournament.options, random.choice(["6-3 6-4", "6-3 3-6 4-6"])),
    )
    sync_match(scorer=organiser, request=request, now=timezone.now())


def award_walkover(organiser, tournament, fixture, random):
    absent_sides = random.choice(["A", "B", "AB"])
    set_walkover(user=organiser, tournament_id=tournament.id, fixture_id=fixture.id, absent_sides=absent_sides)


def withdraw_any_entrant(organiser, tournament, _fixture, random):
    entrant = random.choice(tournament.entrants.filter(is_withdrawn=False).order_by("seed"))
    withdraw_entrant(user=organiser, tournament_id=tournament.id, entrant_id=entrant.id)


@pytest.mark.parametrize("entrant_count", [4, 5, 6, 9, 16])
def test_random_actions_of_an_organiser_end_with_a_champion(user, tournament_type, entrant_count):
    random = Random(entrant_count)
    tournament = create_running_tournament(build_guest_names(entrant_count), organiser=user, type=tournament_type)

    while fixtures := get_playable_fixtures(tournament):
        take_action = random.choice([submit_result, award_walkover, withdraw_any_entrant])
        take_action(user, tournament, random.choice(fixtures), random)

    assert_complete(tournament, entrant_count)
