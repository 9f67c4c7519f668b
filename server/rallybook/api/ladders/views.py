from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.challenges.serializers import LadderChallengeSerializer
from rallybook.api.ladders.serializers import (
    AddLadderPlayersSerializer,
    CreateLadderSerializer,
    LadderDetailSerializer,
    LadderEntrySerializer,
    LadderMoveSerializer,
    LadderQuerySerializer,
    LadderSerializer,
    MoveLadderPlayerSerializer,
    UpdateLadderSerializer,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.challenges.selectors import get_ladder_challenges
from rallybook.ladders.selectors import get_entries, get_ladder, get_ladders, get_moves
from rallybook.ladders.services import add_players, create_ladder, join_ladder, reorder_player
from rallybook.workflows.manage_ladder import leave_ladder, remove_player, update_ladder


class LadderListView(PaginatedView):
    @extend_schema(
        operation_id="listLadders", parameters=[LadderQuerySerializer], responses=LadderSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        ladders = get_ladders(request.user, **self.validate_query(LadderQuerySerializer))
        return self.build_page_response(LadderSerializer, ladders)

    @extend_schema(operation_id="createLadder", request=CreateLadderSerializer, responses={201: LadderSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        ladder = create_ladder(organiser=request.user, **self.validate_body(CreateLadderSerializer))
        return self.build_response(LadderSerializer, get_ladder(request.user, ladder.id), HTTPStatus.CREATED)


class LadderView(AuthenticatedView):
    @extend_schema(operation_id="getLadder", responses=LadderDetailSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(LadderDetailSerializer, get_ladder(request.user, pk))

    @extend_schema(operation_id="updateLadder", request=UpdateLadderSerializer, responses=LadderSerializer)
    def patch(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        update_ladder(organiser=request.user, ladder_id=pk, **self.validate_body(UpdateLadderSerializer))
        return self.build_response(LadderSerializer, get_ladder(request.user, pk))


class JoinLadderView(AuthenticatedView):
    @extend_schema(operation_id="joinLadder", request=None, responses=LadderSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        join_ladder(user=request.user, ladder_id=pk)
        return self.build_response(LadderSerializer, get_ladder(request.user, pk))


class LeaveLadderView(AuthenticatedView):
    @extend_schema(operation_id="leaveLadder", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        leave_ladder(user=request.user, ladder_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class LadderEntryListView(PaginatedView):
    @extend_schema(operation_id="listLadderEntries", responses=LadderEntrySerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_page_response(LadderEntrySerializer, get_entries(request.user, pk, timezone.now()))

    @extend_schema(operation_id="addLadderPlayers", request=AddLadderPlayersSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        add_players(organiser=request.user, ladder_id=pk, **self.validate_body(AddLadderPlayersSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class LadderEntryView(AuthenticatedView):
    @extend_schema(operation_id="moveLadderPlayer", request=MoveLadderPlayerSerializer, responses={204: None})
    def put(self, request: AuthenticatedRequest, pk: UUID, user_id: UUID) -> Response:
        body = self.validate_body(MoveLadderPlayerSerializer)
        reorder_player(organiser=request.user, ladder_id=pk, user_id=user_id, now=timezone.now(), **body)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="removeLadderPlayer", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID, user_id: UUID) -> Response:
        remove_player(organiser=request.user, ladder_id=pk, user_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class LadderMoveListView(PaginatedView):
    page_size = 20

    @extend_schema(operation_id="listLadderMoves", responses=LadderMoveSerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_page_response(LadderMoveSerializer, get_moves(request.user, pk))


class LadderChallengeListView(PaginatedView):
    @extend_schema(operation_id="listLadderChallenges", responses=LadderChallengeSerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The open challenges, soonest first and without their messages, so that a club mate can score one."""
        return self.build_page_response(LadderChallengeSerializer, get_ladder_challenges(request.user, pk))
