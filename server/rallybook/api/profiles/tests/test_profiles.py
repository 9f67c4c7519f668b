from datetime import timedelta

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.choices import Sport
from rallybook.ratings.models import SportRating
from rallybook.workflows.tests.helpers import play_match


@pytest.fixture
def member(db):
    return UserFactory(paying=True)


def set_rating(user, rating, matches_played=10):
    SportRating.objects.create(user=user, sport=Sport.TENNIS, rating=rating, peak=rating, matches_played=matches_played)


def get_sports(client, player):
    return client.get(f"/players/{player.id}").json()["sports"]


def list_numbers(value):
    if isinstance(value, dict | list):
        children = value.values() if isinstance(value, dict) else value
        return [number for child in children for number in list_numbers(child)]
    return [value] if isinstance(value, int) else []


def test_new_player_has_an_empty_profile(api_client, user):
    profile = api_client.get(f"/players/{user.id}").json()

    assert (profile["sports"], profile["achievements"], profile["streakWeeks"]) == ([], [], 0)


def test_free_user_sees_1234_as_1230_with_its_tier_and_no_history(api_client, user):
    play_match(user, "Sam")
    set_rating(user, 1234)

    rating = get_sports(api_client, user)[0]["rating"]
    history = api_client.get(f"/players/{user.id}/rating-history?sport=tennis")

    assert (rating["rating"], rating["tier"]) == (1230, "baseline")
    assert (history.status_code, history.json()["code"]) == (403, "membership_required")


@pytest.mark.parametrize(("is_paying", "expected_ratings"), [(False, set()), (True, {1234, 1347, 1331})])
def test_only_a_member_receives_exact_ratings(create_client, is_paying, expected_ratings):
    viewer, opponent = UserFactory(paying=is_paying), UserFactory(paying=True)
    club = ClubFactory(members=[viewer, opponent])
    set_rating(viewer, 1234)
    set_rating(opponent, 1347)
    match = play_match(viewer, opponent)
    client = create_client(viewer)
    urls = ["/me", "/people", "/matches", f"/matches/{match.id}", "/achievements", "/streak", "/matches/opponents"]
    urls += [f"/forecast?sport=tennis&sideA={viewer.id}&sideB={opponent.id}"]
    urls += [
        f"/players/{player.id}{suffix}"
        for player in (viewer, opponent)
        for suffix in ("", "/rating-history?sport=tennis", f"/standings?clubId={club.id}")
    ]

    ratings = {number for url in urls for number in list_numbers(client.get(url).json()) if number > 1000}

    assert {rating for rating in ratings if rating % 10} == expected_ratings


def test_sports_are_ordered_by_matches_and_form_by_time_of_play(api_client, user):
    now = timezone.now()
    play_match(user, "Sam", sport=Sport.SQUASH)
    for age_days, score in [(1, "1-6 1-6"), (6, "1-6 1-6"), (2, None), (3, None), (4, None), (5, None)]:
        play_match(user, "Sam", score=score, played_at=now - timedelta(days=age_days), now=now)

    tennis, squash = get_sports(api_client, user)

    assert (tennis["wins"], tennis["losses"], tennis["rating"], squash["sport"]) == (4, 2, None, "squash")
    assert tennis["form"] == ["win", "win", "win", "win", "loss"]


def test_best_partner_has_the_most_wins_and_still_has_an_account(api_client, user):
    best, second = UserFactory.create_batch(2)
    for partner, score in [(best, None), (best, None), (best, "1-6 1-6"), (second, None)]:
        play_match([user, partner], ["Sam", "Jo"], score=score)

    partnership = get_sports(api_client, user)[0]["bestPartnership"]
    assert (partnership["partner"]["id"], partnership["wins"], partnership["losses"]) == (str(best.id), 2, 1)

    best.delete()
    assert get_sports(api_client, user)[0]["bestPartnership"]["partner"]["id"] == str(second.id)


def test_only_the_player_receives_the_matches_of_their_bests(api_client, create_client, user):
    opponent = UserFactory()
    match = play_match(user, opponent)

    assert {best["matchId"] for best in get_sports(api_client, user)[0]["bests"]} == {str(match.id)}
    assert {best["matchId"] for best in get_sports(create_client(opponent), user)[0]["bests"]} == {None}


def test_standings_agree_with_the_leaderboard(create_client):
    players = [UserFactory(display_name=name) for name in ("Di", "Cy", "Bo", "Bo", "Al", "Ed")]
    club = ClubFactory(members=[*players, UserFactory()])
    for player, rating, match_count in zip(
        players, (1301, 1300, 1300, 1300, 1300, 1100), (1, 9, 5, 5, 5, 20), strict=True
    ):
        set_rating(player, rating, match_count)
    set_rating(UserFactory(), 1900)
    client = create_client(players[0])

    rows = client.get(f"/leaderboard?sport=tennis&groupId={club.id}").json()["results"][:6]
    standings = [client.get(f"/players/{row['userId']}/standings?clubId={club.id}").json()["results"] for row in rows]

    assert standings == [[{"sport": "tennis", "rank": rank, "playerCount": 6}] for rank in range(1, 7)]


def test_rating_history_ends_at_the_current_rating(create_client, member):
    play_match(member, UserFactory(), played_at=timezone.now() - timedelta(days=31))
    play_match(UserFactory(), member)

    history = create_client(member).get(f"/players/{member.id}/rating-history?sport=tennis").json()

    assert history == {"ratings": [1200, 1220, 1199], "changeIn30Days": -21}


def test_forecast_uses_the_mean_rating_of_each_side(create_client, member):
    partner, *opponents = UserFactory.create_batch(3)
    ClubFactory(members=[member, partner, *opponents])
    set_rating(member, 1600)
    query = {"sport": "tennis", "sideA": [member.id, partner.id], "sideB": [player.id for player in opponents]}

    forecast = create_client(member).get("/forecast", query).json()

    assert forecast == {
        "sideA": {"winProbability": 0.76, "changeOnWin": 8},
        "sideB": {"winProbability": 0.24, "changeOnWin": 30},
    }


def test_forecast_names_a_missing_side(create_client, member):
    response = create_client(member).get("/forecast", {"sport": "tennis", "sideA": member.id})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["sideB"])
