"""Refuses an XLSX archive whose content would exhaust memory, before openpyxl parses it.

openpyxl streams a worksheet by rows. It holds each row, and all shared strings and styles.
"""

import re
from zipfile import ZipFile, ZipInfo

from lapel.errors import TooLargeError

MEGABYTE = 1024 * 1024
MAX_UNCOMPRESSED_MEGABYTES = 500
MAX_SHARED_STRING_MEGABYTES = 100
MAX_ELEMENT_MEGABYTES = 8
PARSED_ENTRY_NAME = re.compile(r"worksheets/|sharedStrings|styles|workbook|Content_Types|docProps")
# The ends of the closing tags of a row and a shared string, with or without a namespace prefix.
ELEMENT_ENDS = (b"row>", b"si>")


def require_size(size_bytes: int, max_megabytes: int, description: str) -> None:
    if size_bytes > max_megabytes * MEGABYTE:
        message = f"That’s too large. The limit is {max_megabytes} MB {description}."
        raise TooLargeError("too_large", message)


def check_element_sizes(archive: ZipFile, entry: ZipInfo) -> None:
    with archive.open(entry) as stream:
        while chunk := stream.read(MAX_ELEMENT_MEGABYTES * MEGABYTE + 1):
            if not any(end in chunk for end in ELEMENT_ENDS):
                require_size(len(chunk), MAX_ELEMENT_MEGABYTES, "for one row or for formatting")


def check_archive_limits(archive: ZipFile) -> None:
    entries = archive.infolist()
    total_bytes = sum(entry.file_size for entry in entries)
    string_bytes = sum(entry.file_size for entry in entries if "sharedStrings" in entry.filename)
    require_size(total_bytes, MAX_UNCOMPRESSED_MEGABYTES, "uncompressed")
    require_size(string_bytes, MAX_SHARED_STRING_MEGABYTES, "of text")
    for entry in entries:
        if PARSED_ENTRY_NAME.search(entry.filename):
            check_element_sizes(archive, entry)


def count_filled_rows(archive: ZipFile, path: str) -> int:
    row_count = 0
    remainder = b""
    with archive.open(path) as stream:
        while chunk := stream.read(MEGABYTE):
            *rows, remainder = (remainder[-MEGABYTE:] + chunk).split(b"</row>")
            row_count += sum(b"</v>" in row or b"</is>" in row for row in rows)
    return row_count


def count_largest_sheet_rows(archive: ZipFile) -> int:
    """Scan the bytes of each worksheet, because openpyxl takes seconds to reach the row limit."""
    paths = [path for path in archive.namelist() if path.startswith("xl/worksheets/")]
    return max((count_filled_rows(archive, path) for path in paths), default=0)
