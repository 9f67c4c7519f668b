from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.api.clubs.serializers import (
    ClubMemberSerializer,
    ClubSerializer,
    CreateClubSerializer,
    JoinClubSerializer,
)
from rallybook.api.serializers import RatedPersonSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.clubs.selectors import get_available_players, get_club, get_club_members, get_clubs
from rallybook.clubs.services import create_club, join_club


class ClubListView(PaginatedView):
    @extend_schema(operation_id="listClubs", responses=ClubSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(ClubSerializer, get_clubs(request.user))

    @extend_schema(operation_id="createClub", request=CreateClubSerializer, responses={201: ClubSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        club = create_club(owner=request.user, **self.validate_body(CreateClubSerializer))
        return self.build_response(ClubSerializer, club, HTTPStatus.CREATED)


class JoinClubView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "inviteCode"

    @extend_schema(operation_id="joinClub", request=JoinClubSerializer, responses=ClubSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        club = join_club(user=request.user, **self.validate_body(JoinClubSerializer))
        return self.build_response(ClubSerializer, club)


class ClubView(AuthenticatedView):
    @extend_schema(operation_id="getClub", responses=ClubSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(ClubSerializer, get_club(request.user, pk))


class ClubMemberListView(PaginatedView):
    @extend_schema(operation_id="listClubMembers", responses=ClubMemberSerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        memberships = get_club_members(request.user, pk).prefetch_related("user__ratings")
        return self.build_page_response(ClubMemberSerializer, memberships)


class PeopleView(PaginatedView):
    # The app caches the whole list for offline use.
    page_size = 500

    @extend_schema(operation_id="listPeople", responses=RatedPersonSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        people = get_available_players(request.user).prefetch_related("ratings")
        return self.build_page_response(RatedPersonSerializer, people)
