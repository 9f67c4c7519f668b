from django.urls import path

from rallybook.api.moderation import views

urlpatterns = [
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:pk>", views.BlockView.as_view()),
    path("reports", views.ReportView.as_view()),
]
