from django.db import models

from rallybook.accounts.models import User
from rallybook.common.models import UUIDModel

PURCHASE_ID_MAX_LENGTH = 1000


class Store(models.TextChoices):
    APP_STORE = "appStore", "App Store"
    PLAY_STORE = "playStore", "Google Play"


class BillingAccount(UUIDModel):
    """`id` is the account token that the app attaches to a purchase. Unlike a user id, no other user can see it.

    The row outlives its user, which marks the purchases that carry its token as free to move to another account.
    """

    user = models.OneToOneField(User, null=True, on_delete=models.SET_NULL, related_name="billing_account")

    def __str__(self) -> str:
        return str(self.id)


class Subscription(UUIDModel):
    """A store purchase, or an operator's grant if `store` is empty."""

    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="subscriptions")
    store = models.CharField(max_length=16, choices=Store.choices, blank=True)
    # Apple's original transaction id, or Google's purchase token.
    purchase_id = models.CharField(max_length=PURCHASE_ID_MAX_LENGTH, blank=True)
    product_id = models.CharField(max_length=200, blank=True)
    expires_at = models.DateTimeField(help_text="The end of access.")
    will_renew = models.BooleanField(default=False)
    # Set when a plan change issues a new purchase token. A replaced purchase never grants access again.
    is_replaced = models.BooleanField(default=False)
    # Null when the store no longer needs polling.
    next_check_at = models.DateTimeField(null=True, blank=True, db_index=True)
    note = models.CharField(max_length=200, blank=True, help_text="The reason for an operator's grant.")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=("store", "purchase_id"), condition=~models.Q(store=""), name="unique_store_purchase"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_store_display() or 'Grant'} until {self.expires_at:%Y-%m-%d}"
