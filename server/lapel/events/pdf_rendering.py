"""Renders PDF pages as JPEG images, because Android's WebView cannot display a PDF.

PDFium runs in a subprocess, because a PDF of 2 KB can make it hang, exhaust memory or abort.
"""

import errno
import subprocess
from enum import IntEnum
from pathlib import Path

from lapel.errors import InvalidInputError, TooLargeError
from lapel.subprocesses import run_module

MAX_PAGE_COUNT = 500


class ExitCode(IntEnum):
    SUCCESS = 0
    DAMAGED = 10
    ENCRYPTED = 11
    TOO_MANY_PAGES = 12
    TOO_COMPLEX = 13
    DISK_FULL = 14


def run_subprocess(pdf_path: Path) -> int:
    try:
        process = run_module("lapel.events.pdf_subprocess", str(pdf_path.resolve()))
    except subprocess.TimeoutExpired:
        return ExitCode.TOO_COMPLEX
    # A negative code is a signal: PDFium aborts when an allocation fails.
    return ExitCode.TOO_COMPLEX if process.returncode < 0 else process.returncode


def render_pdf(pdf_path: Path) -> None:
    """Write one image for each page to the directory of `pdf_path`."""
    match run_subprocess(pdf_path):
        case ExitCode.SUCCESS:
            return
        case ExitCode.DAMAGED:
            message = "This PDF is damaged. Export it again and upload the new file."
            raise InvalidInputError("damaged_file", message, field="file")
        case ExitCode.ENCRYPTED:
            message = "This PDF has a password. Remove it and upload the file again."
            raise InvalidInputError("encrypted_file", message, field="file")
        case ExitCode.TOO_MANY_PAGES:
            message = f"Choose a PDF of at most {MAX_PAGE_COUNT} pages."
            raise TooLargeError("too_many_pages", message, field="file")
        case ExitCode.TOO_COMPLEX:
            message = "This PDF is too complex to display. Export a simpler or shorter version."
            raise InvalidInputError("file_too_complex", message, field="file")
        case ExitCode.DISK_FULL:
            raise OSError(errno.ENOSPC, "No space for the page images", str(pdf_path))
        case exit_code:
            raise RuntimeError(f"The PDF subprocess exited with code {exit_code}")
