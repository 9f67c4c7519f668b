from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.streaks.serializers import FreezeSettingSerializer, StreakSerializer
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView
from rallybook.streaks.selectors import get_streak
from rallybook.streaks.services import set_freeze_enabled


class StreakView(AuthenticatedView):
    @extend_schema(operation_id="getStreak", responses=StreakSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(StreakSerializer, get_streak(request.user, timezone.now()))


class FreezeSettingView(AuthenticatedView):
    @extend_schema(operation_id="setFreezeSetting", request=FreezeSettingSerializer, responses=StreakSerializer)
    def put(self, request: AuthenticatedRequest) -> Response:
        """Choose whether a freeze covers a missed week. Weeks that have already ended are not affected."""
        body = self.validate_body(FreezeSettingSerializer)
        return self.build_response(StreakSerializer, set_freeze_enabled(user=request.user, now=timezone.now(), **body))
