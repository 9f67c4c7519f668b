from typing import TypedDict, Unpack

from django.contrib.auth.hashers import make_password

from rallybook.accounts.addresses import hash_email, normalize_email
from rallybook.accounts.errors import ContactEmailMismatchError
from rallybook.accounts.models import User


class ProfileChanges(TypedDict, total=False):
    display_name: str
    home_sports: list[str]
    time_zone: str
    contact_email: str | None


def get_or_create_player(*, email: str) -> User:
    unusable_password = make_password(None)
    user, _ = User.objects.get_or_create(email_hash=hash_email(email), defaults={"password": unusable_password})
    return user


def update_profile(*, user: User, **changes: Unpack[ProfileChanges]) -> User:
    """Save only the given fields. An empty or None `contact_email` opts out of mail."""
    if "contact_email" in changes:
        changes["contact_email"] = _clean_contact_email(user, changes["contact_email"])
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())
    return user


def _clean_contact_email(user: User, email: str | None) -> str:
    if not email:
        return ""
    # The sign-in address is the only one that the user has proved to own.
    if hash_email(email) != user.email_hash:
        raise ContactEmailMismatchError(fields={"contactEmail": ["Must equal the sign-in address."]})
    return normalize_email(email)
