from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from rallybook.common.choices import Sport
from rallybook.common.models import UUIDModel

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 30
PAIRING_CODE_LENGTH = 6


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, username: str, password: str | None = None) -> "User":
        user = self.model(username=username, is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(UUIDModel, AbstractBaseUser, PermissionsMixin):
    """A player, identified by `email_hash`, or an operator of Django admin, identified by `username`."""

    email_hash = models.CharField(max_length=64, unique=True, null=True, editable=False)
    username = models.CharField(max_length=150, unique=True, null=True)
    is_active = models.BooleanField(default=True, help_text="Clear to suspend the account.")
    is_staff = models.BooleanField(default=False)

    # Empty until the player completes the first sign-in.
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    home_sports = ArrayField(models.CharField(max_length=16, choices=Sport.choices), default=list, blank=True)
    time_zone = models.CharField(max_length=64, default="UTC")
    contact_email = models.EmailField(blank=True)
    photo = models.ImageField(upload_to="photos", blank=True)
    member_until = models.DateTimeField(null=True, blank=True)

    objects = UserManager()

    USERNAME_FIELD = "username"

    def __str__(self) -> str:
        return self.display_name or self.username or str(self.id)

    @property
    def is_member(self) -> bool:
        return self.member_until is not None and self.member_until > timezone.now()


class DeviceKind(models.TextChoices):
    PHONE = "phone"
    WATCH = "watch"


class Session(UUIDModel):
    """One signed-in device. Deleting the row revokes its token."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    device_kind = models.CharField(max_length=8, choices=DeviceKind.choices)

    def __str__(self) -> str:
        return f"{self.device_kind} session {self.id}"


class WatchPairing(models.Model):
    """A watch that is showing `code`. `session` is set when a user approves it."""

    code = models.CharField(max_length=PAIRING_CODE_LENGTH, primary_key=True)
    secret_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField(db_index=True)
    session = models.OneToOneField(Session, null=True, on_delete=models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return self.code


class SignInState(models.Model):
    """The current code and rate-limit history of one address. Its row lock serialises sign-in attempts."""

    email_hash = models.CharField(max_length=64, primary_key=True)
    # Empty once the code is used.
    code_hash = models.CharField(max_length=128, blank=True)
    code_issued_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    request_times = ArrayField(models.DateTimeField(), default=list)
    failure_times = ArrayField(models.DateTimeField(), default=list)

    def __str__(self) -> str:
        return self.email_hash
