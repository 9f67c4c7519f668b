from typing import TYPE_CHECKING

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from rallybook.accounts.models import DeviceKind, Session, User
from rallybook.accounts.sessions import find_session

if TYPE_CHECKING:
    # rest_framework.views imports this module through the default classes in settings.
    from rest_framework.views import APIView


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, raw_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(raw_token)
        if session is None:
            raise NotAuthenticated("The session token is invalid, expired or revoked.")
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class HasAllowedSession(BasePermission):
    """Admits a phone session, and a watch session for the HTTP methods in the view's `watch_methods`."""

    message = "A watch session is limited to scoring."
    code = "forbidden"

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.auth, Session):
            return False
        return request.auth.device_kind == DeviceKind.PHONE or request.method in getattr(view, "watch_methods", ())
