from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.leaderboards.serializers import LeaderboardQuerySerializer, LeaderboardSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView
from rallybook.ratings.leaderboard import get_leaderboard_page


class LeaderboardView(AuthenticatedView):
    @extend_schema(
        operation_id="getLeaderboard", parameters=[LeaderboardQuerySerializer], responses=LeaderboardSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = self.validate_query(LeaderboardQuerySerializer)
        page = get_leaderboard_page(viewer=request.user, now=timezone.now(), **query)
        return self.build_response(LeaderboardSerializer, page)
