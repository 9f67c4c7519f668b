from django.urls import path

from rallybook.api.watches.views import ApprovePairingView, PollPairingView, StartPairingView, WatchListView, WatchView

urlpatterns = [
    path("watch-pairings", StartPairingView.as_view()),
    path("watch-pairings/poll", PollPairingView.as_view()),
    path("watch-pairings/approve", ApprovePairingView.as_view()),
    path("watches", WatchListView.as_view()),
    path("watches/<uuid:pk>", WatchView.as_view()),
]
