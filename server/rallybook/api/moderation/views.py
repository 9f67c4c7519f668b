from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.api.friends.serializers import PlayerIdSerializer
from rallybook.api.moderation.serializers import CreateReportSerializer
from rallybook.api.serializers import PersonSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.clubs.moderation import create_report, get_blocked_players, unblock_player
from rallybook.workflows.leave_competitions import block_player


class BlockListView(PaginatedView):
    @extend_schema(operation_id="listBlockedPlayers", responses=PersonSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(PersonSerializer, get_blocked_players(request.user))

    @extend_schema(operation_id="blockPlayer", request=PlayerIdSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        block_player(blocker=request.user, **self.validate_body(PlayerIdSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class BlockView(AuthenticatedView):
    @extend_schema(operation_id="unblockPlayer", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        unblock_player(blocker=request.user, user_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class ReportView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "report"

    @extend_schema(operation_id="createReport", request=CreateReportSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        create_report(reporter=request.user, **self.validate_body(CreateReportSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)
