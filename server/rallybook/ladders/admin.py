from django.contrib import admin
from django.http import HttpRequest

from rallybook.ladders.models import Ladder


@admin.register(Ladder)
class LadderAdmin(admin.ModelAdmin[Ladder]):
    """An operator can rename a ladder. Only the services may change its positions."""

    list_display = ["name", "club", "sport", "is_closed"]
    list_filter = ["sport", "is_closed"]
    search_fields = ["name", "=id"]
    fields = ["name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
