import logging
from collections.abc import Callable
from http import HTTPStatus

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.template.loader import render_to_string
from django.utils.decorators import sync_only_middleware
from django.utils.deprecation import MiddlewareMixin

logger = logging.getLogger(__name__)

Handler = Callable[[HttpRequest], HttpResponseBase]


class DatabaseOutageMiddleware(MiddlewareMixin):
    """Replies 503 for a web page while the database is down. API routes get theirs from `handle_exception`."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, OperationalError | InterfaceError):
            return None
        logger.error("The database is unavailable: %s", exception)
        return HttpResponse(render_to_string("pages/unavailable.html"), status=HTTPStatus.SERVICE_UNAVAILABLE)


@sync_only_middleware
def force_sync_middleware(get_response: Handler) -> Handler:
    """Listed last in MIDDLEWARE, this makes Django run the whole stack synchronously, in the view's thread.

    Under ASGI, each hook of each middleware otherwise switches to that thread and back.
    """
    return get_response
