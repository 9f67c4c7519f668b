"""Sign-in by emailed one-time code."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from threading import BoundedSemaphore

from django.conf import settings
from django.db import transaction

from rallybook.accounts.addresses import hash_email, normalize_email
from rallybook.accounts.code_hashing import check_code, hash_code
from rallybook.accounts.errors import (
    AccountSuspendedError,
    CodeExpiredError,
    InvalidCodeError,
    MailUnavailableError,
    SignInLockedError,
)
from rallybook.accounts.mail import send_templated_mail
from rallybook.accounts.models import DeviceKind, SignInState, User
from rallybook.accounts.services import get_or_create_player
from rallybook.accounts.sessions import start_session
from rallybook.common.errors import RateLimitedError

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 10
FAILURE_WINDOW = timedelta(days=1)
REQUEST_WINDOW = timedelta(hours=1)
# A code is mailed inside its transaction, so a slow mail server may hold only this many pooled connections.
MAX_CONCURRENT_MAIL_COUNT = 4
MAIL_QUEUE_TIMEOUT_SECONDS = 5

_mail_semaphore = BoundedSemaphore(MAX_CONCURRENT_MAIL_COUNT)


@dataclass(frozen=True)
class SignIn:
    token: str
    user: User


@dataclass(frozen=True)
class CodeMail:
    """The mail that carries a code. `subject` is a `str.format` template over `code`."""

    subject: str
    template_name: str


SIGN_IN_MAIL = CodeMail("{code} is your Rallybook code", "accounts/sign_in_code")
DELETION_MAIL = CodeMail("{code} is the code to delete your Rallybook account", "accounts/deletion_code")


def request_code(*, email: str, now: datetime, mail: CodeMail = SIGN_IN_MAIL) -> None:
    """Mail a new code, which replaces the previous one. If the mail fails, the previous code stays valid."""
    if not _mail_semaphore.acquire(timeout=MAIL_QUEUE_TIMEOUT_SECONDS):
        raise MailUnavailableError
    try:
        _issue_code(email, now, mail)
    finally:
        _mail_semaphore.release()


@transaction.atomic
def _issue_code(email: str, now: datetime, mail: CodeMail) -> None:
    state, _ = SignInState.objects.select_for_update().get_or_create(email_hash=hash_email(email))
    _check_failure_limit(state, now)
    request_times = _select_times_after(state.request_times, now - REQUEST_WINDOW)
    if len(request_times) >= settings.SIGN_IN_CODES_PER_HOUR:
        raise RateLimitedError("The address has reached its hourly limit of sign-in codes.")

    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}}"
    state.code_hash = hash_code(code)
    state.code_issued_at = now
    state.attempt_count = 0
    state.request_times = [*request_times, now]
    state.save()
    send_templated_mail(
        email=normalize_email(email),
        subject=mail.subject.format(code=code),
        template_name=mail.template_name,
        context={"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)},
    )


def verify_code(*, email: str, code: str, now: datetime) -> SignIn:
    """Exchange a code for a phone session, creating the account on the first sign-in."""
    redeem_code(email=email, code=code, now=now)
    return _sign_in_player(email)


def redeem_code(*, email: str, code: str, now: datetime) -> None:
    """Use up the address's code, or raise. The caller must not be in a transaction."""
    with transaction.atomic():
        if _consume_code(email, code, now):
            return
    # Raised outside the transaction, which would otherwise roll the attempt counter back.
    raise InvalidCodeError(fields={"code": [InvalidCodeError.message]})


def delete_stale_states(*, now: datetime) -> None:
    """Delete the rows that no longer hold a valid code or affect a rate limit."""
    SignInState.objects.filter(code_issued_at__lt=now - CODE_LIFETIME - FAILURE_WINDOW).delete()


def _consume_code(email: str, code: str, now: datetime) -> bool:
    """Count one attempt under the row lock, and return whether `code` is correct."""
    state = SignInState.objects.select_for_update().filter(email_hash=hash_email(email)).first()
    if state is not None:
        _check_failure_limit(state, now)
    if state is None or not _has_valid_code(state, now):
        raise CodeExpiredError(fields={"code": [CodeExpiredError.message]})

    is_correct = check_code(code, state.code_hash)
    state.attempt_count += 1
    if is_correct:
        state.code_hash = ""
    else:
        state.failure_times = [*_select_times_after(state.failure_times, now - FAILURE_WINDOW), now]
    state.save()
    return is_correct


def _sign_in_player(email: str) -> SignIn:
    user = get_or_create_player(email=email)
    if not user.is_active:
        raise AccountSuspendedError
    return SignIn(token=start_session(user=user, device_kind=DeviceKind.PHONE), user=user)


def _has_valid_code(state: SignInState, now: datetime) -> bool:
    is_current = now < state.code_issued_at + CODE_LIFETIME
    return bool(state.code_hash) and is_current and state.attempt_count < MAX_ATTEMPTS_PER_CODE


def _check_failure_limit(state: SignInState, now: datetime) -> None:
    if len(_select_times_after(state.failure_times, now - FAILURE_WINDOW)) >= MAX_FAILURES_PER_WINDOW:
        raise SignInLockedError


def _select_times_after(times: list[datetime], start: datetime) -> list[datetime]:
    return [time for time in times if time > start]
