from uuid import uuid4

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.selectors import get_available_player_ids
from rallybook.clubs.tests.factories import ClubFactory


def get_people_ids(client):
    return sorted(person["id"] for person in client.get("/people").json()["results"])


def test_user_without_a_club_is_listed_alone(user, api_client):
    ClubFactory(members=[UserFactory()])

    assert get_people_ids(api_client) == [str(user.id)]


def test_club_mate_of_two_clubs_is_listed_once(user, api_client):
    club_mate = UserFactory()
    ClubFactory.create_batch(2, members=[user, club_mate])

    assert get_people_ids(api_client) == sorted([str(user.id), str(club_mate.id)])


def test_person_has_no_private_fields(api_client):
    [person] = api_client.get("/people").json()["results"]

    assert set(person) == {"id", "displayName", "photoUrl", "ratings"}


def test_query_count_is_independent_of_the_people_count(user, api_client, django_assert_num_queries):
    ClubFactory(members=[user, *UserFactory.create_batch(10)])

    with django_assert_num_queries(2):
        api_client.get("/people")


def test_unrelated_users_and_unknown_ids_are_unavailable(user):
    club_mate, unrelated_user = UserFactory.create_batch(2)
    ClubFactory(members=[user, club_mate])

    available_ids = get_available_player_ids(user, [user.id, club_mate.id, unrelated_user.id, uuid4()])

    assert available_ids == {user.id, club_mate.id}
