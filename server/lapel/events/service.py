from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.models import Event


def build_visible_condition(viewer: User | None) -> ColumnElement[bool]:
    """Match the events that `viewer`, who is None when signed out, may open."""
    return true() if viewer and viewer.is_staff else Event.published.is_(True)


async def find_event(db: AsyncSession, viewer: User | None, event_id: UUID) -> Event | None:
    return await db.scalar(
        select(Event).where(Event.id == event_id, build_visible_condition(viewer))
    )


async def get_event(db: AsyncSession, viewer: User | None, event_id: UUID) -> Event:
    event = await find_event(db, viewer, event_id)
    if event is None:
        raise NotFoundError("event")
    return event
