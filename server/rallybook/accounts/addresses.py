import hmac

from django.conf import settings


def normalize_email(email: str) -> str:
    return email.strip().lower()


def hash_email(email: str) -> str:
    """Return the keyed hash that identifies an account, so that the address itself is never stored."""
    return hmac.new(settings.EMAIL_HASH_KEY.encode(), normalize_email(email).encode(), "sha256").hexdigest()
