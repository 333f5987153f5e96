"""Contacts as vCard 3.0, the version that every address book imports, and as CSV."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from lapel.accounts.models import User
from lapel.connections.schemas import ConnectionDetail, Contact
from lapel.content_lines import escape_text, serialize_content_lines
from lapel.csv_writing import serialize_csv

VCARD_MEDIA_TYPE = "text/vcard; charset=utf-8"
CSV_HEADER = [
    *["Name", "Title", "Company", "Email", "Phone"],
    *["Tags", "Notes", "Met at", "Follow up", "Added"],
]


def escape_single_value(text: str | None) -> str:
    """Leave semicolons unescaped, as RFC 6350 allows. Some parsers would keep the backslash."""
    return escape_text(text).replace("\\;", ";")


def build_structured_name(name: str) -> str:
    """Return the N value. A profile has one name field, so its last word is the family name."""
    given_names, _, family_name = name.rpartition(" ")
    return f"{escape_text(family_name)};{escape_text(given_names)};;;"


def serialize_vcard(person: User | Contact, *, note: str | None, tags: Sequence[str] = ()) -> str:
    return serialize_content_lines(
        [
            ("BEGIN", "VCARD"),
            ("VERSION", "3.0"),
            ("FN", escape_single_value(person.name)),
            ("N", build_structured_name(person.name)),
            ("TITLE", escape_single_value(person.title)),
            ("ORG", escape_text(person.company)),
            ("EMAIL;TYPE=INTERNET,WORK", escape_single_value(person.email)),
            ("TEL;TYPE=WORK", escape_single_value(person.phone)),
            ("NOTE", escape_single_value(note)),
            ("CATEGORIES", ",".join(escape_single_value(tag) for tag in tags)),
            ("END", "VCARD"),
        ]
    )


def serialize_contacts_vcard(connections: Sequence[ConnectionDetail]) -> str:
    return "".join(
        serialize_vcard(connection.contact, note=connection.notes, tags=connection.tags)
        for connection in connections
        if not connection.contact.is_deleted
    )


def build_csv_row(connection: ConnectionDetail, time_zone: ZoneInfo) -> list[object]:
    contact, event = connection.contact, connection.met_at_event
    follow_up_at = connection.follow_up_at
    return [
        *[contact.name, contact.title, contact.company, contact.email, contact.phone],
        ", ".join(connection.tags),
        connection.notes,
        event.title if event else None,
        follow_up_at.astimezone(time_zone).date() if follow_up_at else None,
        connection.created_at.astimezone(time_zone).date(),
    ]


def serialize_contacts_csv(connections: Sequence[ConnectionDetail], time_zone: ZoneInfo) -> str:
    rows = [build_csv_row(connection, time_zone) for connection in connections]
    return serialize_csv(CSV_HEADER, rows)
