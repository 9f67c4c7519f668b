import pytest
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from rallybook.common.images import MAX_IMAGE_BYTES
from rallybook.common.tests.images import encode_image


def put_photo(client, content):
    return client.put("/me/photo", content, content_type="application/octet-stream")


def open_photo(user):
    user.refresh_from_db()
    return Image.open(user.photo)


def test_photo_is_stored_as_a_small_square(user, api_client):
    reply = put_photo(api_client, encode_image(Image.effect_noise((2400, 1600), 64), quality=95)).json()

    assert open_photo(user).size == (512, 512)
    assert reply["photoUrl"].endswith(user.photo.name)


def test_photo_is_rotated_upright(user, api_client):
    sideways = Image.new("RGB", (100, 100), "white")
    sideways.paste("black", (0, 0, 50, 100))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    put_photo(api_client, encode_image(sideways, exif=exif))

    photo = open_photo(user).convert("L")
    assert [photo.getpixel(point) < 128 for point in ((500, 10), (10, 500))] == [True, False]


def test_metadata_is_removed(user, api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    put_photo(api_client, encode_image(exif=exif, comment="private", xmp=b"private"))

    user.refresh_from_db()
    assert b"private" not in user.photo.read()


def test_transparency_becomes_white(user, api_client):
    put_photo(api_client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert open_photo(user).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("build_content", "status", "code"),
    [
        (lambda: b"", 400, "invalid_image"),
        (lambda: b"<svg></svg>", 400, "invalid_image"),
        (lambda: encode_image(Image.effect_noise((200, 200), 64))[:2000], 400, "invalid_image"),
        (lambda: encode_image().ljust(MAX_IMAGE_BYTES + 1), 413, "image_too_large"),
        (lambda: encode_image(Image.new("1", (7100, 7100)), "PNG"), 413, "image_too_large"),
    ],
    ids=["empty", "unsupported format", "truncated", "too many bytes", "too many pixels"],
)
def test_refused_image_keeps_the_previous_photo(api_client, build_content, status, code):
    photo_url = put_photo(api_client, encode_image()).json()["photoUrl"]

    response = put_photo(api_client, build_content())

    assert (response.status_code, response.json()["code"]) == (status, code)
    assert api_client.get("/me").json()["photoUrl"] == photo_url


@pytest.mark.parametrize("is_replaced", [True, False], ids=["replaced", "removed"])
def test_previous_file_is_deleted(user, api_client, is_replaced, django_capture_on_commit_callbacks):
    put_photo(api_client, encode_image())
    user.refresh_from_db()

    with django_capture_on_commit_callbacks(execute=True):
        put_photo(api_client, encode_image()) if is_replaced else api_client.delete("/me/photo")

    assert not default_storage.exists(user.photo.name)
    assert (api_client.get("/me").json()["photoUrl"] is not None) == is_replaced
