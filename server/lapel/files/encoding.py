"""Re-encodes an uploaded image upright, as JPEG without metadata."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from threading import Lock
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from lapel.errors import InvalidInputError, TooLargeError

MAX_MEGAPIXELS = 64
# The WebP decoder keeps four copies of the pixels.
MAX_WEBP_MEGAPIXELS = 24
# JPEG's own limit. Resampling takes memory in proportion to each side.
MAX_SIDE_PIXELS = 65_535
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (640, 640)
JPEG_QUALITY = 82

# Decoding takes up to 600 MB, so a worker decodes one image at a time.
decoding_lock = Lock()


class ImageVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ImageTooLargeError(TooLargeError):
    def __init__(self, limit_text: str) -> None:
        super().__init__("image_too_large", f"Choose a photo of at most {limit_text}.")


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    variants: dict[ImageVariant, bytes]


def check_dimensions(image: Image.Image) -> None:
    max_megapixels = MAX_WEBP_MEGAPIXELS if image.format == "WEBP" else MAX_MEGAPIXELS
    if image.width * image.height > max_megapixels * 1_000_000:
        raise ImageTooLargeError(f"{max_megapixels} megapixels")
    if max(image.size) > MAX_SIDE_PIXELS:
        raise ImageTooLargeError(f"{MAX_SIDE_PIXELS:,} pixels a side")


def apply_orientation(image: Image.Image) -> None:
    # `exif_transpose` serializes the other tags again, and raises if one has the wrong type.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_image(source: BinaryIO) -> Image.Image:
    """Return the pixels of `source`, upright, within `FULL_SIZE` and on a white background."""
    with Image.open(source, formats=ACCEPTED_FORMATS) as image:
        check_dimensions(image)
        image.thumbnail(FULL_SIZE)
        apply_orientation(image)
        upright_image = image.convert("RGBA")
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
        with decoding_lock:
            image = decode_image(source)
    except Image.DecompressionBombError:
        raise ImageTooLargeError(f"{MAX_MEGAPIXELS} megapixels") from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            "invalid_image", "Choose a JPEG, PNG, WebP or GIF image.", field="file"
        ) from None
    variants = {
        ImageVariant.FULL: encode_jpeg(image, FULL_SIZE),
        ImageVariant.THUMBNAIL: encode_jpeg(image, THUMBNAIL_SIZE),
    }
    return EncodedImage(image.width, image.height, variants)
