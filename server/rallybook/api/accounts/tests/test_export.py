import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.workflows.tests.helpers import play_match, submit_match


def export_rows(client):
    return list(csv.DictReader(StringIO(client.get("/me/matches.csv").content.decode())))


def test_row_reads_from_the_side_and_zone_of_the_caller(create_client):
    maya = UserFactory(display_name="Maya", time_zone="Asia/Tokyo")
    played_at = datetime(2026, 12, 31, 18, 30, tzinfo=UTC)
    play_match(UserFactory(display_name="Tom"), maya, score="7-6(7-5) 6-4", played_at=played_at)

    assert export_rows(create_client(maya)) == [
        {
            "Date": "2027-01-01",
            "Time": "03:30",
            "Sport": "Tennis",
            "Format": "Singles",
            "Club": "",
            "Your side": "Maya",
            "Opponents": "Tom",
            "Score": "6–7(5–7) 4–6",
            "Result": "Lost",
            "Ending": "Completed",
            "Status": "Confirmed",
            "Rating change": "-20",
            "Rating after": "1180",
        }
    ]


def test_points_sport_lists_the_points_of_each_game(user, api_client):
    play_match(user, "Guest", sport="squash")

    assert export_rows(api_client)[0]["Score"] == "11–5 11–7"


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("Zoë O'Neil", "Zoë O'Neil"),
        ("李雷", "李雷"),
        ('<b>Al</b>, "Ace"', '<b>Al</b>, "Ace"'),
        ("=1+1", "'=1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("-Al", "'-Al"),
        ("007", "'007"),
    ],
)
def test_name_stays_text_in_a_spreadsheet(user, api_client, name, expected_cell):
    play_match(user, UserFactory(display_name=name))

    assert export_rows(api_client)[0]["Opponents"] == expected_cell


@pytest.mark.parametrize(("is_member", "expected_rating"), [(False, "1240"), (True, "1239")])
def test_exact_rating_needs_a_membership(create_client, is_member, expected_rating):
    player = UserFactory(paying=is_member)
    play_match(player, UserFactory(), played_at=timezone.now() - timedelta(hours=2))
    play_match(player, UserFactory())

    assert export_rows(create_client(player))[-1]["Rating after"] == expected_rating


def test_live_matches_and_those_of_others_are_left_out(user, api_client):
    submit_match(user, UserFactory(), status="live", log="A*4", score="")
    play_match(UserFactory(), UserFactory())

    assert export_rows(api_client) == []


def test_query_count_is_constant(user, api_client, django_assert_num_queries):
    play_match(user, UserFactory())
    with CaptureQueriesContext(connection) as queries:
        export_rows(api_client)
    query_count = len(queries)
    for _ in range(3):
        play_match(user, UserFactory())

    with django_assert_num_queries(query_count):
        assert len(export_rows(api_client)) == 4
