from django.urls import path

from rallybook.api.accounts import views

urlpatterns = [
    path("auth/request", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/photo", views.PhotoView.as_view()),
    path("me/matches.csv", views.MatchExportView.as_view()),
]
