from django.db import models


class Sport(models.TextChoices):
    TENNIS = "tennis"
    PADEL = "padel"
    PICKLEBALL = "pickleball"
    BADMINTON = "badminton"
    TABLE_TENNIS = "tableTennis", "Table tennis"
    SQUASH = "squash"
    RACQUETBALL = "racquetball"
    BASKETBALL = "basketball"
    VOLLEYBALL = "volleyball"


class Side(models.TextChoices):
    A = "A"
    B = "B"
