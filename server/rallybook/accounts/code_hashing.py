from django.contrib.auth.hashers import PBKDF2PasswordHasher
from django.utils.crypto import salted_hmac


class _CodeHasher(PBKDF2PasswordHasher):
    # No work factor protects a million possible codes from an offline search, and a high one would let anonymous
    # requests exhaust the CPU. The keyed digest in `_apply_secret` is what protects a leaked row.
    iterations = 1000


_hasher = _CodeHasher()


def hash_code(code: str) -> str:
    return _hasher.encode(_apply_secret(code), _hasher.salt())


def check_code(code: str, code_hash: str) -> bool:
    return _hasher.verify(_apply_secret(code), code_hash)


def _apply_secret(code: str) -> str:
    return salted_hmac("rallybook.sign-in-code", code, algorithm="sha256").hexdigest()
