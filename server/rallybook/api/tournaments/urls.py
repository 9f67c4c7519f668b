from django.urls import path

from rallybook.api.tournaments import views

urlpatterns = [
    path("tournaments", views.TournamentListView.as_view()),
    path("tournaments/running", views.RunningTournamentListView.as_view()),
    path("tournaments/<uuid:pk>", views.TournamentView.as_view()),
    path("tournaments/<uuid:pk>/open", views.OpenEntriesView.as_view()),
    path("tournaments/<uuid:pk>/public-link", views.PublicLinkView.as_view()),
    path("tournaments/<uuid:pk>/entrants", views.EntrantListView.as_view()),
    path("tournaments/<uuid:pk>/entrants/<uuid:entrant_id>", views.EntrantView.as_view()),
    path("tournaments/<uuid:pk>/entrants/<uuid:entrant_id>/withdraw", views.WithdrawalView.as_view()),
    path("tournaments/<uuid:pk>/seeding", views.SeedingView.as_view()),
    path("tournaments/<uuid:pk>/bracket", views.BracketView.as_view()),
    path("tournaments/<uuid:pk>/bracket/preview", views.BracketPreviewView.as_view()),
    path("tournaments/<uuid:pk>/fixtures/<uuid:fixture_id>/walkover", views.WalkoverView.as_view()),
    path("tournaments/<uuid:pk>/fixtures/<uuid:fixture_id>/slot", views.FixtureSlotView.as_view()),
]
