"""Errors that become API replies. An app subclasses one in its own errors.py and sets `code` and `message`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus


class ApplicationError(Exception):
    """`code` selects the text that the app shows. `fields` maps a dotted request field path to its messages."""

    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "server_error"
    message = "The server failed to process the request."

    def __init__(self, message: str | None = None, *, fields: Mapping[str, Sequence[str]] | None = None) -> None:
        self.message = message or self.message
        self.fields = fields
        super().__init__(self.message)


class InvalidInputError(ApplicationError):
    status = HTTPStatus.BAD_REQUEST
    code = "invalid_input"
    message = "The request has invalid fields."


class ForbiddenError(ApplicationError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "The caller may not perform this action."


class MembershipRequiredError(ForbiddenError):
    code = "membership_required"
    message = "This action requires a paid membership."


class NotFoundError(ApplicationError):
    """Also raised for a row that exists but that the caller may not see."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "The resource does not exist."


class ConflictError(ApplicationError):
    status = HTTPStatus.CONFLICT
    code = "conflict"
    message = "The request conflicts with the stored state."


class PayloadTooLargeError(ApplicationError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "The request body exceeds the size limit."


class RateLimitedError(ApplicationError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "The rate limit is exceeded."


class ServiceUnavailableError(ApplicationError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "A service that the server depends on is unavailable."
