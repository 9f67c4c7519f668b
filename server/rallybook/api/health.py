from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from rallybook.api.views import PublicView


class HealthSerializer(serializers.Serializer[object]):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return self.build_response(HealthSerializer, {"status": "ok"})
