"""The limits of an import file."""

from zipfile import ZipFile

from lapel.errors import InvalidInputError, TooLargeError

MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 50
MAX_UNCOMPRESSED_MEGABYTES = 500
MAX_ROW_COUNT = 100_000


class TooManyRowsError(InvalidInputError):
    def __init__(self, noun: str = "rows") -> None:
        message = f"This file has too many {noun}. The limit is {MAX_ROW_COUNT:,} {noun}."
        super().__init__("too_many_rows", message, field="file")


def validate_size(size_bytes: int, max_megabytes: int, unit: str = "MB") -> None:
    if size_bytes > max_megabytes * MEGABYTE:
        raise TooLargeError("too_large", f"That’s too large. The limit is {max_megabytes} {unit}.")


def count_filled_rows(archive: ZipFile, path: str) -> int:
    row_count = 0
    remainder = b""
    with archive.open(path) as stream:
        while chunk := stream.read(MEGABYTE):
            *rows, remainder = (remainder[-MEGABYTE:] + chunk).split(b"</row>")
            row_count += sum(b"</v>" in row or b"</is>" in row for row in rows)
    return row_count


def validate_xlsx_archive(archive: ZipFile) -> None:
    """Scan the bytes of each worksheet, because openpyxl can take a minute to reach a limit."""
    uncompressed_bytes = sum(entry.file_size for entry in archive.infolist())
    validate_size(uncompressed_bytes, MAX_UNCOMPRESSED_MEGABYTES, "MB uncompressed")
    sheet_paths = [path for path in archive.namelist() if path.startswith("xl/worksheets/")]
    # One row is the header.
    if any(count_filled_rows(archive, path) > MAX_ROW_COUNT + 1 for path in sheet_paths):
        raise TooManyRowsError
