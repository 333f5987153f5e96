"""Renders PDF pages as JPEG images, because Android's WebView cannot display a PDF.

PDFium is not thread-safe. Use this module from one thread only. It closes each PDFium object
explicitly, because the garbage collector would close it from any thread.
"""

from collections.abc import Generator
from contextlib import closing
from pathlib import Path

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from lapel.errors import InvalidInputError, TooLargeError
from lapel.files.encoding import encode_jpeg

MAX_PAGE_COUNT = 500
MAX_PAGE_WIDTH_PIXELS = 1600
MAX_PAGE_HEIGHT_PIXELS = 2400


def render_page(page: pypdfium2.PdfPage) -> bytes:
    """Scale `page` to the maximum image size, so that its declared size cannot exhaust memory."""
    width, height = page.get_size()
    scale = min(MAX_PAGE_WIDTH_PIXELS / width, MAX_PAGE_HEIGHT_PIXELS / height)
    with closing(page.render(scale=scale)) as bitmap:
        return encode_jpeg(bitmap.to_pil(), (MAX_PAGE_WIDTH_PIXELS, MAX_PAGE_HEIGHT_PIXELS))


def render_pages(pdf_path: Path) -> Generator[bytes, None, None]:
    try:
        with closing(pypdfium2.PdfDocument(pdf_path)) as document:
            if len(document) > MAX_PAGE_COUNT:
                message = f"Choose a PDF of at most {MAX_PAGE_COUNT} pages."
                raise TooLargeError("too_many_pages", message, field="file")
            for page in document:
                with closing(page):
                    yield render_page(page)
    except (pypdfium2.PdfiumError, ArithmeticError, ValueError) as error:
        if getattr(error, "err_code", None) in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            message = "This PDF has a password. Remove it and upload the file again."
            raise InvalidInputError("encrypted_file", message, field="file") from None
        message = "This PDF is damaged. Export it again and upload the new file."
        raise InvalidInputError("damaged_file", message, field="file") from None
