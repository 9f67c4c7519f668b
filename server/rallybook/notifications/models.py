from django.db import models

from rallybook.accounts.models import User
from rallybook.common.models import UUIDModel


class Notification(UUIDModel):
    """One row of a user's inbox. `subject_type` and `subject_id` name what a tap opens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications", db_index=False)
    kind = models.CharField(max_length=40)
    params = models.JSONField(default=dict)
    title = models.TextField()
    body = models.TextField()
    subject_type = models.CharField(max_length=20)
    subject_id = models.UUIDField()
    read_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_inbox")]

    def __str__(self) -> str:
        return self.title
