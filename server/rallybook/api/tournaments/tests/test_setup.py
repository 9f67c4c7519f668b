from datetime import timedelta

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.tournaments.views import TournamentListView
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.errors import NotFoundError
from rallybook.matches.models import Match
from rallybook.tournaments.models import Tournament
from rallybook.tournaments.selectors import get_public_tournament
from rallybook.tournaments.tests.factories import SETUP_BODY, STARTS_AT, build_guest_names, create_draft


def build_guest_sides(count):
    return [[{"guestName": name}] for name in build_guest_names(count)]


@pytest.fixture
def member(db):
    return UserFactory()


@pytest.fixture
def club(user, member):
    return ClubFactory(members=[user, member])


def test_new_tournament_is_a_private_draft_with_a_default_timetable(api_client, club):
    reply = api_client.post("/tournaments", SETUP_BODY | {"groupId": club.id, "entrants": build_guest_sides(4)}).json()

    assert (reply["status"], reply["publicToken"], reply["entrantCount"]) == ("draft", None, 4)
    assert (reply["courtCount"], reply["slotMinutes"], reply["dailyEndTime"]) == (2, 60, "21:00:00")


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"entrants": build_guest_sides(3)}, "entrants"),
        ({"entrants": build_guest_sides(65)}, "entrants"),
        ({"entrants": build_guest_sides(4), "format": "doubles"}, "entrants.0"),
        ({"format": "team"}, "format"),
        ({"endsOn": "2027-01-15"}, "endsOn"),
        ({"dailyStartTime": "18:00", "dailyEndTime": "18:30"}, "dailyEndTime"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"startsAt": "9999-12-31T23:00:00Z"}, "startsAt"),
        ({"courtCount": 0}, "courtCount"),
    ],
)
def test_invalid_setup_is_refused_with_the_field(api_client, club, changes, field):
    response = api_client.post("/tournaments", SETUP_BODY | {"groupId": club.id} | changes)

    assert response.status_code == 400
    assert field in response.json()["fields"]
    assert not club.tournaments.exists()


def test_members_see_a_tournament_only_once_entries_open(api_client, create_client, user, member, club):
    draft = create_draft([], organiser=user, club=club)
    member_client = create_client(member)
    assert member_client.get(f"/tournaments?groupId={club.id}").json()["results"] == []
    assert member_client.get(f"/tournaments/{draft.id}").status_code == 404

    api_client.post(f"/tournaments/{draft.id}/open")

    [summary] = member_client.get(f"/tournaments?groupId={club.id}").json()["results"]
    assert (summary["status"], summary["canManage"]) == ("open", False)


def test_setup_can_change_before_the_draw(api_client, user):
    draft = create_draft([], organiser=user)

    api_client.put(f"/tournaments/{draft.id}", SETUP_BODY | {"type": "roundRobin", "courtCount": 6})

    tournament = api_client.get(f"/tournaments/{draft.id}").json()["tournament"]
    assert (tournament["type"], tournament["courtCount"]) == ("roundRobin", 6)


def test_format_is_fixed_while_there_are_entrants(api_client, user):
    draft = create_draft(["Ana"], organiser=user)

    response = api_client.put(f"/tournaments/{draft.id}", SETUP_BODY | {"format": "doubles"})

    assert list(response.json()["fields"]) == ["format"]


def test_setup_is_fixed_after_the_draw(api_client, knockout):
    assert api_client.put(knockout.url, SETUP_BODY).json()["code"] == "draw_published"


def test_club_list_is_ordered_by_status_then_latest_start(api_client, user, club):
    for day_count, status in enumerate(["running", "open", "draft", "complete", "complete"]):
        starts_at = STARTS_AT + timedelta(days=day_count)
        draft = create_draft([], organiser=user, club=club, name=f"{status} {day_count}", starts_at=starts_at)
        Tournament.objects.filter(id=draft.id).update(status=status)

    rows = api_client.get("/tournaments", {"groupId": club.id}).json()["results"]

    assert [row["name"] for row in rows] == ["running 0", "open 1", "draft 2", "complete 4", "complete 3"]


def test_club_list_pages_through_tournaments_of_one_status(api_client, user, club, monkeypatch):
    monkeypatch.setattr(TournamentListView, "page_size", 2)
    expected_ids = sorted(str(create_draft([], organiser=user, club=club).id) for _ in range(3))

    first_page = api_client.get("/tournaments", {"groupId": club.id}).json()
    second_page = api_client.get("/tournaments", {"groupId": club.id, "cursor": first_page["nextCursor"]}).json()

    assert [row["id"] for row in first_page["results"] + second_page["results"]] == expected_ids


def test_running_list_holds_what_the_caller_plays_in_or_organises(api_client, create_client, knockout, players):
    spectator = UserFactory()
    knockout.tournament.club.memberships.create(user=spectator)

    clients = (api_client, create_client(players[0]), create_client(spectator))

    assert [len(client.get("/tournaments/running").json()["results"]) for client in clients] == [1, 1, 0]


def test_revoked_public_link_stays_dead_when_a_new_one_is_made(api_client, knockout):
    api_client.put(f"{knockout.url}/public-link")
    first_token = knockout.get()["tournament"]["publicToken"]
    assert get_public_tournament(first_token) == knockout.tournament

    api_client.delete(f"{knockout.url}/public-link")
    api_client.put(f"{knockout.url}/public-link")

    assert knockout.get()["tournament"]["publicToken"] not in (None, first_token)
    with pytest.raises(NotFoundError):
        get_public_tournament(first_token)


def test_deleting_a_tournament_keeps_its_matches_and_lets_a_live_one_finish(api_client, knockout):
    knockout.submit((1, 0))
    live_match = knockout.build_match((1, 1))
    knockout.sync(live_match, "A")

    api_client.delete(knockout.url)

    assert knockout.sync(live_match | {"status": "awaitingConfirm"}, "A*48").status_code == 200
    assert Match.objects.count() == 2
