"""An image is uploaded as the raw body of a PUT, and returned as a URL."""

from django.core.files.storage import default_storage
from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request

from rallybook.common.images import MAX_IMAGE_BYTES

IMAGE_REQUEST_SCHEMA = {"application/octet-stream": OpenApiTypes.BINARY}


def read_image_body(request: Request) -> bytes:
    """Read at most one byte past the limit, which is enough for `replace_image` to refuse the image."""
    content: bytes = request.stream.read(MAX_IMAGE_BYTES + 1) if request.stream else b""
    return content


def build_image_url(request: Request, name: str | None) -> str | None:
    """Return what an ImageField serialises for the stored file `name`."""
    return request.build_absolute_uri(default_storage.url(name)) if name else None
