from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.database import assign_columns
from lapel.errors import InvalidInputError
from lapel.event_editing.rescheduling import ScheduleShift
from lapel.event_editing.schemas import EventUpdate, NewEvent
from lapel.events.models import AgendaSession, Event, TicketType
from lapel.events.presentations import delete_session_presentations
from lapel.files.service import lock_public_image
from lapel.formatting import format_instant
from lapel.registrations.locking import lock_event
from lapel.registrations.models import Registration, WaitlistEntry
from lapel.registrations.notices import notify_ticket_holders
from lapel.registrations.seats import reschedule_offers


def require_not_cancelled(event: Event) -> None:
    if event.cancelled_at:
        raise InvalidInputError("event_cancelled", "A cancelled event can’t be changed.")


async def create_event(db: AsyncSession, values: NewEvent) -> Event:
    await lock_public_image(db, values.cover_image_id, field="coverImageId")
    event = Event(**values.model_dump())
    db.add(event)
    await db.flush()
    return event


def describe_changes(event: Event, values: EventUpdate) -> dict[str, str]:
    """Map "time" and "venue", where `values` changes them, to a sentence for ticket holders."""
    changes = {}
    if (values.starts_at, values.ends_at) != (event.starts_at, event.ends_at):
        start = format_instant(values.starts_at, values.timezone)
        end = format_instant(values.ends_at, values.timezone)
        changes["time"] = f"It now starts on {start} and ends on {end}."
    if (values.venue_name, values.venue_address) != (event.venue_name, event.venue_address):
        venue = ", ".join(filter(None, [values.venue_name, values.venue_address]))
        changes["venue"] = f"The venue is now {venue}."
    return changes


async def update_event(db: AsyncSession, event_id: UUID, values: EventUpdate) -> None:
    event = await lock_event(db, event_id)
    require_not_cancelled(event)
    await lock_public_image(db, values.cover_image_id, field="coverImageId")
    changes = describe_changes(event, values)

    if values.shifts_agenda:
        schedule_shift = ScheduleShift(event, values.starts_at, values.timezone)
        for session in await db.scalars(select(AgendaSession).filter_by(event_id=event_id)):
            schedule_shift.shift_time_range(session)
    assign_columns(event, values.model_dump(exclude={"shifts_agenda"}))

    if "time" in changes:
        await reschedule_offers(db, event)
    if changes and event.ends_at > get_current_time():
        title = f"New {' and '.join(changes)} for {event.title}"
        await notify_ticket_holders(db, event, title=title, body=" ".join(changes.values()))


async def publish_event(db: AsyncSession, event_id: UUID) -> None:
    event = await lock_event(db, event_id)
    require_not_cancelled(event)
    event.published = True


async def unpublish_event(db: AsyncSession, event_id: UUID) -> None:
    event = await lock_event(db, event_id)
    require_not_cancelled(event)
    ticket_types = select(TicketType.id).where(TicketType.event_id == event_id)
    has_sold_seats = ticket_types.where(TicketType.sold > 0).exists()
    has_waitlist = ticket_types.join(WaitlistEntry).exists()
    if await db.scalar(select(has_sold_seats | has_waitlist)):
        raise InvalidInputError(
            "event_has_registrations",
            "People have registered or joined the waitlist, so this event must stay visible.",
        )
    event.published = False


async def delete_event(db: AsyncSession, event_id: UUID) -> None:
    """Delete an event that has never had a registration, and therefore has no payment."""
    await lock_event(db, event_id)
    if await db.scalar(select(exists().where(Registration.event_id == event_id))):
        raise InvalidInputError(
            "event_has_registrations", "An event with registrations can only be cancelled."
        )
    await delete_session_presentations(db, select(AgendaSession.id).filter_by(event_id=event_id))
    await db.execute(delete(Event).where(Event.id == event_id))
