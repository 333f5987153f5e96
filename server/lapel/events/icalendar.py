"""iCalendar files. Times are in UTC, and a stable UID lets a calendar update an earlier import."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from lapel.clock import get_current_time
from lapel.content_lines import ContentLine, escape_text, serialize_content_lines
from lapel.events.agenda_schemas import SessionSummary
from lapel.events.models import Event


def build_event_url(public_url: str, event_id: UUID) -> str:
    return f"{public_url}/events/{event_id}/view"


def format_utc_time(instant: datetime) -> str:
    return instant.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def format_location(*parts: str) -> str:
    return escape_text(", ".join(filter(None, parts)))


def build_component(entry: Event | SessionSummary, *details: ContentLine) -> list[ContentLine]:
    return [
        ("BEGIN", "VEVENT"),
        ("UID", str(entry.id)),
        ("DTSTAMP", format_utc_time(get_current_time())),
        ("DTSTART", format_utc_time(entry.starts_at)),
        ("DTEND", format_utc_time(entry.ends_at)),
        ("SUMMARY", escape_text(entry.title)),
        *details,
        ("END", "VEVENT"),
    ]


def serialize_calendar(component_lines: list[ContentLine]) -> str:
    return serialize_content_lines(
        [
            ("BEGIN", "VCALENDAR"),
            ("VERSION", "2.0"),
            ("PRODID", "-//Lapel//Events//EN"),
            *component_lines,
            ("END", "VCALENDAR"),
        ]
    )


def serialize_event(event: Event, public_url: str) -> str:
    has_coordinates = event.lat is not None and event.lng is not None
    component_lines = build_component(
        event,
        ("DESCRIPTION", escape_text(event.description)),
        ("LOCATION", format_location(event.venue_name, event.venue_address)),
        ("GEO", f"{event.lat:f};{event.lng:f}" if has_coordinates else None),
        ("STATUS", "CANCELLED" if event.cancelled_at else "CONFIRMED"),
        ("URL", build_event_url(public_url, event.id)),
    )
    return serialize_calendar(component_lines)


def serialize_sessions(event: Event, sessions: Sequence[SessionSummary], public_url: str) -> str:
    component_lines = []
    for session in sessions:
        component_lines += build_component(
            session,
            ("DESCRIPTION", escape_text(event.title)),
            ("LOCATION", format_location(session.room, event.venue_name, event.venue_address)),
            ("URL", build_event_url(public_url, event.id)),
        )
    return serialize_calendar(component_lines)
