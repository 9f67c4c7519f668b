from django.urls import path

from rallybook.api.clubs import views

urlpatterns = [
    path("clubs", views.ClubListView.as_view()),
    path("clubs/join", views.JoinClubView.as_view()),
    path("clubs/<uuid:pk>", views.ClubView.as_view()),
    path("clubs/<uuid:pk>/members", views.ClubMemberListView.as_view()),
    path("clubs/<uuid:pk>/members/<uuid:user_id>", views.ClubMemberView.as_view()),
    path("clubs/<uuid:pk>/invite-code", views.InviteCodeView.as_view()),
    path("clubs/<uuid:pk>/leave", views.LeaveClubView.as_view()),
    path("clubs/<uuid:pk>/logo", views.ClubLogoView.as_view()),
    path("clubs/<uuid:pk>/matches", views.ClubMatchListView.as_view()),
    path("invites/<slug:code>", views.InviteView.as_view()),
    path("people", views.PeopleView.as_view()),
]
