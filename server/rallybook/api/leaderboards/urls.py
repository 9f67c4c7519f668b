from django.urls import path

from rallybook.api.leaderboards.views import LeaderboardView

urlpatterns = [path("leaderboard", LeaderboardView.as_view())]
