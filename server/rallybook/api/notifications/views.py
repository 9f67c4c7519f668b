from http import HTTPStatus

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from rallybook.api.notifications.serializers import (
    MarkReadSerializer,
    MuteCategorySerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    PushDeviceSerializer,
    UnreadCountSerializer,
)
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PaginatedView
from rallybook.notifications.selectors import count_unread, get_inbox, get_muted_categories
from rallybook.notifications.services import mark_notifications_read, register_push_device, set_category_muted


class InboxView(PaginatedView):
    @extend_schema(operation_id="listNotifications", responses=NotificationSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_page_response(NotificationSerializer, get_inbox(request.user))


class UnreadCountView(AuthenticatedView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(UnreadCountSerializer, {"count": count_unread(request.user)})


class MarkReadView(AuthenticatedView):
    @extend_schema(operation_id="markNotificationsRead", request=MarkReadSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        mark_notifications_read(user=request.user, now=timezone.now(), **self.validate_body(MarkReadSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class PreferencesView(AuthenticatedView):
    @extend_schema(operation_id="getNotificationPreferences", responses=NotificationPreferencesSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        preferences = {"muted_categories": get_muted_categories(request.user)}
        return self.build_response(NotificationPreferencesSerializer, preferences)

    @extend_schema(
        operation_id="setCategoryMuted", request=MuteCategorySerializer, responses=NotificationPreferencesSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        set_category_muted(user=request.user, **self.validate_body(MuteCategorySerializer))
        return self.get(request)


class PushDeviceView(AuthenticatedView):
    @extend_schema(operation_id="registerPushDevice", request=PushDeviceSerializer, responses={204: None})
    def put(self, request: AuthenticatedRequest) -> Response:
        register_push_device(session=request.auth, **self.validate_body(PushDeviceSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)
