from django.urls import path

from rallybook.api.matches import views

urlpatterns = [
    path("matches/open", views.OpenMatchListView.as_view()),
    path("matches/results", views.ContextResultListView.as_view()),
    path("matches/sync", views.MatchSyncView.as_view()),
    path("matches/<uuid:pk>", views.MatchView.as_view()),
    path("matches/<uuid:pk>/confirm", views.MatchConfirmView.as_view()),
    path("matches/<uuid:pk>/dispute", views.MatchDisputeView.as_view()),
]
