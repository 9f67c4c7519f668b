from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.matches.request_serializers import ConfirmMatchRequestSerializer
from rallybook.api.matches.serializers import MatchSerializer
from rallybook.api.organiser_results.serializers import (
    CorrectResultSerializer,
    OrganiserReviewSerializer,
    SettleResultSerializer,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView
from rallybook.matches.selectors import get_match
from rallybook.workflows.correct_result import correct_result, get_available_actions, settle_result, void_result


class OrganiserReviewView(AuthenticatedView):
    @extend_schema(operation_id="getOrganiserReview", responses=OrganiserReviewSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        match = get_match(request.user, pk)
        review = {"match": match, "actions": sorted(get_available_actions(match, request.user))}
        return self.build_response(OrganiserReviewSerializer, review)


class SettleResultView(AuthenticatedView):
    @extend_schema(operation_id="settleResult", request=SettleResultSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Confirm or enter the result of a ladder or tournament match, which then counts at once."""
        body = self.validate_body(SettleResultSerializer)
        match = settle_result(organiser=request.user, match_id=pk, now=timezone.now(), **body)
        return self.build_response(MatchSerializer, match)


class CorrectResultView(AuthenticatedView):
    @extend_schema(operation_id="correctResult", request=CorrectResultSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        body = self.validate_body(CorrectResultSerializer)
        match = correct_result(organiser=request.user, match_id=pk, now=timezone.now(), **body)
        return self.build_response(MatchSerializer, match)


class VoidResultView(AuthenticatedView):
    @extend_schema(operation_id="voidResult", request=ConfirmMatchRequestSerializer, responses=MatchSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        body = self.validate_body(ConfirmMatchRequestSerializer)
        match = void_result(organiser=request.user, match_id=pk, now=timezone.now(), **body)
        return self.build_response(MatchSerializer, match)
