"""Changes to a contact list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.connections.models import Connection
from lapel.connections.schemas import ConnectionUpdate
from lapel.connections.visibility import select_ticketed_event_ids
from lapel.errors import InvalidInputError, NotAllowedError, NotFoundError
from lapel.events.models import Event


async def find_shared_event_id(
    db: AsyncSession, owner: User, contact: User, met_at: datetime
) -> UUID | None:
    """Return the latest-starting event in progress at `met_at` for which both hold tickets."""
    return await db.scalar(
        select(Event.id)
        .where(
            Event.id.in_(select_ticketed_event_ids(owner.id)),
            Event.id.in_(select_ticketed_event_ids(contact.id)),
            Event.published,
            Event.starts_at <= met_at,
            Event.ends_at >= met_at,
        )
        .order_by(Event.starts_at.desc())
        .limit(1)
    )


async def create_connection(
    db: AsyncSession, owner: User, contact: User, *, has_card: bool, scanned_at: datetime | None
) -> bool:
    """Add `contact` to the contacts of `owner`, and return False if it was already there."""
    if owner.id == contact.id:
        raise InvalidInputError("own_card", "That’s your own card.")
    if not has_card and await db.scalar(select(build_block_condition(contact.id, owner.id))):
        raise NotAllowedError("contact_unavailable", "This person can’t be added to your contacts.")

    now = get_current_time()
    # Without a card, `scanned_at` would let anyone probe which events `contact` attended.
    met_at = min(scanned_at, now) if scanned_at and has_card else now
    event_id = await find_shared_event_id(db, owner, contact, met_at)
    key = {"owner_id": owner.id, "contact_user_id": contact.id}
    created_id = await db.scalar(
        insert(Connection)
        .values(**key, has_card=has_card, met_at_event_id=event_id, created_at=met_at)
        .on_conflict_do_nothing()
        .returning(Connection.id)
    )
    if created_id is None and has_card:
        await db.execute(
            update(Connection)
            .filter_by(**key, has_card=False)
            .values(
                has_card=True, met_at_event_id=func.coalesce(Connection.met_at_event_id, event_id)
            )
        )
    return created_id is not None


async def update_connection(
    db: AsyncSession, owner: User, connection_id: UUID, changes: ConnectionUpdate
) -> None:
    connection = await db.get(Connection, connection_id, with_for_update=True)
    if connection is None or connection.owner_id != owner.id:
        raise NotFoundError("contact")
    if changes.met_at_event_id:
        event = await db.get(Event, changes.met_at_event_id)
        if event is None or not event.published:
            raise NotFoundError("event")
    for name, value in changes.model_dump(exclude_unset=True).items():
        setattr(connection, name, value)


async def delete_connection(db: AsyncSession, owner: User, connection_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(Connection).filter_by(id=connection_id, owner_id=owner.id).returning(Connection.id)
    )
    if deleted_id is None:
        raise NotFoundError("contact")
