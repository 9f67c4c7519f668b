from django.urls import path

from rallybook.api.history import views

urlpatterns = [
    path("matches", views.MatchListView.as_view()),
    path("matches/opponents", views.OpponentListView.as_view()),
    path("matches/<uuid:pk>/visibility", views.MatchVisibilityView.as_view()),
]
