"""The web pages that the app, the stores and the mails link to."""

from django.urls import path

from rallybook.api.pages import views

urlpatterns = [
    path("privacy", views.render_page, {"page_name": "privacy"}),
    path("terms", views.render_page, {"page_name": "terms"}),
    path("support", views.render_page, {"page_name": "support"}),
    path("inbox", views.render_page, {"page_name": "inbox"}),
    path("challenge/<uuid:challenge_id>", views.render_challenge_page),
    path("delete-account", views.DeletionPageView.as_view()),
]
