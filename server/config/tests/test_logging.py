import logging

import pytest
from django.db import IntegrityError

from config.log_formatting import RedactingFormatter
from rallybook.accounts.sessions import start_session
from rallybook.clubs.tests.factories import ClubFactory

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def redact_captured_log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("Service Unavailable: /invites/ABCD2345", "Service Unavailable: /invites/[redacted]"),
        ("Service Unavailable: /friend-codes/ABCD2345", "Service Unavailable: /friend-codes/[redacted]"),
        ("Internal Server Error: /join/ABCD2345", "Internal Server Error: /join/[redacted]"),
        ("Internal Server Error: /t/x9-Yz_1", "Internal Server Error: /t/[redacted]"),
        ("404 for url: /subscriptionsv2/tokens/ab.AO-J1", "404 for url: /subscriptionsv2/tokens/[redacted]"),
        ("550 <o'neil+club@mail.example.com> refused", "550 <[redacted]> refused"),
        ("Service Unavailable: /clubs/join", "Service Unavailable: /clubs/join"),
    ],
)
def test_message_is_redacted(caplog, message, expected_text):
    logger.error(message)

    assert caplog.text.strip() == expected_text


def test_session_token_is_redacted(caplog, user):
    logger.error("Bearer %s", start_session(user=user, device_kind="phone"))

    assert caplog.text.strip() == "Bearer [redacted]"


def test_traceback_of_a_constraint_error_omits_the_value(caplog, db):
    invite_code = ClubFactory().invite_code
    with pytest.raises(IntegrityError) as raised:
        ClubFactory(invite_code=invite_code)

    logger.error("The write failed.", exc_info=raised.value)

    assert "violates unique constraint" in caplog.text
    assert invite_code not in caplog.text


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_uvicorn_logs_no_requests(logger_name):
    assert logging.getLogger(logger_name).level == logging.WARNING
