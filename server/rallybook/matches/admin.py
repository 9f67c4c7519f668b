from django.contrib import admin
from django.http import HttpRequest

from rallybook.matches.models import Match, Participant


class ParticipantInline(admin.TabularInline[Participant, Match]):
    model = Participant
    fields = ["side", "user", "guest_name", "outcome"]


@admin.register(Match)
class MatchAdmin(admin.ModelAdmin[Match]):
    """Read-only, because a change outside the workflows would leave ratings and standings inconsistent."""

    list_display = ["id", "sport", "status", "started_at", "is_rated"]
    list_filter = ["status", "sport"]
    search_fields = ["=id"]
    inlines = [ParticipantInline]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Match | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Match | None = None) -> bool:
        return False
