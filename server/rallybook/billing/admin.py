from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from rallybook.billing.models import Subscription
from rallybook.billing.services import update_member_until


@admin.register(Subscription)
class SubscriptionAdmin(admin.ModelAdmin[Subscription]):
    """An operator adds a row to grant a membership, and changes its expiry to end it. Store rows are read-only."""

    list_display = ("user", "store", "product_id", "expires_at", "will_renew", "note")
    list_filter = ("store",)
    list_select_related = ("user",)
    search_fields = ("user__display_name", "=purchase_id")
    ordering = ("-created_at",)
    autocomplete_fields = ("user",)
    fields = ("user", "expires_at", "note", "store", "product_id", "purchase_id", "will_renew", "next_check_at")
    readonly_fields = ("store", "product_id", "purchase_id", "will_renew", "next_check_at")

    def has_change_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        return super().has_change_permission(request, obj) and not (obj and obj.store)

    def has_delete_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Subscription, form: ModelForm[Subscription], change: bool) -> None:
        super().save_model(request, obj, form, change)
        update_member_until(obj.user_id, form.initial.get("user") if change else None)
