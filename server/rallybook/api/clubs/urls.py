from django.urls import path

from rallybook.api.clubs import views

urlpatterns = [
    path("clubs", views.ClubListView.as_view()),
    path("clubs/join", views.JoinClubView.as_view()),
    path("clubs/<uuid:pk>", views.ClubView.as_view()),
    path("clubs/<uuid:pk>/members", views.ClubMemberListView.as_view()),
    path("people", views.PeopleView.as_view()),
]
