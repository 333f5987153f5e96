from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse, Response

from lapel.accounts.dependencies import CurrentUser
from lapel.errors import NotFoundError
from lapel.events import stars
from lapel.events.agenda_cache import get_agenda_json
from lapel.events.agenda_schemas import Agenda, StarredSessions
from lapel.events.presentation_files import get_original_name, get_page_name
from lapel.events.presentations import get_presentation, get_presentation_directory
from lapel.http.dependencies import Context, Database

# The app keeps its own copy, which it deletes at sign-out.
FILE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter()


@router.get("/events/{event_id}/agenda", response_model=Agenda, tags=["agenda"])
async def get_agenda(db: Database, user: CurrentUser, event_id: UUID) -> Response:
    return Response(await get_agenda_json(db, user, event_id), media_type="application/json")


# With both tags, a schedule change refetches the stars, and a star does not refetch the agenda.
@router.get("/me/starred-sessions", tags=["agenda", "stars"])
async def get_starred_sessions(db: Database, user: CurrentUser) -> StarredSessions:
    return StarredSessions(sessions=await stars.list_starred_sessions(db, user))


@router.put("/me/starred-sessions/{session_id}", status_code=204, tags=["stars"])
async def star_session(db: Database, user: CurrentUser, session_id: UUID) -> None:
    await stars.star_session(db, user, session_id)


@router.delete("/me/starred-sessions/{session_id}", status_code=204, tags=["stars"])
async def unstar_session(db: Database, user: CurrentUser, session_id: UUID) -> None:
    await stars.unstar_session(db, user, session_id)


@router.get("/presentations/{presentation_id}/file", include_in_schema=False)
async def get_presentation_file(
    db: Database, context: Context, user: CurrentUser, presentation_id: UUID
) -> FileResponse:
    presentation = await get_presentation(db, user, presentation_id)
    directory = context.settings.upload_directory / get_presentation_directory(presentation_id)
    file_name = get_original_name(presentation.file_extension)
    return FileResponse(
        directory / file_name,
        headers=FILE_HEADERS,
        media_type=presentation.mime_type,
        filename=file_name,
    )


@router.get("/presentations/{presentation_id}/pages/{page_number}", include_in_schema=False)
async def get_presentation_page(
    db: Database, context: Context, user: CurrentUser, presentation_id: UUID, page_number: int
) -> FileResponse:
    presentation = await get_presentation(db, user, presentation_id)
    if not 1 <= page_number <= presentation.page_count:
        raise NotFoundError("page")
    directory = context.settings.upload_directory / get_presentation_directory(presentation_id)
    return FileResponse(directory / get_page_name(page_number), headers=FILE_HEADERS)
