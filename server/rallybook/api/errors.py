"""Turns every failure into a `{ code, message, fields? }` reply."""

import logging
from collections.abc import Iterator, Mapping

from botocore.exceptions import BotoCoreError, ClientError
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from rallybook.common.errors import (
    ApplicationError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: Mapping[str, object]) -> Response | None:
    """DRF's exception handler. Returning None leaves an unexpected exception to `handle_server_error`."""
    if error := _convert_exception(exception):
        return Response(_build_body(error), status=error.status)
    if isinstance(exception, exceptions.APIException):
        headers = {"WWW-Authenticate": "Bearer"} if isinstance(exception, exceptions.NotAuthenticated) else None
        body = {"code": exception.get_codes(), "message": exception.detail}
        return Response(body, status=exception.status_code, headers=headers)
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_json_response(InvalidInputError("The request is malformed."))


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_json_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_json_response(ApplicationError())


def _convert_exception(exception: Exception) -> ApplicationError | None:
    match exception:
        case ApplicationError():
            return exception
        case exceptions.ValidationError():
            fields: dict[str, list[str]] = {}
            for path, message in _flatten_errors(exception.detail, ()):
                fields.setdefault(path, []).append(message)
            return InvalidInputError(fields=fields)
        case exceptions.Throttled():
            return RateLimitedError()
        case Http404():
            return NotFoundError()
        case RequestDataTooBig():
            return PayloadTooLargeError()
        case OperationalError() | InterfaceError():
            logger.error("The database is unavailable: %s", exception)
            return ServiceUnavailableError()
        case BotoCoreError() | ClientError():
            logger.error("The media bucket is unavailable: %s", exception)
            return ServiceUnavailableError()
    return None


def _flatten_errors(detail: object, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, message) pairs. An error of the whole request body has the path `body`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_errors(child, path if key == api_settings.NON_FIELD_ERRORS_KEY else (*path, str(key)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from _flatten_errors(child, path if isinstance(child, str) else (*path, str(index)))
    else:
        # A message may quote the input, and a lone surrogate in it cannot be rendered as UTF-8.
        yield ".".join(path) or "body", str(detail).encode(errors="replace").decode()


def _build_body(error: ApplicationError) -> dict[str, object]:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return body


def _build_json_response(error: ApplicationError) -> JsonResponse:
    return JsonResponse(_build_body(error), status=error.status)
