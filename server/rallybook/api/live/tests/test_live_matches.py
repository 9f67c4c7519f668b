from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.workflows.tests.helpers import submit_match


@pytest.fixture
def club_mate(db):
    return UserFactory()


@pytest.fixture
def club(user, club_mate):
    return ClubFactory(members=[club_mate, user])


def start_match(club, side_a, side_b, status="live", log="AB"):
    return submit_match(side_a, side_b, log=log, status=status, context_type="club", context_id=club.id)


def list_live_ids(api_client, club):
    return [match["id"] for match in api_client.get(f"/clubs/{club.id}/live-matches").json()["results"]]


def test_lists_the_matches_that_others_are_playing_in_the_club(api_client, user, club_mate, club):
    live_match = start_match(club, club_mate, "Ana")
    paused_match = start_match(club, club_mate, "Ben", status="paused")
    start_match(club, club_mate, "Chen", status="awaitingConfirm", log="A*48")
    start_match(club, club_mate, user)
    submit_match(club_mate, "Dara", log="A", status="live")

    assert list_live_ids(api_client, club) == [str(paused_match.id), str(live_match.id)]


def test_match_with_no_point_for_half_an_hour_is_not_listed(api_client, club_mate, club):
    start_match(club, club_mate, "Ana")

    with time_machine.travel(timezone.now() + timedelta(minutes=31)):
        assert list_live_ids(api_client, club) == []
