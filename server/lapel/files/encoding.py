"""Re-encodes an uploaded image upright, as JPEG without metadata."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from lapel.errors import InvalidInputError, TooLargeError

MAX_MEGAPIXELS = 64
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 82


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ImageTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(
            "image_too_large", f"Choose a photo of at most {MAX_MEGAPIXELS} megapixels."
        )


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    variants: dict[ImageVariant, bytes]


def decode_image(source: BinaryIO) -> Image.Image:
    """Return the pixels of `source`, upright, within `FULL_SIZE` and on a white background."""
    with Image.open(source, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise ImageTooLargeError
        image.thumbnail(FULL_SIZE)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    return opaque_image


def encode_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail(max_size)
    buffer = BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def reencode_image(source: BinaryIO) -> EncodedImage:
    try:
        image = decode_image(source)
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            "invalid_image", "Choose a JPEG, PNG, WebP or GIF image.", field="file"
        ) from None
    variants = {
        ImageVariant.FULL: encode_jpeg(image, FULL_SIZE),
        ImageVariant.THUMBNAIL: encode_jpeg(image, THUMBNAIL_SIZE),
    }
    return EncodedImage(image.width, image.height, variants)
