"""Each way of saving a file gives the same member, or a message that names the cause."""

from datetime import date

import hypothesis
import pytest
from hypothesis import strategies as st
from pydantic import TypeAdapter

from lapel.imports.members.parsing import MAX_PLAIN_EMAIL_LENGTH, parse_email, parse_member_number
from lapel.schemas import EmailAddress
from tests.support.imports import (
    EMAIL,
    MEMBER_ROW,
    fetch_member,
    get_row_errors,
    import_members,
    post_members,
)
from tests.support.spreadsheets import create_csv_bytes, create_xls_bytes, create_xlsx_bytes

EMAIL_ADAPTER = TypeAdapter(EmailAddress)
HEADER, ROW = list(MEMBER_ROW), list(MEMBER_ROW.values())
DATES = [date(2019, 4, 21), date(2041, 4, 30)]
SPLIT_NAME_LINE = create_csv_bytes([["Zoë", "Bjørnstad", *ROW[1:]]])
FILES = {
    "semicolons": create_csv_bytes([HEADER, ROW], delimiter=";"),
    "utf-16 with tabs": create_csv_bytes([HEADER, ROW], delimiter="\t", encoding="utf-16"),
    "windows-1252": create_csv_bytes([HEADER, ROW], encoding="cp1252"),
    "byte order mark": create_csv_bytes([HEADER, ROW], encoding="utf-8-sig"),
    "old mac line ends": create_csv_bytes([HEADER, ROW]).replace(b"\r\n", b"\r"),
    "title and empty rows": create_csv_bytes([["Members, May"], [], HEADER, [" "], ROW, [""] * 7]),
    "letter case": create_csv_bytes([map(str.upper, HEADER), [ROW[0], EMAIL.upper(), *ROW[2:]]]),
    "padding": create_csv_bytes([HEADER, [f" {cell}\xa0\0" for cell in ROW]]),
    "xlsx with a cover sheet": create_xlsx_bytes(
        [["Read me"]], [HEADER, [*ROW[:3], 412, "Fellow", *DATES]], number_formats={"D2": "00000"}
    ),
    "xls": create_xls_bytes([HEADER, [*ROW[:5], *DATES]]),
    "wild apricot": b"First name,Last name,e-Mail,Organization,User ID,Membership level,"
    b"Member since,Renewal due,Renewal date last changed\n" + SPLIT_NAME_LINE,
    "civicrm": b"Do Not Email,First Name,Last Name,Email,Current Employer,Membership ID,"
    b"Membership Type,Member Since,Membership Expiration Date\n1," + SPLIT_NAME_LINE,
    "tendenci": b"first_name,last_name,email,company,member_number,membership_type,join_dt,"
    b"expire_dt\n" + SPLIT_NAME_LINE,
}


@pytest.mark.parametrize("variant", FILES)
async def test_file_variant_gives_the_same_member(staff_client, variant):
    response = await post_members(staff_client, FILES[variant])

    assert response.json()["rowErrors"] == []
    assert (await fetch_member(staff_client)).items() >= MEMBER_ROW.items()


async def test_utf_8_that_is_also_valid_windows_1252_is_read_as_utf_8(staff_client):
    await post_members(staff_client, f"Name,Email\nЕлена,{EMAIL}".encode())

    assert (await fetch_member(staff_client))["name"] == "Елена"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"email": ""}, "The email address is missing"),
        ({"email": "ann@example"}, "“ann@example” isn’t an email address"),
        ({"email": "ann@office.local"}, "“ann@office.local” isn’t an email address"),
        ({"email": EMAIL.upper()}, "Same email address as row 2"),
        ({"expiryDate": "31/02/2027"}, "“31/02/2027” isn’t a date"),
        ({"expiryDate": ""}, "The expiry date is missing. For a lifetime member, enter “Never”"),
        ({"memberNumber": "00412"}, f"Member number 00412 belongs to {EMAIL}"),
        (
            {"memberNumber": "1.23457E+11"},
            "The member number was rounded to “1.23457E+11”. Format its column as text",
        ),
        ({"name": "x" * 101}, "The name is longer than 100 characters"),
    ],
)
async def test_invalid_row_is_skipped_with_its_cause(staff_client, values, expected_message):
    invalid_row = {"email": "ann@example.org", "memberNumber": "2"} | values

    report = await import_members(staff_client, {}, invalid_row)

    assert report["createdCount"] == 1
    assert get_row_errors(report) == {3: expected_message}
    assert await fetch_member(staff_client, "ann@example.org") is None


@pytest.mark.parametrize(
    ("text", "expected_number"), [("1412.0", "1412"), ("1,412", "1412"), ("14.012", "14.012")]
)
def test_number_format_is_removed_from_a_member_number(text, expected_number):
    assert parse_member_number(text) == expected_number


async def test_row_numbers_count_title_and_empty_rows(staff_client):
    response = await post_members(staff_client, b"Members\n\nName,Email\n\nAnn,\n")

    assert list(get_row_errors(response.json())) == [5]


async def test_unquoted_comma_is_a_row_error(staff_client):
    response = await post_members(staff_client, b"Email,Company,Phone\na@example.org,A, Inc.,1\n")

    assert "more cells than the header" in get_row_errors(response.json())[2]


async def test_ambiguous_date_column_asks_for_the_order(staff_client):
    response = await post_members(staff_client, f"Email,Expires\n{EMAIL},01/04/2041".encode())

    assert response.json()["code"] == "date_order_required"
    assert "row 2 is either Apr 1, 2041 or Jan 4, 2041" in response.json()["message"]


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [("day_first", "2041-04-01"), ("month_first", "2041-01-04")]
)
async def test_chosen_date_order_is_applied(staff_client, date_order, expected_date):
    await import_members(staff_client, {"expiryDate": "01/04/2041"}, dateOrder=date_order)

    assert (await fetch_member(staff_client))["expiryDate"] == expected_date


async def test_one_unambiguous_date_decides_for_its_column(staff_client):
    other_row = {"email": "ann@example.org", "memberNumber": "2", "expiryDate": "12/31/2041"}

    await import_members(staff_client, {"expiryDate": "01/04/2041"}, other_row)

    assert (await fetch_member(staff_client))["expiryDate"] == "2041-01-04"


@pytest.mark.parametrize("create_file", [create_csv_bytes, create_xlsx_bytes])
async def test_unrecognized_email_column_returns_the_columns(staff_client, create_file):
    response = await post_members(staff_client, create_file([["Nom", "Courriel"], ["Zoë", EMAIL]]))

    assert response.status_code == 422
    assert response.json()["layout"]["columns"][1] == {"name": "Courriel", "sampleValue": EMAIL}


async def test_column_mapping_replaces_and_omits_columns(staff_client):
    column_mapping = {"company": "Firma", "name": ""}

    await import_members(staff_client, {"Firma": "Nordbank"}, columnMapping=column_mapping)

    member = await fetch_member(staff_client)
    assert (member["company"], member["name"]) == ("Nordbank", "")


async def test_file_without_a_header_keeps_its_first_row(staff_client):
    await post_members(staff_client, f"Zoë,{EMAIL}".encode(), columnMapping={"email": "Column 2"})

    assert await fetch_member(staff_client) is not None


@hypothesis.settings(deadline=None, suppress_health_check=[hypothesis.HealthCheck.too_slow])
@hypothesis.given(
    st.from_regex(
        r"[aZ9_+-]+(\.[aZ9_+-]+)?@([xnA0]+(-[xnA0]+)?\.)+(org|DE)", fullmatch=True
    ).filter(lambda email: len(email) <= MAX_PLAIN_EMAIL_LENGTH)
)
def test_plain_address_is_stored_as_sign_in_normalizes_it(email):
    assert parse_email(email) == EMAIL_ADAPTER.validate_python(email)
