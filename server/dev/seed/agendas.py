from dataclasses import asdict
from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.seed.context import SeedContext, derive_id, read_toml
from dev.seed.slides import draw_deck
from lapel.events.models import (
    AgendaSession,
    Event,
    Presentation,
    SessionSpeaker,
    SessionStar,
    Speaker,
)
from lapel.events.presentation_files import write_presentation_files
from lapel.events.presentations import get_presentation_directory


def build_speaker(seed: SeedContext, event: Event, name: str, bio: str) -> Speaker:
    user = seed.users[name]
    return Speaker(
        id=derive_id(f"{event.title}/{name}"),
        event_id=event.id,
        name=name,
        title=user.title,
        company=user.company,
        bio=bio,
    )


def build_session(event: Event, definition: dict[str, Any]) -> AgendaSession:
    starts_at = event.starts_at + timedelta(hours=definition["offset_hours"])
    return AgendaSession(
        event_id=event.id,
        title=definition["title"],
        description=definition.get("description", ""),
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=definition["duration_minutes"]),
        room=definition["room"],
    )


def build_presentation(
    seed: SeedContext, session: AgendaSession, definition: dict[str, Any]
) -> Presentation:
    pdf = draw_deck(
        definition["deck"],
        title=session.title,
        byline=" and ".join(definition["speakers"]),
        event_title=definition["event"],
    )
    # `store_presentation` would commit the seed's one transaction.
    presentation_id = uuid4()
    directory = seed.settings.upload_directory / get_presentation_directory(presentation_id)
    stored_file = write_presentation_files(pdf, "slides.pdf", directory)
    return Presentation(
        id=presentation_id, session_id=session.id, title=session.title, **asdict(stored_file)
    )


async def seed_agendas(seed: SeedContext) -> None:
    data = read_toml("agendas.toml")
    for definition in data["sessions"]:
        event = seed.events[definition["event"]]
        session = build_session(event, definition)
        seed.db.add(session)
        speakers = [
            await seed.db.merge(build_speaker(seed, event, name, data["biographies"][name]))
            for name in definition.get("speakers", [])
        ]
        await seed.db.flush()

        seed.db.add_all(
            SessionSpeaker(session_id=session.id, speaker_id=speaker.id, position=position)
            for position, speaker in enumerate(speakers)
        )
        seed.db.add_all(
            SessionStar(session_id=session.id, user_id=seed.users[name].id)
            for name in definition.get("starred_by", [])
        )
        if "deck" in definition:
            seed.db.add(build_presentation(seed, session, definition))
