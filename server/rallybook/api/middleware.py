from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import sync_only_middleware

Handler = Callable[[HttpRequest], HttpResponseBase]


@sync_only_middleware
def force_sync_middleware(get_response: Handler) -> Handler:
    """Listed last in MIDDLEWARE, this makes Django run the whole stack synchronously, in the view's thread.

    Under ASGI, each hook of each middleware otherwise switches to that thread and back.
    """
    return get_response
