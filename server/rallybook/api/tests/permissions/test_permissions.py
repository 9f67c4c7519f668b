"""Runs every route against every role, and fails for a route that no table lists."""

import pytest
from django.urls import URLResolver

from rallybook.api.tests.permissions.cases import OK, ROLES
from rallybook.api.tests.permissions.routes import ROWS, TABLES, format_url, normalize_route
from rallybook.api.urls import urlpatterns
from rallybook.workflows.remove_member import remove_member


def list_routes(patterns, prefix=""):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        else:
            methods = set(pattern.callback.view_class().allowed_methods) - {"HEAD", "OPTIONS"}
            yield from (f"{method} {normalize_route(route)}" for method in methods)


def test_tables_list_exactly_the_routes():
    listed_routes = {f"{case.method} {normalize_route(case.url)}" for table in TABLES for case in table.CASES}

    assert listed_routes == set(list_routes(urlpatterns))


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize(("scenario_class", "case"), ROWS)
def test_status_matches_the_table(scenario_class, case, role, create_client, anonymous_client):
    scenario = scenario_class(role)
    url, body = format_url(case.url, scenario), case.body and case.body(scenario)
    remove_member(organiser=scenario.owner, club_id=scenario.club.id, user_id=scenario.removed_member.id)
    client = anonymous_client if role == "signed_out" else create_client(scenario.caller)
    content_type = "application/octet-stream" if isinstance(body, bytes) else None

    response = getattr(client, case.method.lower())(url, body, content_type=content_type)

    status = OK if response.status_code < 300 else response.status_code
    assert status == getattr(case.access, role), response.content
