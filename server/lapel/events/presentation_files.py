"""Validates an uploaded presentation, and writes its file and page images to one directory."""

import os
import shutil
import zipfile
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from lapel.errors import InvalidInputError
from lapel.events.pdf_rendering import render_pdf
from lapel.files.encoding import ImageVariant, reencode_image

# The PDF format allows other bytes before its signature.
HEADER_LENGTH = 1024
PDF_SIGNATURE = b"%PDF-"
IMAGE_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG", b"GIF8", b"RIFF")
ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

OPEN_XML_MIME_TYPES = {
    "pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    "docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
OFFICE_MIME_TYPES = OPEN_XML_MIME_TYPES | {
    "ppt": "application/vnd.ms-powerpoint",
    "doc": "application/msword",
    "xls": "application/vnd.ms-excel",
}


@dataclass(frozen=True)
class StoredFile:
    mime_type: str
    file_extension: str
    page_count: int
    download_size_bytes: int


def get_original_name(file_extension: str) -> str:
    return f"presentation.{file_extension}"


def get_page_name(page_number: int) -> str:
    return f"page-{page_number}.jpg"


def copy_to_path(source: BinaryIO, path: Path) -> int:
    """Write all of `source` to `path` durably, and return the byte count."""
    source.seek(0)
    with path.open("wb") as file:
        shutil.copyfileobj(source, file)
        file.flush()
        os.fsync(file.fileno())
        return file.tell()


def write_pdf(source: BinaryIO, directory: Path) -> StoredFile:
    pdf_path = directory / get_original_name("pdf")
    copy_to_path(source, pdf_path)
    render_pdf(pdf_path)
    page_sizes = [path.stat().st_size for path in directory.glob("*.jpg")]
    return StoredFile("application/pdf", "pdf", len(page_sizes), sum(page_sizes))


def write_image(source: BinaryIO, directory: Path) -> StoredFile:
    jpeg = BytesIO(reencode_image(source).variants[ImageVariant.FULL])
    copy_to_path(jpeg, directory / get_original_name("jpg"))
    size_bytes = copy_to_path(jpeg, directory / get_page_name(1))
    return StoredFile("image/jpeg", "jpg", page_count=1, download_size_bytes=size_bytes)


def write_office_file(source: BinaryIO, directory: Path, file_extension: str) -> StoredFile:
    header = source.read(HEADER_LENGTH)
    if file_extension in OPEN_XML_MIME_TYPES:
        # Office saves an encrypted Open XML file as a compound file, not as a ZIP archive.
        is_readable = header.startswith(ZIP_SIGNATURE) and zipfile.is_zipfile(source)
    else:
        is_readable = header.startswith(COMPOUND_FILE_SIGNATURE)
    if not is_readable:
        message = "This file is damaged or has a password. Export it as a PDF and upload that."
        raise InvalidInputError("damaged_file", message, field="file")

    size_bytes = copy_to_path(source, directory / get_original_name(file_extension))
    mime_type = OFFICE_MIME_TYPES[file_extension]
    return StoredFile(mime_type, file_extension, page_count=0, download_size_bytes=size_bytes)


def write_presentation_files(source: BinaryIO, file_name: str, directory: Path) -> StoredFile:
    """Recognize an Office file by the extension of `file_name`, and other files by content."""
    file_extension = file_name.rpartition(".")[2].lower()
    header = source.read(HEADER_LENGTH)
    source.seek(0)
    directory.mkdir(parents=True)

    if file_extension in OFFICE_MIME_TYPES:
        return write_office_file(source, directory, file_extension)
    if header.startswith(IMAGE_SIGNATURES):
        return write_image(source, directory)
    if PDF_SIGNATURE in header:
        return write_pdf(source, directory)
    message = "Choose a PDF, an image, or a PowerPoint, Word or Excel file."
    raise InvalidInputError("unsupported_file", message, field="file")
