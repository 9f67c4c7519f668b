from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.models import Friendship
from rallybook.clubs.tests.factories import ClubFactory, ClubMembershipFactory
from rallybook.ratings import leaderboard
from rallybook.ratings.models import SportRating
from rallybook.workflows.tests.helpers import play_match


@pytest.fixture
def user(db):
    return UserFactory(display_name="Maya", paying=True)


@pytest.fixture
def club(user):
    return ClubFactory(members=[user])


@pytest.fixture
def get_leaderboard(api_client, club):
    def get(client=api_client, **query):
        return client.get("/leaderboard", {"sport": "tennis", "groupId": club.id, **query}).json()

    return get


def add_member(club, name, rating=None, matches_played=1, wins=0):
    user = ClubMembershipFactory(club=club, user__display_name=name).user
    if rating:
        SportRating.objects.create(user=user, sport="tennis", rating=rating, matches_played=matches_played, wins=wins)
    return user


def get_columns(leaderboard, *fields):
    return [tuple(row[field] for field in fields) for row in leaderboard["results"]]


def test_order_is_rating_then_matches_played_with_the_unrated_last(club, get_leaderboard):
    add_member(club, "Ana", 1300, matches_played=2)
    add_member(club, "Ben", 1300, matches_played=5)
    add_member(club, "Cal", 1400)

    expected = [(1, "Cal", 1400), (2, "Ben", 1300), (3, "Ana", 1300), (None, "Maya", None)]
    assert get_columns(get_leaderboard(), "rank", "displayName", "rating") == expected


def test_free_viewer_gets_rounded_ratings_in_exact_order(club, get_leaderboard, create_client):
    viewer = add_member(club, "Ana", 1231, matches_played=9)
    add_member(club, "Ben", 1234)

    leaderboard = get_leaderboard(create_client(viewer))

    assert get_columns(leaderboard, "displayName", "rating")[:2] == [("Ben", 1230), ("Ana", 1230)]
    assert leaderboard["ownRow"]["rating"] == 1230


@pytest.mark.parametrize(
    "query", [{"period": "last30Days"}, {"period": "season"}, {"sort": "winRate"}, {"sort": "matchesPlayed"}]
)
def test_filters_need_the_paid_plan(club, get_leaderboard, create_client, query):
    assert get_leaderboard(create_client(add_member(club, "Ana")), **query)["code"] == "membership_required"


@pytest.mark.parametrize(
    ("sort", "expected"), [("winRate", ["Ben", "Cal", "Ana"]), ("matchesPlayed", ["Cal", "Ana", "Ben"])]
)
def test_sort_replaces_the_rating_order(club, get_leaderboard, sort, expected):
    add_member(club, "Ana", 1500, matches_played=4, wins=1)
    add_member(club, "Ben", 1300, matches_played=2, wins=2)
    add_member(club, "Cal", 1400, matches_played=6, wins=3)

    assert [row["displayName"] for row in get_leaderboard(sort=sort)["results"][:3]] == expected


def test_record_counts_only_rated_matches_of_the_sport(user, club, get_leaderboard):
    opponent = add_member(club, "Ana")
    play_match(user, opponent)
    play_match(opponent, user, is_friendly=True)
    play_match(opponent, user, sport="padel")

    for period in ("allTime", "last30Days"):
        assert get_columns(get_leaderboard(period=period), "displayName", "wins", "losses") == [
            ("Maya", 1, 0),
            ("Ana", 0, 1),
        ]


@pytest.mark.parametrize("period", ["last30Days", "season"])
def test_period_ranks_only_those_who_played_in_it(user, club, get_leaderboard, period):
    club.season_start = timezone.localdate() - timedelta(days=20)
    club.save()
    play_match(add_member(club, "Ana"), user, played_at=timezone.now() - timedelta(days=31))
    play_match(user, add_member(club, "Ben"))

    expected = [(1, "Maya", 1), (2, "Ben", 1), (None, "Ana", 0)]
    assert get_columns(get_leaderboard(period=period), "rank", "displayName", "matchesPlayed") == expected


def test_without_a_club_the_caller_and_friends_are_ranked(user, api_client, club):
    Friendship.objects.create(user=user, friend=add_member(club, "Ana", 1300))
    add_member(club, "Ben", 1400)

    leaderboard = api_client.get("/leaderboard", {"sport": "tennis"}).json()

    assert get_columns(leaderboard, "displayName") == [("Ana",), ("Maya",)]


def test_every_page_has_the_callers_row(user, club, get_leaderboard, monkeypatch):
    monkeypatch.setattr(leaderboard, "PAGE_SIZE", 2)
    SportRating.objects.create(user=user, sport="tennis", rating=1100, matches_played=1)
    add_member(club, "Ana", 1300)
    add_member(club, "Ben", 1200)

    first_page = get_leaderboard()
    last_page = get_leaderboard(cursor=first_page["nextCursor"])

    assert (get_columns(first_page, "rank"), get_columns(last_page, "rank")) == ([(1,), (2,)], [(3,)])
    assert (first_page["ownRow"], last_page["nextCursor"]) == (last_page["results"][0], None)


@pytest.mark.parametrize(("field", "value"), [("sport", "chess"), ("cursor", "-1"), ("groupId", "1"), ("sort", "age")])
def test_invalid_parameter_is_named(get_leaderboard, field, value):
    assert list(get_leaderboard(**{field: value})["fields"]) == [field]


@pytest.mark.parametrize("member_count", [1, 12])
@pytest.mark.parametrize("period", ["allTime", "season"])
def test_query_count_is_constant(club, get_leaderboard, django_assert_num_queries, member_count, period):
    for index in range(member_count):
        add_member(club, f"Player {index}", 1200 + index)

    with django_assert_num_queries(4):
        get_leaderboard(period=period)
