from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.api.friends.serializers import (
    AddFriendSerializer,
    FriendCodeSerializer,
    FriendRequestSerializer,
    PlayerIdSerializer,
    RelationshipSerializer,
)
from rallybook.api.serializers import PersonSerializer, RatedPersonSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.clubs import friend_services
from rallybook.clubs.friend_selectors import get_friend_code_owner, get_friend_requests, get_friends, get_relationship
from rallybook.ratings.people import get_rated_people


class FriendListView(PaginatedView):
    @extend_schema(operation_id="listFriends", responses=RatedPersonSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(RatedPersonSerializer, get_rated_people(get_friends(request.user)))


class FriendView(AuthenticatedView):
    @extend_schema(operation_id="removeFriend", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        friend_services.remove_friend(user=request.user, friend_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class OwnFriendCodeView(AuthenticatedView):
    @extend_schema(operation_id="getFriendCode", responses=FriendCodeSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(FriendCodeSerializer, friend_services.get_or_create_friend_code(user=request.user))

    @extend_schema(operation_id="replaceFriendCode", request=None, responses=FriendCodeSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(FriendCodeSerializer, friend_services.replace_friend_code(user=request.user))


class FriendCodeOwnerView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "inviteCode"

    @extend_schema(operation_id="getFriendCodeOwner", responses=PersonSerializer)
    def get(self, request: AuthenticatedRequest, code: str) -> Response:
        """Whose code this is, so that the user can decide before adding them."""
        return self.build_response(PersonSerializer, get_friend_code_owner(request.user, code))


class AddFriendView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "inviteCode"

    @extend_schema(operation_id="addFriend", request=AddFriendSerializer, responses=PersonSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        friend = friend_services.add_friend_by_code(user=request.user, **self.validate_body(AddFriendSerializer))
        return self.build_response(PersonSerializer, friend)


class FriendRequestListView(PaginatedView):
    @extend_schema(operation_id="listFriendRequests", responses=FriendRequestSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(FriendRequestSerializer, get_friend_requests(request.user))

    @extend_schema(operation_id="sendFriendRequest", request=PlayerIdSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        friend_services.send_friend_request(sender=request.user, **self.validate_body(PlayerIdSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class FriendRequestView(AuthenticatedView):
    @extend_schema(operation_id="deleteFriendRequest", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Decline the request from, or withdraw the request to, the player with this id."""
        friend_services.delete_friend_request(user=request.user, other_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class AcceptFriendRequestView(AuthenticatedView):
    @extend_schema(operation_id="acceptFriendRequest", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Accept the request from the player with this id."""
        friend_services.accept_friend_request(recipient=request.user, sender_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class RelationshipView(AuthenticatedView):
    @extend_schema(operation_id="getRelationship", responses=RelationshipSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(RelationshipSerializer, get_relationship(request.user, pk))
