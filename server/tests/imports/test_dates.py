from datetime import date

import pytest

from lapel.imports.dates import parse_date
from lapel.imports.errors import InvalidRowError
from lapel.imports.schemas import DateOrder


@pytest.mark.parametrize(
    "text",
    [
        *["2031-04-21", "2031/4/21", "20310421", "21.04.2031", "4/21/2031", "4/21/31", "47959"],
        *["21 Apr 2031", "21-APR-31", "April 21st, 2031", "Monday, 21 April 2031"],
        *["2031-04-21 23:59:59", "2031-04-21T23:59:59-05:00", "4/21/2031 11:59 PM"],
    ],
)
def test_date_spelling_is_read(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2031, 4, 21)


@pytest.mark.parametrize(
    "text",
    ["2031-04-31", "31/04/31", "April 2031", "2031", "soon", "0001-01-01", "1/1/" + "9" * 30],
)
def test_impossible_or_partial_date_is_rejected(text):
    with pytest.raises(InvalidRowError, match="isn’t a date"):
        parse_date(text, DateOrder.DAY_FIRST)
