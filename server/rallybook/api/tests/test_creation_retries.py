from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from rallybook.accounts.tests.factories import UserFactory
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.common.tests.concurrency import run_concurrently
from rallybook.tournaments.tests.factories import SETUP_BODY
from rallybook.workflows.tests.helpers import OPTIONS

pytestmark = pytest.mark.parametrize("url", ["/clubs", "/ladders", "/fixtures", "/tournaments"])


def build_body(url, organiser, row_id):
    rules = {"groupId": ClubFactory(members=[organiser]).id, "sport": "tennis", "options": OPTIONS["sets"]}
    sides = {"format": "singles", "sideA": [{"userId": organiser.id}], "sideB": [{"guestName": "Al"}]}
    bodies = {
        "/clubs": {"kind": "club", "name": "Riverside", "sports": ["tennis"]},
        "/ladders": rules | {"name": "Winter ladder"},
        "/fixtures": rules | sides | {"cadence": "weekly", "nextAt": timezone.now() + timedelta(days=2)},
        "/tournaments": SETUP_BODY | rules,
    }
    return bodies[url] | {"id": row_id}


def test_retry_returns_the_first_row(api_client, user, url):
    body = build_body(url, user, str(uuid4()))

    first_reply, second_reply = (api_client.post(url, body, format="json").json() for _ in range(2))

    assert first_reply["id"] == body["id"]
    assert second_reply == first_reply


def test_overlapping_attempts_return_one_row(transactional_db, create_client, user, url):
    body = build_body(url, user, str(uuid4()))

    responses = run_concurrently([partial(create_client(user).post, url, body, format="json") for _ in range(4)])

    assert [response.json()["id"] for response in responses] == [body["id"]] * 4


def test_id_of_another_users_row_is_refused(api_client, create_client, user, url):
    other_user, row_id = UserFactory(), uuid4()
    create_client(other_user).post(url, build_body(url, other_user, row_id), format="json")

    response = api_client.post(url, build_body(url, user, row_id), format="json")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["id"])
