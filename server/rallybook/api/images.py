"""An image is uploaded as the raw body of a PUT."""

from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request

from rallybook.common.images import MAX_IMAGE_BYTES

IMAGE_REQUEST_SCHEMA = {"application/octet-stream": OpenApiTypes.BINARY}


def read_image_body(request: Request) -> bytes:
    """Read at most one byte past the limit, which is enough for `replace_image` to refuse the image."""
    content: bytes = request.stream.read(MAX_IMAGE_BYTES + 1) if request.stream else b""
    return content
