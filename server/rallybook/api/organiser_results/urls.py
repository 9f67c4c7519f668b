from django.urls import path

from rallybook.api.organiser_results import views

urlpatterns = [
    path("matches/<uuid:pk>/organiser-review", views.OrganiserReviewView.as_view()),
    path("matches/<uuid:pk>/settle", views.SettleResultView.as_view()),
    path("matches/<uuid:pk>/correct", views.CorrectResultView.as_view()),
    path("matches/<uuid:pk>/void", views.VoidResultView.as_view()),
]
