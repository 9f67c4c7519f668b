import re
from html import unescape

import pytest
from django.core.cache import cache

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.public_tournament.sections import MAX_LISTED_FIXTURE_COUNT
from rallybook.tournaments.services.setup import enable_public_link, revoke_public_link
from rallybook.tournaments.tests.factories import build_guest_names, create_draft, create_running_tournament
from rallybook.workflows.tests.helpers import submit_match

NAMES = ["Ana", "Ben", "Chen", "Dara", "Eli", "Femi"]


@pytest.fixture
def share_tournament(user):
    """Return a function that creates a tournament that `user` organises, and returns it with its public URL."""

    def create_public_tournament(entrants=NAMES, create=create_running_tournament, **setup):
        tournament = create(entrants, organiser=user, **setup)
        enable_public_link(user=user, tournament_id=tournament.id)
        tournament.refresh_from_db()
        return tournament, f"/t/{tournament.public_token}"

    return create_public_tournament


def read_region(response, region_id):
    """Return the text of one refreshed region, with a space in place of each tag."""
    regions = re.split(r'<\w+ id="(\w+)"[^>]*data-refreshed>', response.text)
    html = regions[regions.index(region_id) + 1]
    return unescape(" ".join(re.sub(r"<[^>]+>", " ", html).split()))


def score_fixture(tournament, organiser, round_number, position, **result):
    fixture = tournament.fixtures.get(round=round_number, position=position)
    sides = [tournament.entrants.get(seed=seed).name for seed in fixture.seeds]
    return submit_match(*sides, scorer=organiser, context_type="tournament", context_id=fixture.id, **result)


def test_knockout_shows_its_bracket_and_its_schedule_in_local_time(client, share_tournament):
    _, url = share_tournament(time_zone="Europe/Madrid")

    response = client.get(url)

    assert read_region(response, "draw").startswith("Quarter-finals 1 Ana Bye")
    assert "Sat 16 Jan 11:00 · Court 1 Quarter-final 4 Dara 5 Eli" in read_region(response, "fixtures")


def test_round_robin_shows_its_standings(client, share_tournament, user):
    tournament, url = share_tournament(NAMES[:4], type="roundRobin")
    score_fixture(tournament, user, 1, 0, score="6-4 6-3")

    assert "1 Ana 1 0 2–0 12–7" in read_region(client.get(url), "draw")


def test_standings_name_the_rule_that_broke_a_tie(client, share_tournament, user):
    tournament, url = share_tournament(NAMES[:4], type="roundRobin")
    score_fixture(tournament, user, 1, 0, score="4-6 3-6")
    score_fixture(tournament, user, 2, 0, score="6-4 6-3")

    assert "1 Dara Head to head: 1–0 1 0" in read_region(client.get(url), "draw")


@pytest.mark.parametrize(
    ("result", "region_id", "expected_text"),
    [
        ({"log": "A*24 B*8 AAB", "status": "live"}, "live", "Live 1 Ana 6 0 30 4 Dara 0 2 15"),
        ({"log": "AB*4 B", "status": "live"}, "live", "Live 1 Ana 0 40 4 Dara 0 AD"),
        ({"log": "AAAABBBB*6 AAB", "status": "live"}, "live", "Live 1 Ana 6 2 4 Dara 6 1"),
        ({"score": "7-6(7-5) 6-3"}, "fixtures", "1 Ana 7 7 6 4 Dara 6 5 3"),
    ],
)
def test_scores_are_shown(client, share_tournament, user, result, region_id, expected_text):
    tournament, url = share_tournament(NAMES[:4])
    score_fixture(tournament, user, 1, 0, **result)

    assert expected_text in read_region(client.get(url), region_id)


def test_champion_is_announced(client, share_tournament, user):
    tournament, url = share_tournament(NAMES[:4])
    for round_number, position in [(1, 0), (1, 1), (2, 0)]:
        score_fixture(tournament, user, round_number, position)

    assert read_region(client.get(url), "live") == "Champion Ana"


def test_finished_opening_round_leaves_a_large_bracket(client, share_tournament, user):
    tournament, url = share_tournament(build_guest_names(9))
    assert read_region(client.get(url), "draw").startswith("Last 16")

    score_fixture(tournament, user, 1, 1)
    cache.clear()

    assert read_region(client.get(url), "draw").startswith("Quarter-finals")


def test_long_schedule_is_truncated_with_a_count(client, share_tournament):
    _, url = share_tournament(build_guest_names(13), type="roundRobin")

    assert f"And {78 - MAX_LISTED_FIXTURE_COUNT} later matches." in read_region(client.get(url), "fixtures")


def test_start_time_is_local_before_the_draw(client, share_tournament):
    _, url = share_tournament(create=create_draft, time_zone="Europe/Madrid")

    assert "Play starts on Saturday 16 January at 11:00." in read_region(client.get(url), "draw")


def test_entrants_are_alphabetical_before_the_draw(client, share_tournament):
    _, url = share_tournament(["Zoe", "ana", "Ben"], create=create_draft)

    assert read_region(client.get(url), "draw").endswith("3 entered so far. ana Ben Zoe")


@pytest.mark.parametrize(
    "name", ["<script>alert(1)</script>", 'O\'Neil "Ace" & Co', "{{ 7|add:7 }}", "فاطمة 🎾", "&lt;"]
)
@pytest.mark.parametrize("tournament_type", ["singleElim", "roundRobin"])
def test_names_stay_text(client, share_tournament, name, tournament_type):
    _, url = share_tournament([name, *NAMES[:3]], name=name, type=tournament_type)

    response = client.get(url)

    assert all(name in read_region(response, region_id) for region_id in ("heading", "draw", "fixtures"))


def test_page_holds_no_identifier_and_no_outside_address(client, share_tournament):
    _, url = share_tournament(UserFactory.create_batch(4))

    response = client.get(url)

    assert not re.search(r"[0-9a-f]{8}-[0-9a-f]{4}|//|@", response.text)
    assert response["X-Robots-Tag"] == "noindex, nofollow"
    assert not response.cookies


def test_revoked_link_is_404_even_while_the_page_is_cached(client, share_tournament, user):
    tournament, url = share_tournament()
    assert client.get(url).status_code == 200

    revoke_public_link(user=user, tournament_id=tournament.id)

    response = client.get(url)
    assert response.status_code == 404
    assert "This link isn’t active" in response.text


def test_poll_of_an_unchanged_page_costs_one_query_and_no_body(
    client, share_tournament, django_assert_num_queries, time_machine
):
    _, url = share_tournament()
    time_machine.move_to("2027-01-16 10:00", tick=False)
    etag = client.get(url)["ETag"]

    with django_assert_num_queries(1):
        response = client.get(url, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_page_is_read_only(client, share_tournament):
    _, url = share_tournament()

    assert client.post(url).status_code == 405
