"""A user's personal agenda. Both changes are idempotent, so the outbox can repeat them."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.agenda import SELECT_SESSION_SUMMARIES
from lapel.events.agenda_schemas import SessionSummary
from lapel.events.models import AgendaSession, Event, SessionStar
from lapel.events.service import build_visible_condition


async def list_starred_sessions(db: AsyncSession, user: User) -> list[SessionSummary]:
    """Return the starred sessions of `user` in every event that is visible and not cancelled."""
    rows = await db.execute(
        SELECT_SESSION_SUMMARIES.join(SessionStar)
        .join(Event)
        .where(
            SessionStar.user_id == user.id,
            Event.cancelled_at.is_(None),
            build_visible_condition(user),
        )
    )
    return [SessionSummary.model_validate(row) for row in rows]


async def star_session(db: AsyncSession, user: User, session_id: UUID) -> None:
    visible_session_id = await db.scalar(
        select(AgendaSession.id)
        .join(Event)
        .where(AgendaSession.id == session_id, build_visible_condition(user))
        .with_for_update(read=True, key_share=True, of=AgendaSession)
    )
    if visible_session_id is None:
        raise NotFoundError("session")
    await db.execute(
        insert(SessionStar).values(user_id=user.id, session_id=session_id).on_conflict_do_nothing()
    )


async def unstar_session(db: AsyncSession, user: User, session_id: UUID) -> None:
    await db.execute(delete(SessionStar).filter_by(user_id=user.id, session_id=session_id))
