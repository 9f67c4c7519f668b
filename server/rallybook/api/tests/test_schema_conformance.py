"""Fuzzes every route with schemathesis: no reply is a 500 or departs from openapi.yaml.

Each request starts from the valid one in the route's permission table and replaces some of its fields with generated
values, so that it names real rows and reaches the code behind validation.
"""

from urllib.parse import parse_qs

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from requests import Request
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from rallybook.accounts.models import User
from rallybook.api.tests.permissions.cases import OK
from rallybook.api.tests.permissions.routes import ROWS, format_url, normalize_route

EXAMPLE_COUNT = 8

SCHEMA = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
OPERATIONS = {
    (method.upper(), normalize_route(path)): SCHEMA[path][method]
    for path, path_item in SCHEMA.raw_schema["paths"].items()
    for method in path_item
}


def mix_values(data, valid_value, generated_value):
    """Return `valid_value` with a drawn subset of its fields, at any depth, taken from `generated_value`."""
    if not isinstance(valid_value, dict) or not isinstance(generated_value, dict):
        return generated_value
    return valid_value | {
        key: mix_values(data, valid_value.get(key), value)
        for key, value in generated_value.items()
        if data.draw(st.booleans())
    }


def check_reply(client, schema_case, path, query, body):
    """Send one request, roll its writes back, and check the reply."""
    content_type = "application/octet-stream" if isinstance(body, bytes) else None
    request = Request(schema_case.method, f"http://testserver{path}", params=query).prepare()
    with transaction.atomic():
        reply = getattr(client, request.method.lower())(request.path_url, body, content_type=content_type)
        content = reply.getvalue()
        transaction.set_rollback(True)

    assert reply.status_code != 500
    headers = {name: [value] for name, value in reply.headers.items()}
    response = schemathesis.Response(reply.status_code, headers, content, request, elapsed=0, verify=False)
    schema_case.validate_response(response, checks=[status_code_conformance, response_schema_conformance])


@pytest.mark.parametrize(("scenario_class", "case"), ROWS)
def test_replies_conform_to_the_schema(scenario_class, case, create_client):
    operation = OPERATIONS[case.method, normalize_route(case.url)]
    scenario = scenario_class("member" if case.access.member == OK else "owner")
    path, _, query_string = format_url(case.url, scenario).partition("?")
    valid_query, valid_body = parse_qs(query_string), case.body and case.body(scenario)
    client = create_client(scenario.caller)
    path_parameters = {parameter.name: "unused" for parameter in operation.path_parameters}

    check_reply(client, operation.Case(path_parameters=path_parameters), path, valid_query, valid_body)
    User.objects.filter(id=scenario.caller.id).update(member_until=None)
    check_reply(client, operation.Case(path_parameters=path_parameters), path, valid_query, valid_body)
    User.objects.filter(id=scenario.caller.id).update(member_until=scenario.caller.member_until)

    @settings(max_examples=EXAMPLE_COUNT, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
    @given(data=st.data(), schema_case=operation.as_strategy())
    def check_generated_request(data, schema_case):
        body = schema_case.body if isinstance(schema_case.body, dict | bytes) else None
        query = mix_values(data, valid_query, schema_case.query or {})
        check_reply(client, schema_case, path, query, mix_values(data, valid_body, body))

    if operation.query or operation.body:
        check_generated_request()
