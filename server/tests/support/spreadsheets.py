"""Small CSV, XLSX and XLS files."""

import csv
import io
import struct
from datetime import date

import openpyxl

XLS_EPOCH = date(1899, 12, 30)
XLS_SECTOR_COUNT = 8
END_OF_CHAIN, FAT_SECTOR = -2, -3


def create_csv_bytes(rows, *, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def read_csv_response(response):
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def create_xlsx_bytes(*sheets, number_formats=None):
    """`number_formats` maps cell names of the last sheet, such as "B2", to a format."""
    workbook = openpyxl.Workbook()
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    for cell_name, number_format in (number_formats or {}).items():
        worksheet[cell_name].number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def pack_biff_record(record_type, layout="", *values):
    data = struct.pack(f"<{layout}", *values)
    return struct.pack("<HH", record_type, len(data)) + data


def pack_biff_cell(row_index, column_index, value):
    if isinstance(value, str):
        text = value.encode("utf-16-le")
        layout = f"4HB{len(text)}s"
        return pack_biff_record(0x204, layout, row_index, column_index, 0, len(value), 1, text)
    style_index, number = (1, (value - XLS_EPOCH).days) if isinstance(value, date) else (0, value)
    return pack_biff_record(0x203, "3Hd", row_index, column_index, style_index, number)


def pack_biff_workbook(rows):
    end_record = pack_biff_record(0x0A)
    general_style, date_style = (pack_biff_record(0xE0, "HH16x", 0, key) for key in (0, 14))
    start = pack_biff_record(0x809, "HH12x", 0x600, 0x05) + general_style + date_style
    sheet_offset = len(start + end_record) + struct.calcsize("<HHI2xBxs")
    sheet_entry = pack_biff_record(0x85, "I2xBxs", sheet_offset, 1, b"A")
    cells = b"".join(
        pack_biff_cell(row_index, column_index, value)
        for row_index, row in enumerate(rows)
        for column_index, value in enumerate(row)
    )
    sheet = pack_biff_record(0x809, "HH12x", 0x600, 0x10) + cells + end_record
    return start + sheet_entry + end_record + sheet


def pack_directory_entry(name, entry_type, child_index, first_sector, size):
    encoded_name = f"{name}\0".encode("utf-16-le")
    values = [encoded_name, len(encoded_name), entry_type, -1, -1, child_index, first_sector, size]
    return struct.pack("<64sHBx3i36xii4x", *values)


def create_xls_bytes(rows):
    """Return an Excel 97 file: a compound file with one BIFF8 stream of at most 4 KB."""
    signature = bytes.fromhex("d0cf11e0a1b11ae1")
    header_values = [0x3E, 3, 0xFFFE, 9, 6, 1, 1, 0, 4096, END_OF_CHAIN, 0, END_OF_CHAIN, 0, 0]
    header = struct.pack("<8s16x5H10x9i", signature, *header_values)
    chain = [FAT_SECTOR, END_OF_CHAIN, *range(3, 2 + XLS_SECTOR_COUNT), END_OF_CHAIN]
    allocation_table = struct.pack(f"<{len(chain)}i", *chain)
    stream = pack_biff_workbook(rows).ljust(XLS_SECTOR_COUNT * 512, b"\0")
    root_entry = pack_directory_entry("Root Entry", 5, 1, END_OF_CHAIN, 0)
    stream_entry = pack_directory_entry("Workbook", 2, -1, 2, len(stream))
    directory = (root_entry + stream_entry).ljust(512, b"\0")
    return header.ljust(512, b"\xff") + allocation_table.ljust(512, b"\xff") + directory + stream
