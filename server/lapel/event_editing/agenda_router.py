from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from lapel.accounts.dependencies import StaffUser
from lapel.event_editing import agenda
from lapel.event_editing.schemas import SessionInput, SpeakerInput, StaffSpeaker
from lapel.events import presentations
from lapel.events.agenda_schemas import PresentationDetail, SessionSummary
from lapel.events.models import Speaker
from lapel.http.dependencies import Context, Database
from lapel.schemas import Title

router = APIRouter(prefix="/staff", tags=["events"])


@router.post("/events/{event_id}/sessions", status_code=201)
async def create_agenda_session(
    db: Database, staff_user: StaffUser, event_id: UUID, body: SessionInput
) -> SessionSummary:
    return SessionSummary.model_validate(await agenda.create_session(db, event_id, body))


@router.put("/sessions/{session_id}")
async def update_agenda_session(
    db: Database, staff_user: StaffUser, session_id: UUID, body: SessionInput
) -> SessionSummary:
    return SessionSummary.model_validate(await agenda.update_session(db, session_id, body))


@router.delete("/sessions/{session_id}", status_code=204)
async def delete_agenda_session(db: Database, staff_user: StaffUser, session_id: UUID) -> None:
    await agenda.delete_session(db, session_id)


@router.post("/events/{event_id}/speakers", status_code=201)
async def create_speaker(
    db: Database, staff_user: StaffUser, event_id: UUID, body: SpeakerInput
) -> StaffSpeaker:
    return StaffSpeaker.model_validate(await agenda.create_speaker(db, event_id, body))


@router.get("/speakers/{speaker_id}")
async def get_staff_speaker(db: Database, staff_user: StaffUser, speaker_id: UUID) -> StaffSpeaker:
    return StaffSpeaker.model_validate(await agenda.get_agenda_row(db, Speaker, speaker_id))


@router.put("/speakers/{speaker_id}")
async def update_speaker(
    db: Database, staff_user: StaffUser, speaker_id: UUID, body: SpeakerInput
) -> StaffSpeaker:
    return StaffSpeaker.model_validate(await agenda.update_speaker(db, speaker_id, body))


@router.delete("/speakers/{speaker_id}", status_code=204)
async def delete_speaker(db: Database, staff_user: StaffUser, speaker_id: UUID) -> None:
    await agenda.delete_speaker(db, speaker_id)


@router.post("/sessions/{session_id}/presentations", status_code=201)
async def upload_presentation(
    db: Database,
    context: Context,
    staff_user: StaffUser,
    session_id: UUID,
    file: UploadFile,
    title: Annotated[Title, Form()],
) -> PresentationDetail:
    presentation = await presentations.store_presentation(
        db,
        context.settings.upload_directory,
        file.file,
        session_id=session_id,
        title=title,
        file_name=file.filename or "",
    )
    return PresentationDetail.model_validate(presentation)


@router.delete("/presentations/{presentation_id}", status_code=204)
async def delete_presentation(db: Database, staff_user: StaffUser, presentation_id: UUID) -> None:
    await presentations.delete_presentation(db, presentation_id)
