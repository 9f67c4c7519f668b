from http import HTTPStatus
from uuid import UUID

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.tournaments.request_serializers import (
    AddEntrantsSerializer,
    CreateTournamentSerializer,
    FixtureSlotSerializer,
    PublishDrawSerializer,
    SeedingSerializer,
    TournamentListQuerySerializer,
    TournamentSetupSerializer,
    WalkoverSerializer,
)
from rallybook.api.tournaments.serializers import (
    BracketSerializer,
    DrawPreviewSerializer,
    DrawSerializer,
    TournamentSerializer,
    TournamentSummarySerializer,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.tournaments.draws import get_draw, preview_draw
from rallybook.tournaments.selectors import (
    get_club_tournaments,
    get_managed_tournament,
    get_running_tournaments,
    get_tournament,
)
from rallybook.tournaments.services import entrants, fixtures, setup
from rallybook.tournaments.services.publishing import publish_draw

_NO_CONTENT = {HTTPStatus.NO_CONTENT.value: None}
# A whole draw is up to 1 MB of repetitive JSON.
_compress_replies = method_decorator(gzip_page, name="dispatch")


class TournamentListView(PaginatedView):
    @extend_schema(
        operation_id="listTournaments",
        parameters=[TournamentListQuerySerializer],
        responses=TournamentSummarySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """A club's tournaments: running, open, draft, then complete, each with the latest start first."""
        tournaments = get_club_tournaments(request.user, **self.validate_query(TournamentListQuerySerializer))
        return self.build_page_response(TournamentSummarySerializer, tournaments)

    @extend_schema(
        operation_id="createTournament", request=CreateTournamentSerializer, responses={201: TournamentSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create a draft, which only organisers see."""
        body = self.validate_body(CreateTournamentSerializer)
        club_id, sides, tournament_id = body.pop("club_id"), body.pop("sides", []), body.pop("tournament_id", None)
        created = setup.create_tournament(
            user=request.user, club_id=club_id, setup=body, sides=sides, tournament_id=tournament_id
        )
        return self.build_response(TournamentSerializer, get_tournament(request.user, created.id), HTTPStatus.CREATED)


class RunningTournamentListView(PaginatedView):
    @extend_schema(operation_id="listRunningTournaments", responses=TournamentSummarySerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """The running tournaments that the caller plays in or organises."""
        return self.build_page_response(TournamentSummarySerializer, get_running_tournaments(request.user))


@_compress_replies
class TournamentView(AuthenticatedView):
    @extend_schema(operation_id="getTournament", responses=DrawSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The whole draw: setup, entrants, fixtures with their scores, and standings."""
        return self.build_response(DrawSerializer, get_draw(get_tournament(request.user, pk)))

    @extend_schema(operation_id="updateTournament", request=TournamentSetupSerializer, responses=_NO_CONTENT)
    def put(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Replace the setup, until the draw is published."""
        body = self.validate_body(TournamentSetupSerializer)
        setup.update_tournament(user=request.user, tournament_id=pk, setup=body)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="deleteTournament", responses=_NO_CONTENT)
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        setup.delete_tournament(user=request.user, tournament_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class OpenEntriesView(AuthenticatedView):
    @extend_schema(operation_id="openTournamentEntries", request=None, responses=_NO_CONTENT)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        setup.open_entries(user=request.user, tournament_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class PublicLinkView(AuthenticatedView):
    @extend_schema(operation_id="enableTournamentLink", request=None, responses=_NO_CONTENT)
    def put(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        setup.enable_public_link(user=request.user, tournament_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="revokeTournamentLink", responses=_NO_CONTENT)
    def delete(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        setup.revoke_public_link(user=request.user, tournament_id=pk)
        return Response(status=HTTPStatus.NO_CONTENT)


class EntrantListView(AuthenticatedView):
    @extend_schema(operation_id="addEntrants", request=AddEntrantsSerializer, responses=_NO_CONTENT)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        entrants.add_entrants(user=request.user, tournament_id=pk, **self.validate_body(AddEntrantsSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class EntrantView(AuthenticatedView):
    @extend_schema(operation_id="removeEntrant", responses=_NO_CONTENT)
    def delete(self, request: AuthenticatedRequest, pk: UUID, entrant_id: UUID) -> Response:
        """Remove an entrant before the draw."""
        entrants.remove_entrant(user=request.user, tournament_id=pk, entrant_id=entrant_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class WithdrawalView(AuthenticatedView):
    @extend_schema(operation_id="withdrawEntrant", request=None, responses=_NO_CONTENT)
    def post(self, request: AuthenticatedRequest, pk: UUID, entrant_id: UUID) -> Response:
        """Turn an entrant's remaining fixtures into walkovers."""
        entrants.withdraw_entrant(user=request.user, tournament_id=pk, entrant_id=entrant_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class SeedingView(AuthenticatedView):
    @extend_schema(operation_id="reorderEntrants", request=SeedingSerializer, responses=_NO_CONTENT)
    def put(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        entrants.reorder_entrants(user=request.user, tournament_id=pk, **self.validate_body(SeedingSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


@_compress_replies
class BracketPreviewView(AuthenticatedView):
    @extend_schema(operation_id="previewDraw", responses=DrawPreviewSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The draw and schedule that publishing would store now."""
        return self.build_response(DrawPreviewSerializer, preview_draw(get_managed_tournament(request.user, pk)))


@_compress_replies
class BracketView(AuthenticatedView):
    @extend_schema(operation_id="publishDraw", request=PublishDrawSerializer, responses=BracketSerializer)
    def post(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Draw and schedule the fixtures, and start the tournament. Idempotent."""
        tournament = publish_draw(user=request.user, tournament_id=pk, **self.validate_body(PublishDrawSerializer))
        return self.build_response(BracketSerializer, get_draw(tournament))


class WalkoverView(AuthenticatedView):
    @extend_schema(operation_id="setWalkover", request=WalkoverSerializer, responses=_NO_CONTENT)
    def put(self, request: AuthenticatedRequest, pk: UUID, fixture_id: UUID) -> Response:
        body = self.validate_body(WalkoverSerializer)
        fixtures.set_walkover(user=request.user, tournament_id=pk, fixture_id=fixture_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class FixtureSlotView(AuthenticatedView):
    @extend_schema(operation_id="moveTournamentFixture", request=FixtureSlotSerializer, responses=_NO_CONTENT)
    def put(self, request: AuthenticatedRequest, pk: UUID, fixture_id: UUID) -> Response:
        body = self.validate_body(FixtureSlotSerializer)
        fixtures.move_fixture(user=request.user, tournament_id=pk, fixture_id=fixture_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
