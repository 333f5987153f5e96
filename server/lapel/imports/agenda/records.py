"""The sessions and speakers of an agenda file, whatever its format."""

from dataclasses import dataclass
from datetime import datetime

from lapel.imports.errors import InvalidRowError
from lapel.imports.text import validate_length

MAX_SPEAKER_COUNT = 50


@dataclass(frozen=True, slots=True)
class SpeakerRecord:
    name: str
    source_id: str = ""
    bio: str = ""

    def __post_init__(self) -> None:
        validate_length(self.name, "speaker’s name", 100)
        validate_length(self.source_id, "speaker’s ID", 200)
        validate_length(self.bio, "speaker’s biography", 10_000)


@dataclass(frozen=True, slots=True)
class SessionRecord:
    source_id: str
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    room: str
    # None if the file does not list speakers.
    speakers: list[SpeakerRecord] | None

    def __post_init__(self) -> None:
        if not self.title:
            raise InvalidRowError("The title is missing")
        if self.ends_at <= self.starts_at:
            raise InvalidRowError("The end isn’t after the start")
        if self.speakers and len(self.speakers) > MAX_SPEAKER_COUNT:
            raise InvalidRowError(f"A session can have at most {MAX_SPEAKER_COUNT} speakers")
        validate_length(self.source_id, "ID", 200)
        validate_length(self.title, "title", 200)
        validate_length(self.description, "description", 10_000)
        validate_length(self.room, "room", 200)
