from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from lapel.accounts.schemas import PersonSummary
from lapel.events.schemas import EventSummary
from lapel.schemas import ResponseSchema


class PresentationDetail(ResponseSchema):
    """Page N, counted from 1, is the image at `/presentations/{id}/pages/N`."""

    id: UUID
    session_id: UUID
    title: str
    mime_type: str
    file_extension: str
    page_count: int
    download_size_bytes: int

    @computed_field
    def file_url(self) -> str:
        return f"/presentations/{self.id}/file"


class SessionSummary(ResponseSchema):
    id: UUID
    event_id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    room: str


class AgendaSessionDetail(SessionSummary):
    description: str
    speaker_ids: list[UUID]
    presentations: list[PresentationDetail]


class SpeakerDetail(PersonSummary):
    bio: str


class Agenda(ResponseSchema):
    """The complete program of an event: sessions by start time, and speakers by name."""

    event: EventSummary
    sessions: list[AgendaSessionDetail]
    speakers: list[SpeakerDetail]


class StarredSessions(ResponseSchema):
    sessions: list[SessionSummary]
