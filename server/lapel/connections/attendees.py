"""An event's opt-in attendee list, which only its ticket holders can read."""

from uuid import UUID

from sqlalchemy import Integer, Select, any_, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.connections.schemas import AttendeeListing, ListedAttendee
from lapel.connections.visibility import build_not_blocked_condition
from lapel.errors import NotAllowedError
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.registrations.holders import IS_VALID_TICKET, has_valid_ticket
from lapel.registrations.models import Ticket
from lapel.search import match_search_query


async def require_ticket(db: AsyncSession, viewer: User, event_id: UUID) -> None:
    if not await has_valid_ticket(db, viewer.id, event_id):
        raise NotAllowedError("ticket_required", "Register for this event to see who’s going.")


def select_listed_holder_ids(event_id: UUID) -> Select[UUID | None]:
    return select(Ticket.holder_user_id).where(
        Ticket.event_id == event_id, Ticket.is_listed, IS_VALID_TICKET
    )


def select_attendee_ids(viewer: User, event_id: UUID) -> Select[UUID]:
    """Select the other listed attendees, outer-joined to the connections of `viewer`."""
    is_own_connection = (Connection.owner_id == viewer.id) & (Connection.contact_user_id == User.id)
    return (
        select(User.id)
        .outerjoin(Connection, is_own_connection)
        .where(
            User.id.in_(select_listed_holder_ids(event_id)),
            User.id != viewer.id,
            User.is_active,
            build_not_blocked_condition(viewer.id),
        )
    )


async def list_attendees(
    db: AsyncSession,
    viewer: User,
    event_id: UUID,
    page_request: PageRequest,
    *,
    query: str,
    contacts_only: bool,
) -> Page[ListedAttendee]:
    """Return a page ordered by the number of interests shared with `viewer`, then by name."""
    await require_ticket(db, viewer, event_id)
    interest = func.unnest(User.interests).column_valued("interest")
    viewer_interests = literal(viewer.interests, User.interests.type)
    shared_interests = func.array(
        select(interest).where(interest == any_(viewer_interests)).scalar_subquery()
    )
    statement = (
        select_attendee_ids(viewer, event_id)
        .add_columns(User.name, User.title, User.company, User.photo_image_id)
        .add_columns(shared_interests.label("shared_interests"))
        .add_columns(Connection.id.label("connection_id"))
        .where(match_search_query(User.search_vector, query))
    )
    if contacts_only:
        statement = statement.where(Connection.id.is_not(None))
    rank = -func.cardinality(shared_interests, type_=Integer)
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=ListedAttendee,
        sort_key=[rank, User.sort_name, User.id],
    )


async def get_listing(db: AsyncSession, viewer: User, event_id: UUID) -> AttendeeListing:
    await require_ticket(db, viewer, event_id)
    own_listing = select_listed_holder_ids(event_id).where(Ticket.holder_user_id == viewer.id)
    result = await db.execute(
        select_attendee_ids(viewer, event_id).with_only_columns(
            own_listing.exists().label("is_listed"),
            func.count(User.id).label("attendee_count"),
            func.count(Connection.id).label("contact_count"),
        )
    )
    return AttendeeListing.model_validate(result.one())


async def set_listing(db: AsyncSession, holder: User, event_id: UUID, *, is_listed: bool) -> None:
    await db.execute(
        update(Ticket)
        .filter_by(event_id=event_id, holder_user_id=holder.id)
        .values(is_listed=is_listed)
    )
