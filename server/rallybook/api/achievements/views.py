from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.achievements.selectors import get_achievement_progress
from rallybook.api.achievements.serializers import AchievementListSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView


class AchievementListView(AuthenticatedView):
    @extend_schema(operation_id="getAchievements", responses=AchievementListSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Every achievement, with the caller's progress."""
        achievements = get_achievement_progress(request.user, timezone.now())
        return self.build_response(AchievementListSerializer, {"results": achievements})
