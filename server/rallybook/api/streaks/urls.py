from django.urls import path

from rallybook.api.streaks import views

urlpatterns = [
    path("streak", views.StreakView.as_view()),
    path("streak/freeze-setting", views.FreezeSettingView.as_view()),
]
