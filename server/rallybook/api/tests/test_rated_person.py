import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.ratings.models import SportRating


@pytest.mark.parametrize(("is_paying", "expected_rating"), [(False, 1230), (True, 1234)])
def test_rounding_follows_the_viewer(db, create_client, is_paying, expected_rating):
    viewer = UserFactory(paying=is_paying)
    club_mate = UserFactory(paying=not is_paying)
    ClubFactory(members=[viewer, club_mate])
    for user in (viewer, club_mate):
        SportRating.objects.create(user=user, sport="tennis", rating=1234)
    client = create_client(viewer)

    people = [client.get("/me").json(), *client.get("/people").json()["results"]]

    assert [person["ratings"][0]["rating"] for person in people] == [expected_rating] * 3
