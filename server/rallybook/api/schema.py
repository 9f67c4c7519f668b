"""drf-spectacular extensions that keep openapi.yaml true to the replies."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes

from rallybook.api.views import AuthenticatedView, PublicView

_ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string"},
        "fields": {
            "type": "object",
            "description": "Messages by dotted path of the request field.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = "rallybook.api.authentication.SessionTokenAuthentication"
    name = "sessionToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not become the description of an operation."""
    return [*get_lib_doc_excludes(), AuthenticatedView, PublicView]


def add_error_responses(result: dict[str, Any], **hook_arguments: object) -> dict[str, Any]:
    """Declare the error reply on every operation."""
    result["components"]["schemas"]["ErrorReply"] = _ERROR_SCHEMA
    result["components"]["responses"] = {
        "ErrorReply": {
            "description": "The request was refused or failed.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorReply"}}},
        },
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/ErrorReply"}
    return result
