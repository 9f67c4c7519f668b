from django.urls import path

from rallybook.api.friends import views

urlpatterns = [
    path("friends", views.FriendListView.as_view()),
    path("friends/add", views.AddFriendView.as_view()),
    path("friends/<uuid:pk>", views.FriendView.as_view()),
    path("friend-codes/<slug:code>", views.FriendCodeOwnerView.as_view()),
    path("friend-requests", views.FriendRequestListView.as_view()),
    path("friend-requests/<uuid:pk>", views.FriendRequestView.as_view()),
    path("friend-requests/<uuid:pk>/accept", views.AcceptFriendRequestView.as_view()),
    path("me/friend-code", views.OwnFriendCodeView.as_view()),
    path("players/<uuid:pk>/relationship", views.RelationshipView.as_view()),
]
