import pytest

from rallybook.accounts.tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory(email="maya@example.com", display_name="Maya")


def test_me_describes_a_new_player(user, api_client):
    assert api_client.get("/me").json() == {
        "id": str(user.id),
        "displayName": "Maya",
        "photoUrl": None,
        "ratings": [],
        "homeSports": [],
        "timeZone": "UTC",
        "contactEmail": None,
        "isMember": False,
        "memberUntil": None,
    }


def test_membership_lapses_at_member_until(create_client, time_machine):
    member = UserFactory(paying=True)
    client = create_client(member)
    assert client.get("/me").json()["isMember"]

    time_machine.move_to(member.member_until)

    assert not client.get("/me").json()["isMember"]


def test_update_changes_only_the_given_fields(api_client):
    api_client.patch("/me", {"homeSports": ["padel", "tableTennis", "padel"], "timeZone": "Asia/Calcutta"})

    me = api_client.get("/me").json()
    assert (me["displayName"], me["homeSports"], me["timeZone"]) == ("Maya", ["padel", "tableTennis"], "Asia/Calcutta")


def test_membership_cannot_be_self_granted(api_client):
    api_client.patch("/me", {"isMember": True, "memberUntil": "2099-01-01T00:00:00Z"})

    assert not api_client.get("/me").json()["isMember"]


@pytest.mark.parametrize("name", ["Zoë O'Neil", "李雷", "<b>Al</b>", "=1+1", "x" * 30])
def test_display_name_is_stored_as_typed(api_client, name):
    api_client.patch("/me", {"displayName": name})

    assert api_client.get("/me").json()["displayName"] == name


def test_display_name_whitespace_is_collapsed(api_client):
    assert api_client.patch("/me", {"displayName": " Maya \n Okafor "}).json()["displayName"] == "Maya Okafor"


@pytest.mark.parametrize(
    ("body", "expected_path"),
    [
        ({"displayName": "M"}, "displayName"),
        ({"displayName": "x" * 31}, "displayName"),
        ({"displayName": "   "}, "displayName"),
        ({"displayName": "Ma\x00ya"}, "displayName"),
        ({"displayName": "Tom", "homeSports": ["tennis", "golf"]}, "homeSports.1"),
        ({"displayName": "Tom", "timeZone": "Europe/Atlantis"}, "timeZone"),
        ({"displayName": "Tom", "contactEmail": "tom@example.com"}, "contactEmail"),
    ],
)
def test_invalid_update_names_the_field_and_changes_nothing(api_client, body, expected_path):
    response = api_client.patch("/me", body)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [expected_path]
    assert api_client.get("/me").json()["displayName"] == "Maya"


def test_contact_email_can_be_set_and_cleared(api_client):
    assert api_client.patch("/me", {"contactEmail": " Maya@Example.COM"}).json()["contactEmail"] == "maya@example.com"
    assert api_client.patch("/me", {"contactEmail": None}).json()["contactEmail"] is None
