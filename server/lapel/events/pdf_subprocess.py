"""The program that `render_pdf` runs. It writes the page images beside the PDF in its argument."""

import sys
from contextlib import closing
from io import BytesIO
from pathlib import Path

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from lapel.errors import is_disk_full
from lapel.events.pdf_rendering import MAX_PAGE_COUNT, ExitCode
from lapel.events.presentation_files import copy_to_path, get_page_name
from lapel.files.encoding import encode_jpeg
from lapel.subprocesses import limit_resources

MAX_PAGE_WIDTH_PIXELS = 1600
MAX_PAGE_HEIGHT_PIXELS = 2400


def render_page(page: pypdfium2.PdfPage) -> bytes:
    """Scale `page` to the maximum image size, so that its declared size cannot exhaust memory."""
    width, height = page.get_size()
    scale = min(MAX_PAGE_WIDTH_PIXELS / width, MAX_PAGE_HEIGHT_PIXELS / height)
    with closing(page.render(scale=scale)) as bitmap:
        return encode_jpeg(bitmap.to_pil(), (MAX_PAGE_WIDTH_PIXELS, MAX_PAGE_HEIGHT_PIXELS))


def write_page_images(pdf_path: Path) -> ExitCode:
    with closing(pypdfium2.PdfDocument(pdf_path)) as document:
        if len(document) > MAX_PAGE_COUNT:
            return ExitCode.TOO_MANY_PAGES
        for page_number, page in enumerate(document, start=1):
            with closing(page):
                page_image = render_page(page)
            copy_to_path(BytesIO(page_image), pdf_path.with_name(get_page_name(page_number)))
    return ExitCode.SUCCESS


def main(pdf_path: Path) -> ExitCode:
    limit_resources()
    try:
        return write_page_images(pdf_path)
    except (pypdfium2.PdfiumError, ArithmeticError, ValueError) as error:
        is_encrypted = getattr(error, "err_code", None) in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY)
        return ExitCode.ENCRYPTED if is_encrypted else ExitCode.DAMAGED
    except MemoryError:
        return ExitCode.TOO_COMPLEX
    except OSError as error:
        if is_disk_full(error):
            return ExitCode.DISK_FULL
        raise


if __name__ == "__main__":
    sys.exit(main(Path(sys.argv[1])))
