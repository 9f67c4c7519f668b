from django.urls import path

from rallybook.api.ladders import views

urlpatterns = [
    path("ladders", views.LadderListView.as_view()),
    path("ladders/<uuid:pk>", views.LadderView.as_view()),
    path("ladders/<uuid:pk>/join", views.JoinLadderView.as_view()),
    path("ladders/<uuid:pk>/leave", views.LeaveLadderView.as_view()),
    path("ladders/<uuid:pk>/entries", views.LadderEntryListView.as_view()),
    path("ladders/<uuid:pk>/entries/<uuid:user_id>", views.LadderEntryView.as_view()),
    path("ladders/<uuid:pk>/moves", views.LadderMoveListView.as_view()),
    path("ladders/<uuid:pk>/challenges", views.LadderChallengeListView.as_view()),
]
