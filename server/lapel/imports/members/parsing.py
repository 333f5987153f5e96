"""Turns a member file into validated records, without the database."""

import re
from datetime import date
from typing import NamedTuple

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import validate_email

from lapel.imports.dates import parse_date
from lapel.imports.errors import InvalidRowError
from lapel.imports.members.fields import MEMBER_FIELDS
from lapel.imports.parsing import ParsedFile
from lapel.imports.schemas import DateOrder, ImportOptions
from lapel.imports.sheets import normalize_encoding
from lapel.imports.tables import TableRow, determine_date_order, read_table
from lapel.imports.text import normalize_keyword, quote_text, validate_length

# Stands for the absent expiry date of a lifetime membership, so that it compares as the latest.
LIFETIME = date.max
LIFETIME_KEYWORDS = {"never", "lifetime", "life", "noexpiry", "neverexpires"}
# CiviCRM and Tendenci leave the expiry date of such a tier empty.
LIFETIME_TIER = re.compile(r"\blife(time)?\b(?: member(ship)?)?$", re.IGNORECASE)
NON_MEMBER_STATUSES = {
    *["suspended", "pendingnew", "pending", "cancelled", "canceled", "deceased"],
    *["archive", "archived", "disapproved"],
}
PLAIN_EMAIL = re.compile(
    r"[\w+-]+(\.[\w+-]+)*@([a-z\d]+(-[a-z\d]+)*\.)+(?P<top_level_domain>[a-z]{2,})",
    re.ASCII | re.IGNORECASE,
)
MAX_PLAIN_EMAIL_LENGTH = 64
FORMATTED_INTEGER = re.compile(r"(?P<digits>\d+|\d{1,3}(,\d{3})+)(\.00?)?")
ROUNDED_INTEGER = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)


class Profile(NamedTuple):
    email: str
    name: str
    title: str | None
    company: str | None
    phone: str | None


class MembershipRecord(NamedTuple):
    """An empty or None value is one that the file does not give."""

    member_number: str
    tier_name: str
    start_date: date | None
    expiry_date: date | None


class MemberRecord(NamedTuple):
    row_number: int
    profile: Profile
    has_full_name: bool
    membership: MembershipRecord | None


def parse_email(text: str) -> str:
    """Return what `EmailAddress` would. A plain address skips its slow IDNA validation."""
    if not text:
        raise InvalidRowError("The email address is missing")
    match = len(text) <= MAX_PLAIN_EMAIL_LENGTH and PLAIN_EMAIL.fullmatch(text)
    if match and match["top_level_domain"].lower() not in SPECIAL_USE_DOMAIN_NAMES:
        return text.lower()
    try:
        _, email = validate_email(validate_length(text, "email address", 320))
    except ValueError:
        raise InvalidRowError(f"{quote_text(text)} isn’t an email address") from None
    return email.lower()


def parse_profile(values: dict[str, str]) -> Profile:
    first_name, last_name = values["firstName"], values["lastName"]
    name = f"{first_name} {last_name}" if first_name and last_name else values["name"]
    return Profile(
        email=parse_email(values["email"]),
        name=validate_length(name or first_name or last_name, "name", 100),
        title=validate_length(values["title"], "job title", 200) or None,
        company=validate_length(values["company"], "company", 200) or None,
        phone=validate_length(values["phone"], "phone number", 40) or None,
    )


def parse_member_number(text: str) -> str:
    """Undo a spreadsheet's number format, because a later import cannot correct the number."""
    if ROUNDED_INTEGER.fullmatch(text):
        raise InvalidRowError(
            f"The member number was rounded to {quote_text(text)}. Format its column as text"
        )
    if match := FORMATTED_INTEGER.fullmatch(text):
        text = match["digits"].replace(",", "")
    return validate_length(text, "member number", 40)


def parse_expiry_date(values: dict[str, str], order: DateOrder) -> date | None:
    text = values["expiryDate"]
    if not text:
        return LIFETIME if LIFETIME_TIER.search(values["tier"]) else None
    return LIFETIME if normalize_keyword(text) in LIFETIME_KEYWORDS else parse_date(text, order)


def parse_membership(
    values: dict[str, str], start_order: DateOrder, expiry_order: DateOrder
) -> MembershipRecord | None:
    # A member number alone proves nothing, because Wild Apricot numbers every contact.
    if not values["tier"] and not values["expiryDate"]:
        return None
    if normalize_keyword(values["status"]) in NON_MEMBER_STATUSES:
        return None
    return MembershipRecord(
        member_number=parse_member_number(values["memberNumber"]),
        tier_name=validate_length(values["tier"], "tier", 100),
        start_date=parse_date(values["startDate"], start_order) if values["startDate"] else None,
        expiry_date=parse_expiry_date(values, expiry_order),
    )


def parse_row(row: TableRow, start_order: DateOrder, expiry_order: DateOrder) -> MemberRecord:
    values = row.values
    return MemberRecord(
        row_number=row.number,
        profile=parse_profile(values),
        has_full_name=bool(values["name"] or (values["firstName"] and values["lastName"])),
        membership=parse_membership(values, start_order, expiry_order),
    )


def reject_duplicates(member_file: ParsedFile[MemberRecord]) -> None:
    """Keep one record for each address: the first with a membership, or else the first."""
    records_by_email: dict[str, MemberRecord] = {}
    for record in sorted(member_file.records, key=lambda record: record.membership is None):
        kept_record = records_by_email.setdefault(record.profile.email, record)
        if kept_record is not record:
            message = f"Same email address as row {kept_record.row_number:,}"
            member_file.reject_row(record.row_number, message)
    member_file.records[:] = records_by_email.values()


def parse_member_file(content: bytes, options: ImportOptions) -> ParsedFile[MemberRecord]:
    table = read_table(normalize_encoding(content), MEMBER_FIELDS, options)
    start_order = determine_date_order(table, "startDate", options)
    expiry_order = determine_date_order(table, "expiryDate", options)

    member_file: ParsedFile[MemberRecord] = ParsedFile([], table.row_errors, table.layout)
    for row in table.rows:
        try:
            member_file.records.append(parse_row(row, start_order, expiry_order))
        except InvalidRowError as error:
            member_file.reject_row(row.number, str(error))
    reject_duplicates(member_file)
    return member_file
