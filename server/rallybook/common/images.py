"""Stores an uploaded picture as a small square JPEG."""

from io import BytesIO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.fields.files import FieldFile
from PIL import Image, ImageOps

from rallybook.common.errors import InvalidInputError, PayloadTooLargeError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
STORED_IMAGE_SIZE = 512

_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
_JPEG_QUALITY = 85


class InvalidImageError(InvalidInputError):
    code = "invalid_image"
    message = "The body must be a JPEG, PNG, WebP or GIF image."


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"
    message = f"The image must not exceed {MAX_IMAGE_BYTES} bytes or {MAX_IMAGE_PIXELS} pixels."


def replace_image(image_file: FieldFile, content: bytes | None) -> None:
    """Store `content` in a model's image field, or clear the field if it is None. The previous file is deleted."""
    jpeg = None if content is None else convert_image(content)
    with transaction.atomic():
        delete_image_on_commit(image_file)
        if jpeg is None:
            setattr(image_file.instance, image_file.field.name, "")
        else:
            # A new name each time, so that no cache serves the previous picture and no URL can be guessed.
            image_file.save(f"{uuid4().hex}.jpg", ContentFile(jpeg), save=False)
        image_file.instance.save(update_fields=[image_file.field.name])


def delete_image_on_commit(image_file: FieldFile) -> None:
    """Call this before deleting a row, because Django leaves its files in storage."""
    if name := image_file.name:
        transaction.on_commit(lambda: image_file.storage.delete(name), robust=True)


def convert_image(content: bytes) -> bytes:
    """Return an upright, centre-cropped JPEG with no metadata."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    try:
        square = _decode_square(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    # Only the pixels reach the new image, and transparent ones become white.
    canvas = Image.new("RGB", square.size, "white")
    canvas.paste(square, mask=square)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=_JPEG_QUALITY)
    return output.getvalue()


def _decode_square(content: bytes) -> Image.Image:
    size = (STORED_IMAGE_SIZE, STORED_IMAGE_SIZE)
    with Image.open(BytesIO(content), formats=_ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError
        # A JPEG is then decoded at a reduced scale, which bounds the time and memory that it takes.
        image.draft("RGB", size)
        ImageOps.exif_transpose(image, in_place=True)
        return ImageOps.fit(image.convert("RGBA"), size)
