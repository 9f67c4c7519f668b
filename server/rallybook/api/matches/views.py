from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.accounts.models import DeviceKind
from rallybook.api.matches.request_serializers import (
    ConfirmMatchRequestSerializer,
    ContextResultQuerySerializer,
    DisputeMatchRequestSerializer,
    SyncRequestSerializer,
    parse_sync_request,
)
from rallybook.api.matches.serializers import MatchDetailSerializer, MatchSerializer, prefetch_match_replies
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.matches.selectors import get_context_results, get_match, get_open_matches, get_own_match
from rallybook.workflows.confirm_match import confirm_match
from rallybook.workflows.delete_match import delete_match
from rallybook.workflows.dispute_result import dispute_result
from rallybook.workflows.sync_match import sync_match


class OpenMatchListView(PaginatedView):
    watch_methods = {"GET"}

    @extend_schema(operation_id="listOpenMatches", responses=MatchSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """The matches in progress and the unconfirmed results that the caller scores or plays in."""
        return self.build_page_response(MatchSerializer, prefetch_match_replies(get_open_matches(request.user)))


class ContextResultListView(PaginatedView):
    @extend_schema(
        operation_id="listContextResults",
        parameters=[ContextResultQuerySerializer],
        responses=MatchSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """The results of a context. A fixture or a challenge has at most one, which its second scorer is shown."""
        results = get_context_results(request.user, **self.validate_query(ContextResultQuerySerializer))
        return self.build_page_response(MatchSerializer, prefetch_match_replies(results))


class MatchSyncView(AuthenticatedView):
    watch_methods = {"POST"}

    @extend_schema(operation_id="syncMatch", request=SyncRequestSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create or update one match with a batch of its events. Idempotent."""
        match = sync_match(scorer=request.user, request=parse_sync_request(request.data), now=timezone.now())
        return self.build_response(MatchSerializer, match)


class MatchView(AuthenticatedView):
    watch_methods = {"GET"}

    @extend_schema(operation_id="getMatch", responses=MatchDetailSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The match with its whole event log."""
        select_match = get_own_match if request.auth.device_kind == DeviceKind.WATCH else get_match
        return self.build_response(MatchDetailSerializer, select_match(request.user, pk))

    @extend_schema(operation_id="deleteMatch", responses={HTTPStatus.NO_CONTENT.value: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Delete an unconfirmed match, even one that has not synced yet."""
        delete_match(user=request.user, match_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class MatchConfirmView(AuthenticatedView):
    @extend_schema(operation_id="confirmMatch", request=ConfirmMatchRequestSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        body = self.validate_body(ConfirmMatchRequestSerializer)
        match = confirm_match(user=request.user, match_id=pk, now=timezone.now(), **body)
        return self.build_response(MatchSerializer, match)


class MatchDisputeView(AuthenticatedView):
    @extend_schema(operation_id="disputeMatch", request=DisputeMatchRequestSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        body = self.validate_body(DisputeMatchRequestSerializer)
        return self.build_response(MatchSerializer, dispute_result(user=request.user, match_id=pk, **body))
