from django.urls import include, path

from rallybook.api.health import HealthView

urlpatterns = [
    # First, because Django tries the patterns in order and most requests are syncs.
    path("", include("rallybook.api.matches.urls")),
    path("health", HealthView.as_view()),
    path("", include("rallybook.api.accounts.urls")),
    path("", include("rallybook.api.achievements.urls")),
    path("", include("rallybook.api.billing.urls")),
    path("", include("rallybook.api.challenges.urls")),
    path("", include("rallybook.api.clubs.urls")),
    path("", include("rallybook.api.fixtures.urls")),
    path("", include("rallybook.api.friends.urls")),
    path("", include("rallybook.api.history.urls")),
    path("", include("rallybook.api.ladders.urls")),
    path("", include("rallybook.api.leaderboards.urls")),
    path("", include("rallybook.api.live.urls")),
    path("", include("rallybook.api.moderation.urls")),
    path("", include("rallybook.api.notifications.urls")),
    path("", include("rallybook.api.organiser_results.urls")),
    path("", include("rallybook.api.profiles.urls")),
    path("", include("rallybook.api.streaks.urls")),
    path("", include("rallybook.api.tournaments.urls")),
    path("", include("rallybook.api.watches.urls")),
]
