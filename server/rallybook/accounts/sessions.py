from datetime import datetime

from django.conf import settings
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import AccessToken

from rallybook.accounts.models import DeviceKind, Session, User
from rallybook.common.live_updates import disconnect_user

_SESSION_ID_CLAIM = "sid"


def start_session(*, user: User, device_kind: DeviceKind) -> str:
    """Create a session and return its bearer token."""
    return issue_token(Session.objects.create(user=user, device_kind=device_kind))


def issue_token(session: Session) -> str:
    token = AccessToken()
    token.set_exp(lifetime=settings.SESSION_TOKEN_LIFETIME)
    token[_SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def find_session(raw_token: str) -> Session | None:
    """Return the token's session with its user in one query, or None if the token is invalid or revoked."""
    try:
        claims = JWTAuthentication().get_validated_token(raw_token.encode(errors="replace"))
        return Session.objects.select_related("user").get(id=claims[_SESSION_ID_CLAIM], user__is_active=True)
    except (InvalidToken, Session.DoesNotExist):
        return None


def end_session(*, session: Session) -> None:
    session.delete()
    disconnect_user(session.user_id)


def delete_expired_sessions(*, now: datetime) -> None:
    Session.objects.filter(created_at__lt=now - settings.SESSION_TOKEN_LIFETIME).delete()
