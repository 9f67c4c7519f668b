"""Codes that people read out and type, such as invite codes."""

import re
import secrets

CODE_LENGTH = 8
# Omits the look-alike characters 0, O, 1, I and L.
_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code(length: int = CODE_LENGTH) -> str:
    return "".join(secrets.choice(_CODE_ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    """Return `typed_code` in upper case, without whitespace or dashes."""
    return _SEPARATORS.sub("", typed_code).upper()
