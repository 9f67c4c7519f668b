from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.challenges.rival_serializers import HeadToHeadSerializer, RivalSerializer
from rallybook.api.challenges.serializers import (
    ChallengeQuerySerializer,
    ChallengeSerializer,
    RescheduleChallengeSerializer,
    SendChallengeSerializer,
)
from rallybook.api.friends.serializers import PlayerIdSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.challenges.rivals import add_rival, get_head_to_head, get_rivals, remove_rival
from rallybook.challenges.selectors import get_challenge, get_challenges
from rallybook.challenges.services.replies import (
    accept_challenge,
    decline_challenge,
    reschedule_challenge,
    withdraw_challenge,
)
from rallybook.challenges.services.sending import send_challenge


class ChallengeListView(PaginatedView):
    page_size = 20

    @extend_schema(
        operation_id="listChallenges", parameters=[ChallengeQuerySerializer], responses=ChallengeSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        challenges = get_challenges(request.user, **self.validate_query(ChallengeQuerySerializer))
        return self.build_page_response(ChallengeSerializer, challenges)

    @extend_schema(operation_id="sendChallenge", request=SendChallengeSerializer, responses={201: ChallengeSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        challenge = send_challenge(
            sender=request.user, now=timezone.now(), **self.validate_body(SendChallengeSerializer)
        )
        return self.build_response(ChallengeSerializer, challenge, HTTPStatus.CREATED)


class ChallengeView(AuthenticatedView):
    @extend_schema(operation_id="getChallenge", responses=ChallengeSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(ChallengeSerializer, get_challenge(request.user, pk))


class AcceptChallengeView(AuthenticatedView):
    @extend_schema(operation_id="acceptChallenge", request=None, responses=ChallengeSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        challenge = accept_challenge(user=request.user, challenge_id=pk, now=timezone.now())
        return self.build_response(ChallengeSerializer, challenge)


class DeclineChallengeView(AuthenticatedView):
    @extend_schema(operation_id="declineChallenge", request=None, responses=ChallengeSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        challenge = decline_challenge(user=request.user, challenge_id=pk, now=timezone.now())
        return self.build_response(ChallengeSerializer, challenge)


class WithdrawChallengeView(AuthenticatedView):
    @extend_schema(operation_id="withdrawChallenge", request=None, responses=ChallengeSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        challenge = withdraw_challenge(user=request.user, challenge_id=pk, now=timezone.now())
        return self.build_response(ChallengeSerializer, challenge)


class RescheduleChallengeView(AuthenticatedView):
    @extend_schema(
        operation_id="rescheduleChallenge", request=RescheduleChallengeSerializer, responses=ChallengeSerializer
    )
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        body = self.validate_body(RescheduleChallengeSerializer)
        challenge = reschedule_challenge(user=request.user, challenge_id=pk, now=timezone.now(), **body)
        return self.build_response(ChallengeSerializer, challenge)


class RivalListView(PaginatedView):
    @extend_schema(operation_id="listRivals", responses=RivalSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(RivalSerializer, get_rivals(request.user))

    @extend_schema(operation_id="addRival", request=PlayerIdSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        add_rival(user=request.user, **self.validate_body(PlayerIdSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class RivalView(AuthenticatedView):
    @extend_schema(operation_id="getHeadToHead", responses=HeadToHeadSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(HeadToHeadSerializer, get_head_to_head(request.user, pk))

    @extend_schema(operation_id="removeRival", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        remove_rival(user=request.user, user_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)
