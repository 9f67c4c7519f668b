"""Pairing: a watch shows a code, the user approves it on the phone, and the watch collects its session."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import QuerySet

from rallybook.accounts.models import PAIRING_CODE_LENGTH, DeviceKind, Session, User, WatchPairing
from rallybook.accounts.sessions import end_session, issue_token
from rallybook.common.codes import generate_code, normalize_code
from rallybook.common.errors import InvalidInputError, NotFoundError

PAIRING_LIFETIME = timedelta(minutes=5)


class InvalidPairingCodeError(InvalidInputError):
    code = "invalid_pairing_code"
    message = "The pairing code is unknown, expired or already used."


@dataclass(frozen=True)
class PairingOffer:
    code: str
    # Known only to the watch, so that someone who reads the code off its screen cannot collect the session.
    secret: str


@dataclass(frozen=True)
class WatchCredentials:
    account_id: UUID
    token: str


def start_pairing(*, now: datetime) -> PairingOffer:
    WatchPairing.objects.filter(expires_at__lte=now).delete()
    offer = PairingOffer(code=generate_code(PAIRING_CODE_LENGTH), secret=secrets.token_urlsafe())
    try:
        with transaction.atomic():
            WatchPairing.objects.create(
                code=offer.code, secret_hash=_hash_secret(offer.secret), expires_at=now + PAIRING_LIFETIME
            )
    except IntegrityError:
        # Another watch is showing the same code.
        return start_pairing(now=now)
    return offer


@transaction.atomic
def approve_pairing(*, user: User, code: str, now: datetime) -> Session:
    """Create the watch's session. The same user may repeat the call."""
    pairing = WatchPairing.objects.select_for_update().filter(code=normalize_code(code), expires_at__gt=now).first()
    if pairing is None or (pairing.session and pairing.session.user_id != user.id):
        raise InvalidPairingCodeError(fields={"code": [InvalidPairingCodeError.message]})
    if pairing.session is None:
        pairing.session = Session.objects.create(user=user, device_kind=DeviceKind.WATCH)
        # A code approved in its last second still leaves the watch time to collect the session.
        pairing.expires_at = now + PAIRING_LIFETIME
        pairing.save()
    return pairing.session


def collect_credentials(*, secret: str, now: datetime) -> WatchCredentials | None:
    """Return None until the pairing is approved. The call can be repeated, in case its reply is lost."""
    pairing = WatchPairing.objects.filter(secret_hash=_hash_secret(secret), expires_at__gt=now).first()
    if pairing is None:
        raise NotFoundError("The pairing is unknown or expired.")
    if pairing.session is None:
        return None
    return WatchCredentials(account_id=pairing.session.user_id, token=issue_token(pairing.session))


def get_watch_sessions(user: User) -> QuerySet[Session]:
    return user.sessions.filter(device_kind=DeviceKind.WATCH).order_by("-created_at", "id")


def unpair_watch(*, user: User, session_id: UUID) -> None:
    session = get_watch_sessions(user).filter(id=session_id).first()
    if session is None:
        raise NotFoundError
    end_session(session=session)


def _hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()
