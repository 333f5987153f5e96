"""The program that `render_pdf` runs. It writes the page images beside the PDF in its argument."""

import resource
import sys
from contextlib import closing
from io import BytesIO
from pathlib import Path

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from lapel.errors import is_disk_full
from lapel.events.pdf_rendering import MAX_PAGE_COUNT, RENDER_TIMEOUT_SECONDS, ExitCode
from lapel.events.presentation_files import copy_to_path, get_page_name
from lapel.files.encoding import encode_jpeg

MAX_PAGE_WIDTH_PIXELS = 1600
MAX_PAGE_HEIGHT_PIXELS = 2400
MAX_ADDRESS_SPACE_BYTES = 1024**3


def lower_resource_limit(resource_id: int, limit: int) -> None:
    current_limit, _ = resource.getrlimit(resource_id)
    if current_limit == resource.RLIM_INFINITY or current_limit > limit:
        resource.setrlimit(resource_id, (limit, limit))


def limit_resources() -> None:
    lower_resource_limit(resource.RLIMIT_CORE, 0)
    # The CPU limit also applies after the worker that enforces the timeout is killed.
    lower_resource_limit(resource.RLIMIT_CPU, RENDER_TIMEOUT_SECONDS)
    if sys.platform == "linux":
        lower_resource_limit(resource.RLIMIT_AS, MAX_ADDRESS_SPACE_BYTES)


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
