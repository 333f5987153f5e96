"""An event outside the app: its public page and its calendar files."""

from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from lapel.accounts.dependencies import CurrentUser
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError
from lapel.events import icalendar
from lapel.events.service import find_event, get_event
from lapel.events.stars import list_starred_sessions
from lapel.files.urls import build_image_url
from lapel.http.dependencies import Context, Database
from lapel.http.pages import render_page

router = APIRouter(include_in_schema=False)


def build_calendar_response(content: str, file_name: str) -> Response:
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f'attachment; filename="{file_name}"',
    }
    return Response(content, headers=headers, media_type="text/calendar")


@router.get("/events/{event_id}/calendar.ics")
async def get_event_calendar(db: Database, context: Context, event_id: UUID) -> Response:
    event = await get_event(db, viewer=None, event_id=event_id)
    content = icalendar.serialize_event(event, context.settings.public_url)
    return build_calendar_response(content, "event.ics")


@router.get("/events/{event_id}/my-agenda.ics")
async def get_personal_calendar(
    db: Database, context: Context, user: CurrentUser, event_id: UUID
) -> Response:
    event = await get_event(db, user, event_id)
    starred_sessions = await list_starred_sessions(db, user)
    sessions = [session for session in starred_sessions if session.event_id == event_id]
    # RFC 5545 requires at least one component.
    if not sessions:
        raise InvalidInputError("empty_agenda", "Star a session first.")
    content = icalendar.serialize_sessions(event, sessions, context.settings.public_url)
    return build_calendar_response(content, "my-agenda.ics")


@router.get("/events/{event_id}/view")
async def get_event_page(db: Database, context: Context, event_id: UUID) -> HTMLResponse:
    event = await find_event(db, viewer=None, event_id=event_id)
    if event is None:
        return await render_page(
            db,
            context.settings,
            "notice",
            status_code=404,
            heading="Event not found",
            message="This event isn’t published, or the link is incomplete.",
        )
    return await render_page(
        db,
        context.settings,
        "event",
        event=event,
        cover_url=build_image_url(event.cover_image_id),
        has_ended=event.ends_at <= get_current_time(),
    )
