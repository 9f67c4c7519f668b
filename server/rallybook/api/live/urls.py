from django.urls import path

from rallybook.api.live import views

urlpatterns = [path("clubs/<uuid:pk>/live-matches", views.LiveMatchListView.as_view())]
