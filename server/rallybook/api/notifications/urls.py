from django.urls import path

from rallybook.api.notifications import views

urlpatterns = [
    path("notifications", views.InboxView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("notifications/preferences", views.PreferencesView.as_view()),
    path("notifications/device", views.PushDeviceView.as_view()),
]
