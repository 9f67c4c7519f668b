import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.ratings.models import SportRating
from rallybook.tournaments.tests.factories import build_guest_names, create_draft


def create_rated_user(name, rating):
    user = UserFactory(display_name=name)
    SportRating.objects.create(user=user, sport="tennis", rating=rating)
    return user


def get_entrants(client, tournament):
    return client.get(f"/tournaments/{tournament.id}").json()["entrants"]


def get_names(client, tournament):
    return [entrant["players"][0]["displayName"] for entrant in get_entrants(client, tournament)]


def add_entrants(client, tournament, *sides):
    return client.post(f"/tournaments/{tournament.id}/entrants", {"entrants": sides})


@pytest.fixture
def member(db):
    return UserFactory(display_name="Mia")


@pytest.fixture
def open_tournament(api_client, user, member):
    tournament = create_draft(["Ana"], organiser=user, club=ClubFactory(members=[user, member]))
    api_client.post(f"/tournaments/{tournament.id}/open")
    return tournament


def test_seeding_is_by_mean_rating_with_guests_last(api_client, user):
    uneven_pair = [create_rated_user("Uneven", 1500), create_rated_user("Partner", 1000)]
    even_pair = [create_rated_user("Even", 1304), create_rated_user("Partner", 1304)]
    weak_pair = [create_rated_user("Weak", 900), "Guest partner"]
    draft = create_draft([["Gus", "Gil"], weak_pair, uneven_pair, even_pair], organiser=user, format="doubles")

    assert get_names(api_client, draft) == ["Even", "Uneven", "Weak", "Gus"]
    assert [entrant["rating"] for entrant in get_entrants(api_client, draft)] == [1300, 1250, 900, None]


def test_organiser_reorders_and_can_return_to_seeding_by_rating(api_client, user):
    draft = create_draft([create_rated_user("Low", 1100), create_rated_user("High", 1400)], organiser=user)
    reversed_ids = [entrant["id"] for entrant in reversed(get_entrants(api_client, draft))]

    api_client.put(f"/tournaments/{draft.id}/seeding", {"entrantIds": reversed_ids})
    assert get_names(api_client, draft) == ["Low", "High"]

    api_client.put(f"/tournaments/{draft.id}/seeding", {"entrantIds": None})
    assert get_names(api_client, draft) == ["High", "Low"]


def test_names_are_kept_as_typed(api_client, open_tournament):
    names = ["Zoë O'Neil", "李雷", "<b>Al</b>", "=1+1"]

    add_entrants(api_client, open_tournament, *([{"guestName": name}] for name in names))

    assert get_names(api_client, open_tournament) == ["Ana", *names]


def test_member_enters_and_leaves_an_open_tournament(create_client, member, open_tournament):
    client = create_client(member)

    add_entrants(client, open_tournament, [{"userId": member.id}])
    assert get_names(client, open_tournament) == ["Mia", "Ana"]

    client.delete(f"/tournaments/{open_tournament.id}/entrants/{get_entrants(client, open_tournament)[0]['id']}")
    assert get_names(client, open_tournament) == ["Ana"]


def test_player_is_told_when_someone_else_enters_them(api_client, member, open_tournament):
    add_entrants(api_client, open_tournament, [{"userId": member.id}])

    assert [notification.kind for notification in member.notifications.all()] == ["tournamentEntered"]


def test_repeated_guest_is_refused_and_nothing_is_added(api_client, open_tournament):
    reply = add_entrants(api_client, open_tournament, [{"guestName": "Ben"}], [{"guestName": " ANA "}]).json()

    assert (reply["code"], list(reply["fields"])) == ("already_entered", ["entrants.1"])
    assert get_names(api_client, open_tournament) == ["Ana"]


def test_player_cannot_be_in_two_pairs(api_client, user):
    draft = create_draft([[user, "Ana"]], organiser=user, format="doubles")

    assert (
        add_entrants(api_client, draft, [{"guestName": "Ben"}, {"userId": user.id}]).json()["code"] == "already_entered"
    )


def test_player_outside_the_club_is_refused(api_client, open_tournament):
    reply = add_entrants(api_client, open_tournament, [{"userId": UserFactory().id}]).json()

    assert (reply["code"], list(reply["fields"])) == ("player_unavailable", ["entrants.0.0.userId"])


def test_sixty_fifth_entrant_is_refused(api_client, user):
    draft = create_draft(build_guest_names(64), organiser=user)

    assert add_entrants(api_client, draft, [{"guestName": "Late"}]).json()["code"] == "tournament_full"


def test_leaving_the_club_before_the_draw_removes_the_entry(api_client, create_client, member, open_tournament):
    add_entrants(api_client, open_tournament, [{"userId": member.id}])

    create_client(member).post(f"/clubs/{open_tournament.club_id}/leave")

    assert get_names(api_client, open_tournament) == ["Ana"]


def test_leaving_the_club_after_the_draw_is_a_withdrawal(create_client, knockout, players):
    create_client(players[0]).post(f"/clubs/{knockout.tournament.club_id}/leave")

    assert knockout.get()["entrants"][0]["isWithdrawn"]
    assert knockout.get_seeds((2, 0)) == (4, None)


def test_team_carries_on_without_a_player_who_leaves(create_client, start_draw, players):
    options = {"kind": "periods", "periodCount": 2}
    draw = start_draw([players[:2], "Hawks", "Owls", "Kites"], sport="basketball", format="team", options=options)

    create_client(players[0]).post(f"/clubs/{draw.tournament.club_id}/leave")

    team = draw.get()["entrants"][0]
    assert ([player["userId"] for player in team["players"]], team["isWithdrawn"]) == ([str(players[1].id)], False)


def test_deleted_account_is_withdrawn_as_a_former_player_and_frees_its_fixture(create_client, knockout, players):
    client = create_client(players[0])
    knockout.submit((1, 0), client=client)

    client.delete("/me")

    entrant = knockout.get()["entrants"][0]
    assert (entrant["players"][0]["displayName"], entrant["isWithdrawn"]) == ("Former player", True)
    assert knockout.get_seeds((2, 0)) == (4, None)
