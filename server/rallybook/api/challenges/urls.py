from django.urls import path

from rallybook.api.challenges import views

urlpatterns = [
    path("challenges", views.ChallengeListView.as_view()),
    path("challenges/<uuid:pk>", views.ChallengeView.as_view()),
    path("challenges/<uuid:pk>/accept", views.AcceptChallengeView.as_view()),
    path("challenges/<uuid:pk>/decline", views.DeclineChallengeView.as_view()),
    path("challenges/<uuid:pk>/withdraw", views.WithdrawChallengeView.as_view()),
    path("challenges/<uuid:pk>/reschedule", views.RescheduleChallengeView.as_view()),
    path("rivals", views.RivalListView.as_view()),
    path("rivals/<uuid:pk>", views.RivalView.as_view()),
]
