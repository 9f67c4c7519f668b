from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from rallybook.clubs.models import Club, ClubMembership, Report


@admin.register(Club)
class ClubAdmin(admin.ModelAdmin[Club]):
    """Creation and deletion span several apps, so they happen only through the API."""

    list_display = ("name", "kind", "created_at")
    list_filter = ("kind",)
    search_fields = ("name", "=invite_code")
    ordering = ("name",)
    readonly_fields = ("id", "created_at", "sports", "invite_code")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Club | None = None) -> bool:
        return False


@admin.register(ClubMembership)
class ClubMembershipAdmin(admin.ModelAdmin[ClubMembership]):
    """Read-only, because a change of membership also affects ladders and challenges."""

    list_display = ("user", "club", "role", "joined_at")
    list_filter = ("role",)
    list_select_related = ("user", "club")
    search_fields = ("club__name", "user__display_name")

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ClubMembership | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ClubMembership | None = None) -> bool:
        return False


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin[Report]):
    """The moderation queue. Each report links to its player or club, which the operator can edit or suspend."""

    list_display = ("created_at", "reason", "player", "club", "reporter", "is_resolved")
    list_filter = ("is_resolved", "reason")
    list_select_related = ("player", "club", "reporter")
    search_fields = ("player__display_name", "club__name", "details")
    ordering = ("is_resolved", "-created_at")
    readonly_fields = ("created_at", "reporter", "player", "club", "reason", "details")
    fields = (*readonly_fields, "operator_notes", "is_resolved")
    actions = ("mark_resolved",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    @admin.action(description="Mark as resolved", permissions=["change"])
    def mark_resolved(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        reports.update(is_resolved=True)
