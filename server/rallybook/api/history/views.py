from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.history.serializers import HistoryQuerySerializer, MatchVisibilitySerializer, OpponentSerializer
from rallybook.api.matches.serializers import MatchSerializer, prefetch_match_replies
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.matches.history import get_history, get_opponents, set_match_hidden


class MatchListView(PaginatedView):
    watch_methods = {"GET"}
    page_size = 25

    @extend_schema(
        operation_id="listMatches", parameters=[HistoryQuerySerializer], responses=MatchSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """The caller's finished matches, newest first."""
        matches = get_history(request.user, **self.validate_query(HistoryQuerySerializer))
        return self.build_page_response(MatchSerializer, prefetch_match_replies(matches))


class OpponentListView(PaginatedView):
    page_size = 200

    @extend_schema(operation_id="listOpponents", responses=OpponentSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """The players and guests whom the caller has faced, by name."""
        return self.build_page_response(OpponentSerializer, get_opponents(request.user))


class MatchVisibilityView(AuthenticatedView):
    @extend_schema(
        operation_id="setMatchVisibility",
        request=MatchVisibilitySerializer,
        responses={HTTPStatus.NO_CONTENT.value: None},
    )
    def put(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Hide a match from the caller's history, or show it again. A hidden match still counts."""
        set_match_hidden(user=request.user, match_id=pk, **self.validate_body(MatchVisibilitySerializer))
        return Response(status=HTTPStatus.NO_CONTENT)
