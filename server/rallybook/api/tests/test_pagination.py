from base64 import b64encode

import pytest

from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.clubs.views import PeopleView
from rallybook.clubs.tests.factories import ClubFactory


def test_cursor_visits_each_row_once_despite_equal_keys(create_client, monkeypatch):
    monkeypatch.setattr(PeopleView, "page_size", 2)
    users = [UserFactory(display_name=name) for name in ["Al", "Sam", "Sam", "Sam", "Zoë & 李雷", "Zoë+", "Zz"]]
    ClubFactory(members=users)
    client = create_client(users[0])

    pages = [client.get("/people").json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/people", {"cursor": cursor}).json())

    assert len(pages) == 4
    assert sorted(row["id"] for page in pages for row in page["results"]) == sorted(str(user.id) for user in users)


@pytest.mark.parametrize("cursor", ["é", b64encode(b"o=x").decode(), b64encode(b"p=%00").decode()])
def test_malformed_cursor_is_a_field_error(api_client, cursor):
    response = api_client.get("/people", {"cursor": cursor})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["cursor"]
