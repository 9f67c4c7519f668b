from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (8, 8), "green")).save(output, image_format, **options)
    return output.getvalue()
