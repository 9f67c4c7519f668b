"""Base views. A handler validates its input, makes one call and serialises the result."""

from collections.abc import Collection
from http import HTTPStatus
from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from rallybook.accounts.models import Session, User
from rallybook.api.pagination import NextCursorPagination
from rallybook.common.errors import InvalidInputError

SerializerClass = type[BaseSerializer[Any]]


class AuthenticatedRequest(Request):
    """The type of `request` in the handlers of an AuthenticatedView."""

    user: User
    auth: Session


class BaseView(APIView):
    def validate_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """Return the validated request body, keyed by each field's `source`."""
        return self._validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        """Return the validated query parameters, keyed by each field's `source`."""
        return self._validate_data(serializer_class, self.request.query_params)

    def build_response(
        self, serializer_class: SerializerClass, instance: object, status: HTTPStatus = HTTPStatus.OK
    ) -> Response:
        return Response(serializer_class(instance, context=self.get_serializer_context()).data, status=status)

    def get_serializer_context(self) -> dict[str, object]:
        return {"request": self.request}

    def _validate_data(self, serializer_class: SerializerClass, data: object) -> dict[str, Any]:
        serializer = serializer_class(data=data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class PublicView(BaseView):
    """Needs no session, and ignores a stale token."""

    authentication_classes = ()
    permission_classes = ()


class AuthenticatedView(BaseView):
    """Needs a phone session. `watch_methods = {"GET"}` also admits a watch session to those methods."""

    request: AuthenticatedRequest
    watch_methods: Collection[str] = ()


class PaginatedView(AuthenticatedView):
    pagination_class = NextCursorPagination
    page_size = 50

    def build_page_response(self, serializer_class: SerializerClass, queryset: QuerySet[Any]) -> Response:
        paginator = self.pagination_class()
        paginator.page_size = self.page_size
        try:
            rows = paginator.paginate_queryset(queryset, self.request, self)
        except (NotFound, ValidationError, ValueError, DataError) as error:
            raise InvalidInputError(fields={"cursor": ["Must be the nextCursor of a previous page."]}) from error
        serializer = serializer_class(rows, many=True, context=self.get_serializer_context())
        return paginator.get_paginated_response(serializer.data)
