"""An event's opt-in attendee list, which only its ticket holders can read."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Grouping,
    Integer,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.accounts.schemas import PersonSummary
from lapel.connections.models import Connection
from lapel.connections.schemas import AttendeeListing, ListedAttendee
from lapel.errors import NotAllowedError
from lapel.pagination import Page, PageRequest, RowStatement, fetch_page
from lapel.registrations.holders import IS_VALID_TICKET, has_valid_ticket
from lapel.registrations.models import Ticket
from lapel.search import SEARCH_QUERY

VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
VIEWER_INTERESTS = bindparam("interests", type_=User.interests.type)
SELECT_LISTED_HOLDER_IDS = select(Ticket.holder_user_id).where(
    Ticket.event_id == bindparam("event_id"), Ticket.is_listed, IS_VALID_TICKET
)
# Few users are inactive, so excluding them is faster than reading the row of every holder.
SELECT_ATTENDEE_IDS = SELECT_LISTED_HOLDER_IDS.where(
    Ticket.holder_user_id != VIEWER_ID,
    Ticket.holder_user_id.not_in(select(User.id).where(~User.is_active).correlate(None)),
    ~build_block_condition(Ticket.holder_user_id, VIEWER_ID),
)
IS_OWN_CONNECTION = Connection.owner_id == VIEWER_ID
SELECT_CONTACT_IDS = select(Connection.contact_user_id).where(IS_OWN_CONNECTION)
INTEREST = func.unnest(User.interests).column_valued("interest")
SHARED_INTERESTS = func.array(
    select(INTEREST).where(any_(VIEWER_INTERESTS) == INTEREST).scalar_subquery()
)
SELECT_ATTENDEES = select(
    *(getattr(User, name) for name in PersonSummary.model_fields),
    SHARED_INTERESTS.label("shared_interests"),
    select(Connection.id)
    .where(IS_OWN_CONNECTION, Connection.contact_user_id == User.id)
    .label("connection_id"),
)
ATTENDEE_ID = SELECT_ATTENDEE_IDS.distinct().subquery().c.holder_user_id
SELECT_LISTING = select(
    SELECT_LISTED_HOLDER_IDS.where(Ticket.holder_user_id == VIEWER_ID).exists().label("is_listed"),
    func.count(ATTENDEE_ID).label("attendee_count"),
    func.count().filter(ATTENDEE_ID.in_(SELECT_CONTACT_IDS)).label("contact_count"),
)


@cache
def select_attendees(*, has_query: bool, contacts_only: bool) -> RowStatement:
    attendee_ids = SELECT_ATTENDEE_IDS
    if contacts_only:
        attendee_ids = attendee_ids.where(Ticket.holder_user_id.in_(SELECT_CONTACT_IDS))
    # With a join instead of the array, PostgreSQL would read every user.
    statement = SELECT_ATTENDEES.where(User.id == any_(func.array(attendee_ids.scalar_subquery())))
    if has_query:
        statement = statement.where(User.search_vector.bool_op("@@")(SEARCH_QUERY))
    return statement


@cache
def build_rank(interest_count: int) -> ColumnElement[int]:
    """Negate the number of shared interests. A subquery for each attendee is far slower."""
    rank: ColumnElement[int] = literal(0)
    for position in range(1, interest_count + 1):
        interest = Grouping(VIEWER_INTERESTS)[position]
        rank -= cast(interest == any_(User.interests), Integer)
    return rank


async def require_ticket(db: AsyncSession, viewer: User, event_id: UUID) -> None:
    if not await has_valid_ticket(db, viewer.id, event_id):
        raise NotAllowedError("ticket_required", "Register for this event to see who’s going.")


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
    return await fetch_page(
        db,
        select_attendees(has_query=bool(query.strip()), contacts_only=contacts_only),
        page_request,
        item_schema=ListedAttendee,
        sort_key=[build_rank(len(viewer.interests)), User.sort_name, User.id],
        parameters={
            "viewer_id": viewer.id,
            "interests": viewer.interests,
            "event_id": event_id,
            "query": query,
        },
    )


async def get_listing(db: AsyncSession, viewer: User, event_id: UUID) -> AttendeeListing:
    await require_ticket(db, viewer, event_id)
    result = await db.execute(SELECT_LISTING, {"viewer_id": viewer.id, "event_id": event_id})
    return AttendeeListing.model_validate(result.one())


async def set_listing(db: AsyncSession, holder: User, event_id: UUID, *, is_listed: bool) -> None:
    await db.execute(
        update(Ticket)
        .filter_by(event_id=event_id, holder_user_id=holder.id)
        .values(is_listed=is_listed)
    )
