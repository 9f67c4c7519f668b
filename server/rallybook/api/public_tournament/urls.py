from django.urls import path

from rallybook.api.public_tournament.views import show_public_tournament

urlpatterns = [path("t/<slug:token>", show_public_tournament)]
