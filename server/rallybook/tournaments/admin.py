from django.contrib import admin
from django.http import HttpRequest

from rallybook.tournaments.models import Tournament


@admin.register(Tournament)
class TournamentAdmin(admin.ModelAdmin[Tournament]):
    """An operator can rename a tournament or clear its public link. Only the services may change a draw."""

    list_display = ["name", "club", "sport", "type", "status", "starts_at"]
    list_filter = ["status", "type", "sport"]
    search_fields = ["name", "=id"]
    fields = ["name", "public_token"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
