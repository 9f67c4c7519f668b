from django.contrib import admin
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest

from rallybook.accounts.addresses import hash_email
from rallybook.accounts.models import Session, User
from rallybook.common.live_updates import disconnect_user

_STAFF_FIELDS = ("is_staff", "is_superuser", "groups")


class SessionInline(admin.TabularInline[Session, User]):
    model = Session
    readonly_fields = ("device_kind", "created_at")

    def has_add_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    """Accounts are created by sign-in or `createsuperuser`, and deleted by their owner."""

    list_display = ("__str__", "member_until", "is_active", "is_staff", "created_at")
    list_filter = ("is_active", "is_staff")
    search_fields = ("display_name", "username")
    search_help_text = "A display name, or a complete sign-in address."
    ordering = ("-created_at",)
    fieldsets = (
        (None, {"fields": ("id", "created_at", "display_name", "photo", "home_sports", "time_zone")}),
        ("Access", {"fields": ("member_until", "is_active")}),
        ("Operator", {"fields": ("username", *_STAFF_FIELDS), "classes": ("collapse",)}),
    )
    inlines = (SessionInline,)

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> tuple[str, ...]:
        fields = ("id", "created_at", "username", "home_sports", "time_zone", "member_until")
        return fields if request.user.is_superuser else (*fields, *_STAFF_FIELDS)

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm[User], change: bool) -> None:
        super().save_model(request, obj, form, change)
        # The form may have suspended the account or deleted one of its sessions.
        disconnect_user(obj.id)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[User], search_term: str
    ) -> tuple[QuerySet[User], bool]:
        if "@" in search_term:
            return queryset.filter(email_hash=hash_email(search_term)), False
        return super().get_search_results(request, queryset, search_term)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False
