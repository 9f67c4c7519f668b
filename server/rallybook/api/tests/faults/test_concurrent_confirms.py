"""50 confirms at once, of ladder, tournament and doubles matches that share eight players."""

from functools import partial
from itertools import pairwise

import pytest

from rallybook.accounts.models import User
from rallybook.accounts.tests.factories import UserFactory
from rallybook.challenges.models import Challenge
from rallybook.challenges.tests.helpers import arrange_challenge, submit_challenge_result
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.ladders.tests.factories import create_named_users, create_test_ladder, get_order
from rallybook.matches.models import Match
from rallybook.matches.permissions import get_confirmer_ids
from rallybook.tournaments.models import TournamentFixture
from rallybook.tournaments.selectors import get_entrants
from rallybook.tournaments.tests.factories import create_running_tournament
from rallybook.workflows.tests.helpers import submit_match

# The group runs on one worker, because two of these tests at once would exceed PostgreSQL's default 100 connections.
pytestmark = [pytest.mark.usefixtures("transactional_db"), pytest.mark.xdist_group("many_connections")]


class Scenario:
    """A club with 14 ladder results, 24 tournament results and 12 doubles results that await confirmation."""

    def __init__(self, create_client):
        self.owner, self.players = UserFactory(), create_named_users("ABCDEFGH")
        self.club = ClubFactory(members=[self.owner, *self.players])
        self.clients = {user.id: create_client(user) for user in [self.owner, *self.players]}
        self.ladders = [create_test_ladder(order, self.club) for order in (self.players, self.players[::-1])]
        for ladder in self.ladders:
            self._submit_ladder_results(ladder)
        for _ in range(2):
            self._submit_tournament_results()
        for index in range(12):
            first, second, third, fourth = (self.players[(index + offset) % 8] for offset in (0, 3, 1, 6))
            submit_match([first, second], [third, fourth])

    def build_confirms(self):
        return [
            self.build_request(min(get_confirmer_ids(match)), "post", f"/matches/{match.id}/confirm", {"revision": 1})
            for match in Match.objects.order_by("id")
        ]

    def build_request(self, user_id, method, url, body=None):
        return partial(getattr(self.clients[user_id], method), url, body)

    def _submit_ladder_results(self, ladder):
        for defender, challenger in pairwise(entry.user for entry in ladder.entries.order_by("position")):
            submit_challenge_result(arrange_challenge(challenger, defender, ladder), challenger)

    def _submit_tournament_results(self):
        tournament = create_running_tournament(self.players, organiser=self.owner, club=self.club, type="roundRobin")
        users_by_seed = {entrant.seed: entrant.players[0].user for entrant in get_entrants(tournament)}
        for fixture in tournament.fixtures.order_by("round", "position")[:12]:
            winner, loser = users_by_seed[fixture.seed_a], users_by_seed[fixture.seed_b]
            submit_match(winner, loser, context_type="tournament", context_id=fixture.id)


@pytest.fixture
def scenario(create_client):
    return Scenario(create_client)


def assert_results_applied_once():
    for user in User.objects.filter(ratings__isnull=False):
        ledger = list(user.rating_changes.order_by("matches_played_before"))
        confirmed = user.participations.filter(status="confirmed")
        record = user.records.get()
        assert [row.matches_played_before for row in ledger] == list(range(confirmed.filter(is_rated=True).count()))
        assert all(row.rating_after == next_row.rating_before for row, next_row in pairwise(ledger))
        assert user.ratings.get().rating == ledger[-1].rating_after
        assert record.win_count + record.loss_count == confirmed.count()


def test_each_confirm_applies_once(scenario):
    responses = run_concurrently(scenario.build_confirms())

    assert [response.status_code for response in responses] == [200] * 50
    assert_results_applied_once()
    assert Challenge.objects.filter(status="played").count() == 14
    assert TournamentFixture.objects.exclude(winner="").count() == 24
    assert [sorted(get_order(ladder)) for ladder in scenario.ladders] == [list("ABCDEFGH")] * 2


def test_confirms_survive_account_deletions_and_removals(scenario):
    deletions = [scenario.build_request(player.id, "delete", "/me") for player in scenario.players[:3]]
    removals = [
        scenario.build_request(scenario.owner.id, "delete", f"/clubs/{scenario.club.id}/members/{player.id}")
        for player in scenario.players[3:5]
    ]

    statuses = [response.status_code for response in run_concurrently(deletions + removals + scenario.build_confirms())]

    assert statuses[:5] == [204] * 5
    # A deleted player's own confirm is refused, and so is that of a result which the deletion abandoned.
    assert set(statuses[5:]) <= {200, 401, 404, 409}
    assert statuses.count(200) == Match.objects.filter(status="confirmed").count()
    assert_results_applied_once()
    assert [sorted(get_order(ladder)) for ladder in scenario.ladders] == [list("FGH")] * 2


def test_confirms_survive_the_deletion_of_their_club(scenario):
    deletion = scenario.build_request(scenario.owner.id, "delete", f"/clubs/{scenario.club.id}")

    responses = run_concurrently([deletion, *scenario.build_confirms()])

    assert [response.status_code for response in responses] == [204] + [200] * 50
    assert_results_applied_once()
