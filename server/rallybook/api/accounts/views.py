from http import HTTPStatus

from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle

from rallybook.accounts.services import update_profile
from rallybook.accounts.sessions import end_session
from rallybook.accounts.sign_in import request_code, verify_code
from rallybook.api.accounts.serializers import (
    MeSerializer,
    RequestCodeSerializer,
    SignInSerializer,
    UpdateMeSerializer,
    VerifyCodeSerializer,
)
from rallybook.api.images import IMAGE_REQUEST_SCHEMA, read_image_body
from rallybook.api.views import AuthenticatedRequest, AuthenticatedView, PublicView
from rallybook.common.images import replace_image
from rallybook.workflows.delete_account import delete_account
from rallybook.workflows.export_matches import export_matches


class RequestCodeView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "signIn"

    @extend_schema(operation_id="requestCode", request=RequestCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        request_code(**self.validate_body(RequestCodeSerializer), now=timezone.now())
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyCodeView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "signIn"

    @extend_schema(operation_id="verifyCode", request=VerifyCodeSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        sign_in = verify_code(**self.validate_body(VerifyCodeSerializer), now=timezone.now())
        # The reply shows ratings as the user who has just signed in may see them.
        request.user = sign_in.user
        return self.build_response(SignInSerializer, sign_in)


class SignOutView(AuthenticatedView):
    watch_methods = {"POST"}

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        end_session(session=request.auth)
        return Response(status=HTTPStatus.NO_CONTENT)


class MeView(AuthenticatedView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return self.build_response(MeSerializer, request.user)

    @extend_schema(operation_id="updateMe", request=UpdateMeSerializer, responses=MeSerializer)
    def patch(self, request: AuthenticatedRequest) -> Response:
        user = update_profile(user=request.user, **self.validate_body(UpdateMeSerializer))
        return self.build_response(MeSerializer, user)

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class PhotoView(AuthenticatedView):
    @extend_schema(operation_id="setPhoto", request=IMAGE_REQUEST_SCHEMA, responses=MeSerializer)
    def put(self, request: AuthenticatedRequest) -> Response:
        replace_image(request.user.photo, read_image_body(request))
        return self.build_response(MeSerializer, request.user)

    @extend_schema(operation_id="removePhoto", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        replace_image(request.user.photo, None)
        return Response(status=HTTPStatus.NO_CONTENT)


class MatchExportView(AuthenticatedView):
    @extend_schema(operation_id="exportMatches", responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        return HttpResponse(export_matches(request.user), content_type="text/csv; charset=utf-8")
