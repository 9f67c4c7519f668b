from django.db import models


class NotificationCategory(models.TextChoices):
    """What one switch in Settings covers."""

    RESULTS = "results"
    CHALLENGES = "challenges"
    FIXTURES = "fixtures"
    TOURNAMENTS = "tournaments"
    CLUBS = "clubs"


_CATEGORIES_BY_SUBJECT_TYPE = {
    "match": NotificationCategory.RESULTS,
    "streak": NotificationCategory.RESULTS,
    "challenge": NotificationCategory.CHALLENGES,
    "ladder": NotificationCategory.CHALLENGES,
    "fixture": NotificationCategory.FIXTURES,
    "tournament": NotificationCategory.TOURNAMENTS,
}


def get_category(subject_type: str) -> NotificationCategory:
    return _CATEGORIES_BY_SUBJECT_TYPE.get(subject_type, NotificationCategory.CLUBS)
