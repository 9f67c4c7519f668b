import logging
import re

_SECRET_PATTERN = re.compile(
    r"""
    [\w.%+'-]{1,64} @ [\w-]+ (\.[\w-]+)+       # An email address.
    | eyJ[\w-]+ \. [\w.-]+                     # A JSON Web Token.
    | (?<=DETAIL:\ \ ) (Key|Failing\ row) .*   # The column values that PostgreSQL quotes in a constraint error.
    """,
    re.VERBOSE,
)
# The path segment after these holds an invite code, a friend code, a public link's token or a store's purchase id.
_SECRET_SEGMENT_PATTERN = re.compile(r"(/(?:join|invites|friends/add|friend-codes|t|tokens|subscriptions)/)[^\s/'\"]+")


class RedactingFormatter(logging.Formatter):
    """Masks secrets in the message and the traceback, where Django and other libraries quote paths and values."""

    def format(self, record: logging.LogRecord) -> str:
        text = _SECRET_PATTERN.sub("[redacted]", super().format(record))
        return _SECRET_SEGMENT_PATTERN.sub(r"\1[redacted]", text)
