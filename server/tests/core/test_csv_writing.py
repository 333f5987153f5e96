import csv
import io

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from lapel.csv_writing import serialize_csv, serialize_csv_rows, unescape_cell


def write_and_read_cell(value):
    return next(csv.reader(io.StringIO(serialize_csv_rows([[value]]), newline="")))[0]


def test_file_starts_with_utf8_byte_order_mark():
    assert serialize_csv(["Name"], []).encode() == b"\xef\xbb\xbfName\r\n"


@pytest.mark.parametrize("text", ["=1+1", "+1 202 555 0142", "-2", "@SUM(A1)", "\tx", " =1", "＝1"])
def test_formula_gets_leading_apostrophe(text):
    assert write_and_read_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["004218", "442079460958"])
def test_digits_that_excel_would_alter_get_leading_apostrophe(text):
    assert write_and_read_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["4218", "'t Hooft", "Smith-Jones", 'Larch, "Co"\nLondon'])
def test_plain_text_is_unchanged(text):
    assert write_and_read_cell(text) == text


def test_negative_number_is_not_escaped():
    assert write_and_read_cell(-180) == "-180"


def test_none_is_empty_cell():
    assert write_and_read_cell(None) == ""


@seed(1)
@settings(deadline=None)
@given(st.text(alphabet="'=+-@ \t\r\n\",;0aé"))
def test_unescape_restores_any_text(text):
    assert unescape_cell(write_and_read_cell(text)) == text
