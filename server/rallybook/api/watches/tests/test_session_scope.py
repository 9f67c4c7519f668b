import pytest

from rallybook.accounts.models import DeviceKind
from rallybook.accounts.tests.factories import UserFactory
from rallybook.api.authentication import HasAllowedSession
from rallybook.api.tests.permissions.cases import PUBLIC
from rallybook.api.tests.permissions.test_permissions import TABLES, format_url, normalize_route
from rallybook.clubs.tests.factories import ClubFactory
from rallybook.workflows.tests.helpers import submit_match

SCORING_ROUTES = {"GET matches", "GET matches/open", "GET matches/*", "POST matches/sync", "POST auth/sign-out"}

# test_permissions.py checks that the tables list every route.
ROWS = [
    pytest.param(table.Scenario, case, id=f"{case.method} {case.url}")
    for table in TABLES
    for case in table.CASES
    if case.access != PUBLIC
]


@pytest.fixture
def watch_client(create_client, user):
    return create_client(user, DeviceKind.WATCH)


@pytest.mark.parametrize(("scenario_class", "case"), ROWS)
def test_watch_reaches_only_the_scoring_routes(scenario_class, case, create_client):
    scenario = scenario_class("owner")
    client = create_client(scenario.caller, DeviceKind.WATCH)

    response = client.generic(case.method, format_url(case.url, scenario))

    is_refused = response.status_code == 403 and response.json()["message"] == HasAllowedSession.message
    assert is_refused != (f"{case.method} {normalize_route(case.url)}" in SCORING_ROUTES)


def test_watch_cannot_see_a_club_mates_match(watch_client, api_client, user):
    scorer, opponent = UserFactory.create_batch(2)
    club = ClubFactory(members=[user, scorer, opponent])
    match = submit_match(scorer, opponent, context_type="club", context_id=club.id)

    assert api_client.get(f"/matches/{match.id}").status_code == 200
    assert watch_client.get(f"/matches/{match.id}").status_code == 404
    assert watch_client.get("/matches").json()["results"] == []
    assert watch_client.get("/matches/open").json()["results"] == []


def test_watch_reads_a_match_that_its_user_scores_for_others(watch_client, user):
    match = submit_match(*UserFactory.create_batch(2), scorer=user)

    assert watch_client.get(f"/matches/{match.id}").status_code == 200
