from django.urls import path

from rallybook.api.achievements import views

urlpatterns = [path("achievements", views.AchievementListView.as_view())]
