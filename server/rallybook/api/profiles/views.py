from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.achievements.profiles import get_profile, get_visible_player
from rallybook.api.profiles.serializers import (
    ForecastQuerySerializer,
    ForecastSerializer,
    PlayerProfileSerializer,
    PlayerStandingListSerializer,
    RatingHistorySerializer,
    SportQuerySerializer,
    StandingQuerySerializer,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView
from rallybook.ratings.insights import get_forecast, get_rating_history, get_standings


class PlayerProfileView(AuthenticatedView):
    @extend_schema(operation_id="getPlayerProfile", responses=PlayerProfileSerializer)
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        return self.build_response(PlayerProfileSerializer, get_profile(request.user, pk, timezone.now()))


class PlayerStandingsView(AuthenticatedView):
    @extend_schema(
        operation_id="getPlayerStandings", parameters=[StandingQuerySerializer], responses=PlayerStandingListSerializer
    )
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The player's rank in one of the caller's clubs, for each rated sport. Empty unless they belong to it."""
        query = self.validate_query(StandingQuerySerializer)
        standings = get_standings(request.user, get_visible_player(request.user, pk), **query)
        return self.build_response(PlayerStandingListSerializer, {"results": standings})


class RatingHistoryView(AuthenticatedView):
    @extend_schema(
        operation_id="getRatingHistory", parameters=[SportQuerySerializer], responses=RatingHistorySerializer
    )
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """Members only."""
        query = self.validate_query(SportQuerySerializer)
        history = get_rating_history(request.user, get_visible_player(request.user, pk), now=timezone.now(), **query)
        return self.build_response(RatingHistorySerializer, history)


class ForecastView(AuthenticatedView):
    @extend_schema(operation_id="getForecast", parameters=[ForecastQuerySerializer], responses=ForecastSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Each side's win probability, and its rating change if it wins. Members only."""
        forecast = get_forecast(request.user, **self.validate_query(ForecastQuerySerializer))
        return self.build_response(ForecastSerializer, forecast)
