from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from rallybook.accounts.models import Session, User
from rallybook.common.models import UUIDModel
from rallybook.notifications.categories import NotificationCategory

PUSH_TOKEN_MAX_LENGTH = 512


class Notification(UUIDModel):
    """One row of a user's inbox. `subject_type` and `subject_id` name what a tap opens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=40)
    title = models.TextField()
    body = models.TextField()
    subject_type = models.CharField(max_length=20)
    subject_id = models.UUIDField()
    # The users whose names are in the text. The row is deleted with any of their accounts.
    mentioned_user_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    read_at = models.DateTimeField(null=True, blank=True)
    # Null if no mail is to be sent, or once it has been.
    mail_due_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(fields=["user"], condition=Q(read_at__isnull=True), name="notification_unread"),
            models.Index(fields=["mail_due_at"], condition=Q(mail_due_at__isnull=False), name="notification_mail_due"),
            GinIndex(fields=["mentioned_user_ids"], name="notification_mentions"),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_read(self) -> bool:
        return self.read_at is not None


class MutedCategory(models.Model):
    """A notification of this category reaches the inbox as already read, and is neither pushed nor mailed."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="muted_categories", db_index=False)
    category = models.CharField(max_length=16, choices=NotificationCategory.choices)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "category"], name="one_mute_per_user_and_category")]

    def __str__(self) -> str:
        return self.category


class PushDevice(models.Model):
    """The APNs or FCM token of a signed-in phone. Sign-out deletes it with the session."""

    session = models.OneToOneField(Session, on_delete=models.CASCADE, primary_key=True, related_name="push_device")
    token = models.CharField(max_length=PUSH_TOKEN_MAX_LENGTH, db_index=True)

    def __str__(self) -> str:
        return f"Device of session {self.session_id}"
