from unittest.mock import Mock

import pytest
from botocore.exceptions import EndpointConnectionError
from django.core.files.storage import InMemoryStorage
from django.db import OperationalError, connection
from rest_framework.exceptions import ValidationError

from rallybook.api.errors import handle_exception
from rallybook.common.tests.images import encode_image


def get_error(response):
    return response.status_code, response.json()["code"]


def test_nested_errors_have_dotted_paths():
    error = ValidationError(
        {"match": {"sideB": [{}, {"userId": ["Unknown."]}], "sets": {1: {"non_field_errors": ["Unreachable."]}}}}
    )

    assert handle_exception(error, {}).data["fields"] == {
        "match.sideB.1.userId": ["Unknown."],
        "match.sets.1": ["Unreachable."],
    }


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        pytest.param(b"{", (400, "parse_error"), id="truncated"),
        pytest.param(b"\xff", (400, "parse_error"), id="not UTF-8"),
        pytest.param(b"[" * 100_000, (400, "parse_error"), id="deeply nested"),
        pytest.param(b"[]", (400, "invalid_input"), id="array"),
        pytest.param(b"null", (400, "invalid_input"), id="null"),
        pytest.param(b" " * (1024 * 1024 + 1), (413, "payload_too_large"), id="over 1 MB"),
    ],
)
def test_unusable_body_is_refused(api_client, body, expected_error):
    assert get_error(api_client.post("/clubs", body, content_type="application/json")) == expected_error


def test_invalid_choice_with_a_lone_surrogate_is_refused(api_client):
    response = api_client.patch("/me", rb'{"homeSports": ["\ud83c"]}', content_type="application/json")

    assert response.json()["fields"] == {"homeSports.0": ['"?" is not a valid choice.']}


@pytest.mark.parametrize("path", ["/unknown", "/clubs/", "/clubs/not-a-uuid"])
def test_unknown_route_is_not_found(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_unsupported_method_is_refused(api_client):
    assert get_error(api_client.put("/me")) == (405, "method_not_allowed")


def test_health_is_public(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_is_service_unavailable(api_client, path):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        assert get_error(api_client.get(path)) == (503, "service_unavailable")


def test_database_outage_is_explained_on_a_web_page(anonymous_client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = anonymous_client.get("/t/AAAAAAAAAAAAAAAA")

    assert response.status_code == 503
    assert "Try again in a minute" in response.text


def test_bucket_outage_is_service_unavailable(api_client, monkeypatch):
    monkeypatch.setattr(InMemoryStorage, "save", Mock(side_effect=EndpointConnectionError(endpoint_url="bucket")))

    response = api_client.put("/me/photo", encode_image(), content_type="application/octet-stream")

    assert get_error(response) == (503, "service_unavailable")


def test_overlong_list_is_refused_before_its_items_are_validated(api_client):
    response = api_client.patch("/me", {"homeSports": [0] * 1000})

    assert response.json()["fields"] == {"homeSports": ["Ensure this field has no more than 9 elements."]}


def test_unexpected_exception_has_the_error_shape(api_client):
    api_client.raise_request_exception = False

    with connection.execute_wrapper(Mock(side_effect=RuntimeError)):
        assert get_error(api_client.get("/me")) == (500, "server_error")
