from django.urls import path

from rallybook.api.profiles import views

urlpatterns = [
    path("players/<uuid:pk>", views.PlayerProfileView.as_view()),
    path("players/<uuid:pk>/standings", views.PlayerStandingsView.as_view()),
    path("players/<uuid:pk>/rating-history", views.RatingHistoryView.as_view()),
    path("forecast", views.ForecastView.as_view()),
]
