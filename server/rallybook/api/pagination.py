from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.db.models import QuerySet
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class NextCursorPagination(CursorPagination):
    """Pages a queryset in its own `order_by` order, as `{ results, nextCursor }`.

    The first ordering key must be a non-null field or annotation of the row, and the last must be unique.
    """

    def get_ordering(self, request: Request, queryset: QuerySet[Any], view: APIView | None) -> tuple[str, ...]:
        return tuple(str(key) for key in queryset.query.order_by)

    def get_paginated_response(self, data: object) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)[self.cursor_query_param][0] if next_link else None
        return Response({"results": data, "nextCursor": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "nextCursor"],
            "properties": {"results": schema, "nextCursor": {"type": "string", "nullable": True}},
        }
