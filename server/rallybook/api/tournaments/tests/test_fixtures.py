import pytest

SEMI_FINAL, OTHER_SEMI_FINAL, FINAL = (1, 0), (1, 1), (2, 0)


@pytest.mark.parametrize(("absent_sides", "expected_seed"), [(["A"], 4), (["B"], 1), (["A", "B"], 1)])
def test_walkover_advances_the_side_that_is_present_or_else_the_higher_seed(knockout, absent_sides, expected_seed):
    knockout.set_walkover(SEMI_FINAL, absent_sides)

    assert knockout.get_fixture(SEMI_FINAL)["endReason"] == "walkover"
    assert knockout.get_seeds(FINAL) == (expected_seed, None)


def test_higher_seed_on_side_b_advances_when_both_are_absent(knockout):
    knockout.set_walkover(SEMI_FINAL, ["A"])
    knockout.submit(OTHER_SEMI_FINAL)

    knockout.set_walkover(FINAL, ["A", "B"])

    assert knockout.get()["tournament"]["championSeed"] == 2


def test_cancelling_a_walkover_takes_back_the_later_ones(knockout):
    for key in (SEMI_FINAL, OTHER_SEMI_FINAL, FINAL):
        knockout.set_walkover(key, ["B"])

    knockout.set_walkover(SEMI_FINAL, [])

    assert (knockout.get_seeds(FINAL), knockout.get_fixture(FINAL)["winner"]) == ((None, 2), None)
    assert knockout.get()["tournament"]["status"] == "running"


def test_walkover_needs_both_sides_and_no_result(knockout):
    knockout.submit(SEMI_FINAL)

    codes = [knockout.set_walkover(key, ["A"]).json()["code"] for key in (SEMI_FINAL, FINAL)]

    assert codes == ["fixture_not_playable"] * 2


def test_withdrawal_turns_remaining_matches_into_walkovers_and_keeps_played_ones(round_robin):
    round_robin.submit(round_robin.find_key(1, 4))

    round_robin.withdraw(1)

    own_fixtures = [fixture for fixture in round_robin.get()["fixtures"] if fixture["seedA"] == 1]
    assert [(item["winner"], item["endReason"]) for item in own_fixtures] == [
        ("A", "completed"),
        ("B", "walkover"),
        ("B", "walkover"),
    ]


def test_withdrawn_finalist_loses_once_the_opponent_is_known(knockout):
    knockout.submit(SEMI_FINAL)
    knockout.withdraw(1)
    assert knockout.get()["tournament"]["status"] == "running"

    knockout.submit(OTHER_SEMI_FINAL)

    assert knockout.get()["tournament"]["championSeed"] == 2


def test_pending_result_outlives_its_winners_withdrawal(create_client, knockout, players):
    winner_client = create_client(players[0])
    match = knockout.submit(SEMI_FINAL, client=winner_client).json()
    knockout.withdraw(1, client=winner_client)

    create_client(players[3]).post(f"/matches/{match['id']}/confirm", {"revision": 1})

    assert knockout.get_seeds(FINAL) == (1, None)


def test_withdrawals_walkover_cannot_be_cancelled(knockout):
    knockout.withdraw(1)

    assert knockout.set_walkover(SEMI_FINAL, []).json()["code"] == "entrant_withdrawn"


def test_moving_a_match_tells_its_players(round_robin, players):
    round_robin.move((1, 0), "15:00", court=2)

    fixture = round_robin.get_fixture((1, 0))
    assert (fixture["scheduledAt"], fixture["court"]) == ("2027-01-16T15:00:00Z", 2)
    notification = players[0].notifications.get(kind="tournamentMatchMoved")
    assert notification.body == "Your match in Club championship is now Sat 16 Jan 15:00, court 2."


@pytest.mark.parametrize(
    ("key", "time", "court", "expected_code"),
    [
        (SEMI_FINAL, "09:45", 2, "court_clash"),
        (SEMI_FINAL, "12:00", 2, "round_order"),
        (FINAL, "09:00", 1, "round_order"),
        (FINAL, "12:00", 3, "invalid_input"),
    ],
)
def test_move_that_breaks_the_schedule_is_refused(knockout, key, time, court, expected_code):
    assert knockout.move(key, time, court).json()["code"] == expected_code


def test_move_cannot_double_book_an_entrant(start_draw, players):
    draw = start_draw(players, type="roundRobin", court_count=3)

    assert draw.move((1, 0), "10:45", court=3).json()["code"] == "entrant_clash"


def test_finished_match_frees_its_court(knockout):
    knockout.submit(OTHER_SEMI_FINAL)

    assert knockout.move(SEMI_FINAL, "10:00", court=2).status_code == 204


def test_swap_exchanges_two_slots_of_a_full_schedule_and_tells_both_matches(start_draw, players):
    draw = start_draw(players, court_count=1)

    draw.move(SEMI_FINAL, "10:30", court=1, swap_key=OTHER_SEMI_FINAL)

    assert (draw.get_slot(SEMI_FINAL), draw.get_slot(OTHER_SEMI_FINAL)) == (("10:30", 1), ("10:00", 1))
    assert all(player.notifications.filter(kind="tournamentMatchMoved").exists() for player in players)


def test_swap_that_breaks_the_schedule_moves_neither_match(knockout):
    response = knockout.move(SEMI_FINAL, "10:30", court=1, swap_key=FINAL)

    assert response.json()["code"] == "round_order"
    assert (knockout.get_slot(SEMI_FINAL), knockout.get_slot(FINAL)) == (("10:00", 1), ("10:30", 1))


def test_swap_is_refused_if_another_match_holds_the_slot(knockout):
    assert knockout.move(SEMI_FINAL, "10:00", court=2, swap_key=FINAL).json()["code"] == "court_clash"
