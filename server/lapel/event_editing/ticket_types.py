from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.database import assign_columns
from lapel.errors import InvalidInputError, NotFoundError
from lapel.event_editing.schemas import TicketTypeInput
from lapel.event_editing.service import require_not_cancelled
from lapel.events.models import Event, TicketType
from lapel.formatting import format_money
from lapel.registrations.locking import lock_event, lock_ticket_type
from lapel.registrations.models import Registration
from lapel.registrations.seats import change_capacity


async def create_ticket_type(
    db: AsyncSession, event_id: UUID, values: TicketTypeInput
) -> TicketType:
    require_not_cancelled(await lock_event(db, event_id))
    ticket_type = TicketType(event_id=event_id, **values.model_dump())
    db.add(ticket_type)
    await db.flush()
    return ticket_type


async def update_ticket_type(
    db: AsyncSession, staff_user: User, ticket_type_id: UUID, values: TicketTypeInput
) -> TicketType:
    """Apply `values`. Existing registrations keep the price at which they were made."""
    ticket_type = await lock_ticket_type(db, ticket_type_id)
    event = await db.get_one(Event, ticket_type.event_id)
    require_not_cancelled(event)
    await change_capacity(db, ticket_type_id, values.capacity)

    previous_price = format_money(ticket_type.price_cents, ticket_type.currency)
    price = format_money(values.price_cents, values.currency)
    if price != previous_price:
        summary = f"Changed {values.name} at {event.title} from {previous_price} to {price}"
        record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=staff_user.id)
    assign_columns(ticket_type, values.model_dump(exclude={"capacity"}))
    return ticket_type


async def delete_ticket_type(db: AsyncSession, ticket_type_id: UUID) -> None:
    ticket_type = await db.get(TicketType, ticket_type_id)
    if ticket_type is None:
        raise NotFoundError("ticket")
    await lock_event(db, ticket_type.event_id)
    has_registrations = exists().where(
        Registration.event_id == ticket_type.event_id, Registration.ticket_type_id == ticket_type_id
    )
    if await db.scalar(select(has_registrations)):
        raise InvalidInputError(
            "ticket_type_has_registrations",
            "People have registered for this ticket. End its sales instead.",
        )
    await db.delete(ticket_type)
