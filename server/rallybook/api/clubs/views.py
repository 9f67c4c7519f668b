from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.api.clubs.serializers import (
    ChangeRoleSerializer,
    ClubMemberSerializer,
    ClubSerializer,
    CreateClubSerializer,
    InviteSerializer,
    JoinClubSerializer,
    MemberQuerySerializer,
    UpdateClubSerializer,
)
from rallybook.api.images import IMAGE_REQUEST_SCHEMA, read_image_body
from rallybook.api.matches.serializers import MatchSerializer, prefetch_match_replies
from rallybook.api.serializers import RatedPersonSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.clubs.roles import change_role
from rallybook.clubs.selectors import get_available_players, get_club, get_club_members, get_clubs, get_invited_club
from rallybook.clubs.services import create_club, join_club, replace_invite_code, replace_logo, update_club
from rallybook.matches.selectors import get_club_matches
from rallybook.ratings.people import get_rated_people
from rallybook.workflows.delete_club import delete_club
from rallybook.workflows.remove_member import leave_club, remove_member


class ClubListView(PaginatedView):
    @extend_schema(operation_id="listClubs", responses=ClubSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(ClubSerializer, get_clubs(request.user))

    @extend_schema(operation_id="createClub", request=CreateClubSerializer, responses={201: ClubSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        club = create_club(owner=request.user, **self.validate_body(CreateClubSerializer))
        return self.build_response(ClubSerializer, club, HTTPStatus.CREATED)


class InviteView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "inviteCode"

    @extend_schema(operation_id="getInvite", responses=InviteSerializer)
    def get(self, request: AuthenticatedRequest, code: str) -> Response:
        """What an invite code leads to, so that the user can decide before joining."""
        return self.build_response(InviteSerializer, get_invited_club(request.user, code))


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

    @extend_schema(operation_id="updateClub", request=UpdateClubSerializer, responses=ClubSerializer)
    def patch(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        club = update_club(organiser=request.user, club_id=pk, **self.validate_body(UpdateClubSerializer))
        return self.build_response(ClubSerializer, club)

    @extend_schema(operation_id="deleteClub", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        delete_club(owner=request.user, club_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class ClubLogoView(AuthenticatedView):
    @extend_schema(operation_id="setClubLogo", request=IMAGE_REQUEST_SCHEMA, responses=ClubSerializer)
    def put(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        club = replace_logo(organiser=request.user, club_id=pk, content=read_image_body(request))
        return self.build_response(ClubSerializer, club)

    @extend_schema(operation_id="deleteClubLogo", responses={HTTPStatus.OK.value: ClubSerializer})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(ClubSerializer, replace_logo(organiser=request.user, club_id=pk, content=None))


class InviteCodeView(AuthenticatedView):
    @extend_schema(operation_id="replaceInviteCode", request=None, responses=ClubSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(ClubSerializer, replace_invite_code(organiser=request.user, club_id=pk))


class LeaveClubView(AuthenticatedView):
    @extend_schema(operation_id="leaveClub", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        leave_club(user=request.user, club_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class ClubMemberListView(PaginatedView):
    @extend_schema(
        operation_id="listClubMembers", parameters=[MemberQuerySerializer], responses=ClubMemberSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        memberships = get_club_members(request.user, pk, **self.validate_query(MemberQuerySerializer))
        return self.build_page_response(ClubMemberSerializer, memberships)


class ClubMemberView(AuthenticatedView):
    @extend_schema(operation_id="changeMemberRole", request=ChangeRoleSerializer, responses=ClubMemberSerializer)
    def patch(self, request: AuthenticatedRequest, pk: UUID, user_id: UUID) -> Response:
        body = self.validate_body(ChangeRoleSerializer)
        membership = change_role(owner=request.user, club_id=pk, user_id=user_id, **body)
        return self.build_response(ClubMemberSerializer, membership)

    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID, user_id: UUID) -> Response:
        remove_member(organiser=request.user, club_id=pk, user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ClubMatchListView(PaginatedView):
    page_size = 20

    @extend_schema(operation_id="listClubMatches", responses=MatchSerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The results and live matches of the club and its events, newest first."""
        return self.build_page_response(MatchSerializer, prefetch_match_replies(get_club_matches(request.user, pk)))


class PeopleView(PaginatedView):
    # The app caches the whole list for offline use.
    page_size = 500

    @extend_schema(operation_id="listPeople", responses=RatedPersonSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        people = get_rated_people(get_available_players(request.user))
        return self.build_page_response(RatedPersonSerializer, people)
