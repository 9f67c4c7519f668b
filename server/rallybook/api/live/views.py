from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.matches.serializers import MatchSerializer, prefetch_match_replies
from rallybook.api.views import AuthenticatedRequest, PaginatedView
from rallybook.matches.selectors import get_live_club_matches


class LiveMatchListView(PaginatedView):
    page_size = 20

    @extend_schema(operation_id="listLiveMatches", responses=MatchSerializer(many=True))
    def get(self, request: AuthenticatedRequest, pk: UUID) -> Response:
        """The club's matches in progress that the caller neither scores nor plays in."""
        matches = get_live_club_matches(request.user, pk, timezone.now())
        return self.build_page_response(MatchSerializer, prefetch_match_replies(matches))
