from unittest.mock import patch

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.matches.scoring.tests.notation import parse_score
from rallybook.ratings.models import RatingChange
from rallybook.workflows.tests.helpers import OPTIONS

SEMI_FINAL, OTHER_SEMI_FINAL, FINAL = (1, 0), (1, 1), (2, 0)


@pytest.fixture
def clients(create_client, players):
    """API clients by seed."""
    return {seed: create_client(player) for seed, player in enumerate(players, start=1)}


def test_players_result_advances_only_once_it_is_confirmed(knockout, clients):
    match = knockout.submit(SEMI_FINAL, client=clients[1]).json()
    assert (knockout.get_fixture(SEMI_FINAL)["status"], knockout.get_seeds(FINAL)) == ("awaitingConfirm", (None, None))

    clients[4].post(f"/matches/{match['id']}/confirm", {"revision": match["revision"]})

    assert (knockout.get_fixture(SEMI_FINAL)["status"], knockout.get_seeds(FINAL)) == ("finished", (1, None))


def test_organisers_results_count_at_once_and_end_with_a_champion(knockout, players):
    knockout.submit(SEMI_FINAL)
    knockout.submit(OTHER_SEMI_FINAL)
    knockout.submit(FINAL, "3-6 4-6")

    tournament = knockout.get()["tournament"]
    assert (tournament["status"], tournament["championSeed"]) == ("complete", 2)
    assert players[3].notifications.get(kind="tournamentChampion").body == f"{players[1]} won Club championship."


def test_finalists_are_told_their_opponent_time_and_court(knockout, players):
    knockout.submit(SEMI_FINAL)
    knockout.submit(OTHER_SEMI_FINAL)

    body = players[0].notifications.get(kind="tournamentNextMatch").body
    assert body == f"You play {players[1]} in Club championship: Sat 16 Jan 10:30, court 1."


def test_live_match_shows_its_score_and_publishes_each_point(knockout, clients):
    match = knockout.build_match(SEMI_FINAL)
    knockout.sync(match, "A*3", client=clients[1])

    with patch("rallybook.tournaments.notifications.publish_change") as publish_change:
        knockout.sync(match, "A*4", client=clients[1])

    fixture = knockout.get_fixture(SEMI_FINAL)
    assert (fixture["status"], fixture["matchId"], fixture["sets"][0]["gamesA"]) == ("live", match["id"], 1)
    data = {"fixtureId": fixture["id"], "matchId": match["id"], "sets": fixture["sets"]}
    publish_change.assert_called_once_with(f"tournament.{knockout.tournament.id}", "score", data)


def test_second_result_for_a_fixture_is_refused(knockout, clients):
    first = knockout.submit(SEMI_FINAL, client=clients[1]).json()

    response = knockout.submit(SEMI_FINAL, "3-6 4-6", client=clients[4])

    assert (response.status_code, response.json()["code"]) == (409, "context_has_result")
    assert knockout.get_fixture(SEMI_FINAL)["matchId"] == first["id"]


def test_of_two_simultaneous_results_one_is_stored(transactional_db, knockout, clients):
    ending = {"status": "awaitingConfirm", "sets": parse_score(OPTIONS["sets"], "6-3 6-4")}
    matches = {seed: knockout.build_match(SEMI_FINAL) | ending for seed in (1, 4)}

    responses = run_concurrently(
        [lambda seed=seed: knockout.sync(matches[seed], client=clients[seed]) for seed in matches]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_simultaneous_semi_final_results_both_reach_the_final(transactional_db, knockout, create_client, user):
    ending = {"status": "awaitingConfirm", "sets": parse_score(OPTIONS["sets"], "6-3 6-4")}
    requests = [(knockout.build_match(key) | ending, create_client(user)) for key in (SEMI_FINAL, OTHER_SEMI_FINAL)]

    run_concurrently(
        [lambda match=match, client=client: knockout.sync(match, client=client) for match, client in requests]
    )

    assert knockout.get_seeds(FINAL) == (1, 2)


def test_deleting_a_pending_result_frees_the_fixture(knockout, clients):
    match = knockout.submit(SEMI_FINAL, client=clients[1]).json()

    clients[1].delete(f"/matches/{match['id']}")

    assert knockout.get_fixture(SEMI_FINAL)["status"] == "scheduled"


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"status": "live"}, "live"),
        ({"status": "abandoned"}, "scheduled"),
        ({"contextType": "none", "contextId": None}, "scheduled"),
    ],
)
def test_taking_back_a_pending_result_frees_the_fixture(knockout, clients, changes, expected_status):
    match = knockout.build_match(SEMI_FINAL) | {"status": "awaitingConfirm"}
    knockout.sync(match, "A*48", client=clients[1])

    knockout.sync(match | {"revision": 1} | changes, "A*48", client=clients[1])

    assert knockout.get_fixture(SEMI_FINAL)["status"] == expected_status
    assert knockout.submit(SEMI_FINAL).status_code == 200


def test_match_with_other_players_or_options_is_refused(knockout, players):
    match = knockout.build_match(SEMI_FINAL)
    changes = [{"sideB": [{"userId": players[1].id}]}, {"options": OPTIONS["sets"] | {"bestOf": 1}}]

    assert [knockout.sync(match | change).json()["code"] for change in changes] == ["context_unavailable"] * 2


def test_organiser_settles_a_dispute(api_client, knockout, clients):
    match = knockout.submit(SEMI_FINAL, client=clients[1]).json()
    clients[4].post(f"/matches/{match['id']}/dispute", {"revision": 1})
    assert knockout.get_fixture(SEMI_FINAL)["status"] == "disputed"

    result = {"sets": parse_score(OPTIONS["sets"], "3-6 4-6")}
    api_client.post(f"/matches/{match['id']}/settle", {"revision": 1, "result": result})

    assert knockout.get_seeds(FINAL) == (4, None)


def test_retirement_advances_the_opponent_with_the_partial_score_unrated(knockout):
    knockout.submit(SEMI_FINAL, "6-2 3-1", endReason="retired", winner="B")

    fixture = knockout.get_fixture(SEMI_FINAL)
    assert (fixture["endReason"], fixture["sets"]) == ("retired", parse_score(OPTIONS["sets"], "6-2 3-1"))
    assert knockout.get_seeds(FINAL) == (4, None)
    assert not RatingChange.objects.exists()


def test_semi_final_corrected_before_the_final_replaces_the_finalist(knockout):
    semi_final = knockout.submit(SEMI_FINAL).json()
    knockout.submit(OTHER_SEMI_FINAL, "3-6 4-6")

    knockout.correct(semi_final, "3-6 4-6")

    assert knockout.get_seeds(FINAL) == (4, 3)


def test_once_the_final_starts_a_semi_final_score_can_change_but_not_its_winner(knockout):
    semi_final = knockout.submit(SEMI_FINAL).json()
    knockout.submit(OTHER_SEMI_FINAL)
    knockout.sync(knockout.build_match(FINAL), "A")

    assert knockout.correct(semi_final, "3-6 4-6").json()["code"] == "next_match_started"
    assert knockout.correct(semi_final, "6-0 6-0").status_code == 200
    assert knockout.get_seeds(FINAL)[0] == 1


def test_final_scored_offline_against_a_replaced_finalist_is_refused(knockout):
    semi_final = knockout.submit(SEMI_FINAL).json()
    knockout.submit(OTHER_SEMI_FINAL)
    stale_final = knockout.build_match(FINAL)
    knockout.correct(semi_final, "3-6 4-6")

    assert knockout.sync(stale_final, "A").json()["code"] == "context_unavailable"


def test_knockout_result_cannot_be_voided(api_client, knockout):
    match = knockout.submit(SEMI_FINAL).json()

    response = api_client.post(f"/matches/{match['id']}/void", {"revision": match["revision"]})

    assert response.json()["code"] == "knockout_void"
    assert api_client.get(f"/matches/{match['id']}/organiser-review").json()["availableActions"] == ["corrected"]


def test_voiding_a_round_robin_result_resumes_a_complete_tournament(api_client, round_robin):
    matches = [round_robin.submit((round_number, position)).json() for round_number in (1, 2, 3) for position in (0, 1)]
    assert round_robin.get()["tournament"]["championSeed"] == 1

    api_client.post(f"/matches/{matches[0]['id']}/void", {"revision": matches[0]["revision"]})

    tournament = round_robin.get()["tournament"]
    assert (tournament["status"], tournament["championSeed"]) == ("running", None)
    assert round_robin.get_fixture((1, 0))["status"] == "scheduled"


def test_three_way_tie_is_ranked_by_set_ratio(start_draw):
    draw = start_draw(list("ABCD"), type="roundRobin", sport="squash", options=OPTIONS["points"] | {"bestOf": 5})
    scores = {(1, 2): "11-5 11-5 11-5", (2, 3): "11-5 5-11 11-5 11-5", (1, 3): "11-5 11-5 5-11 5-11 5-11"}
    for seeds, score in (scores | {(seed, 4): "11-0 11-0 11-0" for seed in (1, 2, 3)}).items():
        draw.submit(draw.find_key(*seeds), score)

    standings = draw.get()["standings"]

    assert ["ABCD"[standing["seed"] - 1] for standing in standings] == ["A", "C", "B", "D"]
    assert standings[0]["tiebreak"] == {"rule": "setRatio", "won": 5, "lost": 3}


def test_unfinished_set_counts_its_games_but_is_not_won(round_robin):
    round_robin.submit(round_robin.find_key(1, 4), "6-2 3-1", endReason="retired", winner="B")

    leader = round_robin.get()["standings"][0]

    assert (leader["seed"], leader["sets"], leader["points"]) == (4, {"won": 0, "lost": 1}, {"won": 3, "lost": 9})


def test_first_result_is_listed_for_a_second_scorer_who_does_not_play(create_client, knockout, players):
    first_result = knockout.submit(SEMI_FINAL, client=create_client(players[0])).json()

    response = create_client(players[1]).get("/matches/results", {"contextId": first_result["contextId"]})

    assert [match["id"] for match in response.json()["results"]] == [first_result["id"]]


def test_first_result_is_not_listed_outside_the_club(create_client, knockout):
    first_result = knockout.submit(SEMI_FINAL).json()

    response = create_client(UserFactory()).get("/matches/results", {"contextId": first_result["contextId"]})

    assert response.json()["results"] == []
