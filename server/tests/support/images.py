from io import BytesIO

from PIL import Image


def create_image_bytes(size=(80, 40), image_format="JPEG", mode="RGB", **save_options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()
