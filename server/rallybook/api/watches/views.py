from http import HTTPStatus
from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.accounts.watch_pairing import (
    approve_pairing,
    collect_credentials,
    get_watch_sessions,
    start_pairing,
    unpair_watch,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView, PublicView
from rallybook.api.watches.serializers import (
    PairingOfferSerializer,
    PairingStatusSerializer,
    PairWatchSerializer,
    PollPairingSerializer,
    WatchSerializer,
)


class StartPairingView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "signIn"

    @extend_schema(operation_id="startWatchPairing", request=None, responses={201: PairingOfferSerializer})
    def post(self, request: Request) -> Response:
        return self.build_response(PairingOfferSerializer, start_pairing(now=timezone.now()), HTTPStatus.CREATED)


class PollPairingView(PublicView):
    @extend_schema(operation_id="pollWatchPairing", request=PollPairingSerializer, responses=PairingStatusSerializer)
    def post(self, request: Request) -> Response:
        credentials = collect_credentials(**self.validate_body(PollPairingSerializer), now=timezone.now())
        return self.build_response(PairingStatusSerializer, {"credentials": credentials})


class ApprovePairingView(AuthenticatedView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "inviteCode"

    @extend_schema(operation_id="approveWatchPairing", request=PairWatchSerializer, responses=WatchSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        session = approve_pairing(user=request.user, **self.validate_body(PairWatchSerializer), now=timezone.now())
        return self.build_response(WatchSerializer, session)


class WatchListView(PaginatedView):
    @extend_schema(operation_id="listWatches", responses=WatchSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(WatchSerializer, get_watch_sessions(request.user))


class WatchView(AuthenticatedView):
    @extend_schema(operation_id="unpairWatch", responses={204: None})
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        unpair_watch(user=request.user, session_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)
