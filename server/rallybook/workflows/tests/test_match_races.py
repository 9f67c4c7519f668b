from contextlib import suppress
from datetime import timedelta
from functools import partial
from itertools import pairwise, permutations
from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.matches.errors import MatchDeletedError
from rallybook.matches.models import Match
from rallybook.matches.sync_request import SyncRequest
from rallybook.workflows.confirm_match import confirm_overdue_matches
from rallybook.workflows.delete_match import delete_match
from rallybook.workflows.sync_match import sync_match
from rallybook.workflows.tests.helpers import build_events, build_setup, confirm_as_opponent, submit_match

pytestmark = pytest.mark.usefixtures("transactional_db")


def sync_live_match(scorer, match_id):
    now = timezone.now()
    request = SyncRequest(
        match_id=match_id, setup=build_setup(scorer, "Alex"), status="live", started_at=now, events=build_events("AB")
    )
    return sync_match(scorer=scorer, request=request, now=now)


def test_confirm_retried_during_the_sweep_applies_once():
    winner, loser = UserFactory.create_batch(2)
    match = submit_match(winner, loser, played_at=timezone.now() - timedelta(days=4))

    run_concurrently([partial(confirm_as_opponent, match), partial(confirm_overdue_matches, now=timezone.now())] * 3)

    assert (winner.ratings.get().rating, loser.ratings.get().rating) == (1220, 1180)
    assert winner.notifications.filter(kind="resultConfirmed").count() == 1


def test_concurrent_confirms_that_share_players_lose_no_update():
    players = UserFactory.create_batch(4)
    matches = [submit_match(winner, loser) for winner, loser in permutations(players, 2)]

    run_concurrently([partial(confirm_as_opponent, match) for match in matches])

    for player in players:
        ledger = list(player.rating_changes.order_by("matches_played_before"))
        assert [row.matches_played_before for row in ledger] == list(range(6))
        assert all(row.rating_after == next_row.rating_before for row, next_row in pairwise(ledger))
        assert player.ratings.get().rating == ledger[-1].rating_after


def test_concurrent_first_syncs_create_one_match():
    run_concurrently([partial(sync_live_match, UserFactory(), uuid4())] * 4)

    assert Match.objects.get().highest_seq == 2


def test_delete_concurrent_with_the_first_sync_leaves_no_match():
    scorer = UserFactory()

    def sync_unless_deleted(match_id):
        with suppress(MatchDeletedError):
            sync_live_match(scorer, match_id)

    for match_id in [uuid4() for _ in range(5)]:
        run_concurrently(
            [partial(sync_unless_deleted, match_id), partial(delete_match, user=scorer, match_id=match_id)]
        )

    assert not Match.objects.exists()
