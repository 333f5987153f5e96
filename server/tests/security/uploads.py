"""A valid file for each kind of upload."""

from io import BytesIO

from openpyxl import Workbook

from tests.support.agenda import create_pptx_bytes
from tests.support.images import create_image_bytes


def create_member_workbook():
    workbook, buffer = Workbook(), BytesIO()
    workbook.active.append(["Email", "Name"])
    workbook.active.append(["ines@example.org", "Ines Duarte"])
    workbook.save(buffer)
    return buffer.getvalue()


UPLOADS = {
    "agenda.csv": b"Title,Date,Start,End\nKeynote,2031-03-18,9:00,10:00\n",
    "members.xlsx": create_member_workbook(),
    "photo.gif": create_image_bytes(image_format="GIF"),
    "photo.jpg": create_image_bytes(),
    "photo.png": create_image_bytes(image_format="PNG"),
    "slides.pptx": create_pptx_bytes(),
}
