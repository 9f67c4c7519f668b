"""Any run of results, walkovers and withdrawals ends the event, at every size and in both types."""

from random import Random
from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.matches.sync_request import SyncRequest
from rallybook.tournaments.draws import get_draw
from rallybook.tournaments.models import TournamentType
from rallybook.tournaments.services.entrants import withdraw_entrant
from rallybook.tournaments.services.fixtures import set_walkover
from rallybook.tournaments.tests.factories import build_guest_names, create_running_tournament
from rallybook.workflows.sync_match import sync_match
from rallybook.workflows.tests.helpers import build_setup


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


@pytest.mark.parametrize("tournament_type", TournamentType.values)
@pytest.mark.parametrize("entrant_count", range(4, 65))
def test_random_run_ends_with_every_fixture_decided_and_a_champion(user, tournament_type, entrant_count):
    random = Random(entrant_count)
    tournament = create_running_tournament(build_guest_names(entrant_count), organiser=user, type=tournament_type)
    playable = tournament.fixtures.filter(winner="", seed_a__isnull=False, seed_b__isnull=False)
    # A round robin needs more withdrawals to end in a reasonable number of steps.
    weights = [1, 1, 1] if tournament.is_knockout else [1, 1, 8]

    while fixture_count := playable.count():
        [take_action] = random.choices([submit_result, award_walkover, withdraw_any_entrant], weights)
        take_action(user, tournament, playable.order_by("round", "position")[random.randrange(fixture_count)], random)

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
