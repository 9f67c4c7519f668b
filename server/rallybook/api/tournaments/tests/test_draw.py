from datetime import date

from django.db import connection
from django.test.utils import CaptureQueriesContext

from rallybook.accounts.tests.factories import UserFactory
from rallybook.matches.models import Match
from rallybook.ratings.models import SportRating
from rallybook.tournaments.tests.factories import build_guest_names, create_draft


def get_first_name(side):
    return side and side[0]["displayName"]


def test_six_entrants_get_an_eight_slot_bracket_with_byes_for_the_top_two_seeds(api_client, user):
    pairs = [[UserFactory(display_name=f"Seed {seed}"), UserFactory()] for seed in range(6, 0, -1)]
    for index, pair in enumerate(pairs):
        SportRating.objects.create(user=pair[0], sport="tennis", rating=1200 + 50 * index)
    draft = create_draft(pairs, organiser=user, format="doubles")

    fixtures = api_client.post(f"/tournaments/{draft.id}/bracket").json()["fixtures"]

    assert [(get_first_name(f["sideA"]), get_first_name(f["sideB"]), f["isBye"]) for f in fixtures[:4]] == [
        ("Seed 1", None, True),
        ("Seed 4", "Seed 5", False),
        ("Seed 3", "Seed 6", False),
        ("Seed 2", None, True),
    ]
    assert [fixture["round"] for fixture in fixtures] == [1, 1, 1, 1, 2, 2, 3]
    assert not Match.objects.exists()


def test_preview_stores_nothing_and_equals_the_published_draw(api_client, user):
    url = f"/tournaments/{create_draft(build_guest_names(6), organiser=user).id}"

    preview = api_client.get(f"{url}/bracket/preview").json()
    assert api_client.get(url).json()["fixtures"] == []

    api_client.post(f"{url}/bracket")
    published = api_client.get(url).json()["fixtures"]
    assert [item | {"id": ""} for item in published] == [item | {"id": ""} for item in preview["draw"]["fixtures"]]
    assert preview["endsAt"] == "2027-01-16T11:30:00Z"


def test_preview_of_a_large_round_robin_lists_the_first_fixtures_and_describes_them_all(api_client, user):
    url = f"/tournaments/{create_draft(build_guest_names(20), organiser=user, type='roundRobin').id}"

    preview = api_client.get(f"{url}/bracket/preview").json()

    published = api_client.post(f"{url}/bracket").json()["fixtures"]
    start_times = [fixture["scheduledAt"] for fixture in published]
    assert [fixture["scheduledAt"] for fixture in preview["draw"]["fixtures"]] == start_times[:128]
    assert preview["matchCount"] == 190
    assert preview["endsAt"] > max(start_times)


def test_preview_counts_no_bye_as_a_match(api_client, user):
    draft = create_draft(build_guest_names(6), organiser=user)

    assert api_client.get(f"/tournaments/{draft.id}/bracket/preview").json()["matchCount"] == 5


def test_previewed_seeding_holds_when_a_rating_changes(api_client, user, players):
    url = f"/tournaments/{create_draft(players, organiser=user).id}"
    previewed_ids = [entrant["id"] for entrant in api_client.get(url).json()["entrants"]]
    SportRating.objects.create(user=players[3], sport="tennis", rating=1500)

    api_client.post(f"{url}/bracket", {"entrantIds": previewed_ids})

    assert [entrant["id"] for entrant in api_client.get(url).json()["entrants"]] == previewed_ids


def test_publishing_is_refused_when_someone_entered_after_the_preview(api_client, user, players):
    url = f"/tournaments/{create_draft(players, organiser=user).id}"
    previewed_ids = [entrant["id"] for entrant in api_client.get(url).json()["entrants"]]
    api_client.post(f"{url}/entrants", {"entrants": [[{"guestName": "Late"}]]})

    assert api_client.post(f"{url}/bracket", {"entrantIds": previewed_ids}).json()["code"] == "entrants_changed"


def test_draw_needs_four_entrants(api_client, user):
    draft = create_draft(build_guest_names(3), organiser=user)

    assert api_client.post(f"/tournaments/{draft.id}/bracket").json()["code"] == "too_few_entrants"


def test_schedule_that_overruns_the_last_day_is_flagged_and_refused(api_client, user):
    draft = create_draft(build_guest_names(16), organiser=user, type="roundRobin", ends_on=date(2027, 1, 16))

    assert api_client.get(f"/tournaments/{draft.id}/bracket/preview").json()["fitsDates"] is False
    assert api_client.post(f"/tournaments/{draft.id}/bracket").json()["code"] == "schedule_overrun"


def test_repeated_publish_keeps_the_fixtures_and_notifies_once(api_client, knockout, players):
    fixture_ids = [fixture["id"] for fixture in knockout.get()["fixtures"]]

    reply = api_client.post(f"{knockout.url}/bracket").json()

    assert [fixture["id"] for fixture in reply["fixtures"]] == fixture_ids
    assert [notification.kind for notification in players[0].notifications.all()] == ["tournamentDrawn"]


def test_query_count_of_a_draw_does_not_grow_with_its_size(start_draw, round_robin):
    large = start_draw(UserFactory.create_batch(64), type="roundRobin")
    for position in range(3):
        large.submit((1, position))

    with CaptureQueriesContext(connection) as small_queries:
        round_robin.get()
    small_count = len(small_queries)
    with CaptureQueriesContext(connection) as large_queries:
        fixtures = large.get()["fixtures"]

    assert len(fixtures) == 2016
    assert len(large_queries) == small_count
