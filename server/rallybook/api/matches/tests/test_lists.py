from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from rallybook.accounts.models import DeviceKind
from rallybook.accounts.tests.factories import UserFactory
from rallybook.ratings.models import SportRating
from rallybook.workflows.tests.helpers import play_match, submit_match


def get_ids(page):
    return [reply["id"] for reply in page["results"]]


def test_open_matches_are_those_that_the_caller_scores_or_plays_in(api_client, user, opponent):
    play_match(user, opponent)
    submit_match(opponent, UserFactory())
    expected = [
        submit_match(opponent, user),
        submit_match(opponent, UserFactory(), scorer=user),
        submit_match(user, opponent, status="live", log="AB"),
    ]

    assert get_ids(api_client.get("/matches/open").json()) == [str(match.id) for match in reversed(expected)]


def test_finished_matches_are_paged_newest_first(api_client, user, opponent):
    submit_match(user, opponent, status="live")
    matches = [play_match(user, opponent, played_at=timezone.now() - timedelta(days=days)) for days in range(30)]

    first_page = api_client.get("/matches").json()
    second_page = api_client.get("/matches", {"cursor": first_page["nextCursor"]}).json()

    assert get_ids(first_page) + get_ids(second_page) == [str(match.id) for match in matches]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(("url", "create_match"), [("/matches", play_match), ("/matches/open", submit_match)])
def test_query_count_does_not_grow_with_the_list(api_client, user, url, create_match, django_assert_num_queries):
    create_match(user, UserFactory())
    with CaptureQueriesContext(connection) as short_list_queries:
        api_client.get(url)
    expected_count = len(short_list_queries)
    for other in UserFactory.create_batch(5):
        create_match(other, user)

    with django_assert_num_queries(expected_count):
        api_client.get(url)


def test_watch_session_reads_matches(user, opponent, create_client):
    match = submit_match(user, opponent)
    client = create_client(user, DeviceKind.WATCH)

    assert {client.get(url).status_code for url in ("/matches", "/matches/open", f"/matches/{match.id}")} == {200}


@pytest.mark.parametrize(("is_paying", "expected_rating", "expected_distance"), [(False, 1250, 150), (True, 1254, 146)])
def test_ratings_are_exact_only_for_a_paying_viewer(create_client, is_paying, expected_rating, expected_distance):
    viewer, opponent = UserFactory(paying=is_paying), UserFactory(paying=not is_paying)
    for player in (viewer, opponent):
        SportRating.objects.create(user=player, sport="tennis", rating=1234, peak=1234)
    match = play_match(viewer, opponent)
    client = create_client(viewer)

    [rating] = client.get("/me").json()["ratings"]
    changes = client.get(f"/matches/{match.id}").json()["ratingChanges"]

    assert (rating["rating"], rating["peak"], rating["lastChange"]) == (expected_rating, expected_rating, 20)
    assert rating["tierProgress"]["pointsToNextTier"] == expected_distance
    assert {
        "userId": str(viewer.id),
        "change": 20,
        "rating": expected_rating,
        "tierBefore": "baseline",
        "tierAfter": "rally",
    } in changes
