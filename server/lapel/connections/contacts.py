"""Reads of a contact list."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from lapel.accounts.models import User
from lapel.clock import get_current_time
from lapel.connections.models import Connection
from lapel.connections.profiles import CONTACT_COLUMNS, build_contact
from lapel.connections.schemas import ConnectionDetail, ContactOverview
from lapel.connections.visibility import select_ticketed_event_ids
from lapel.errors import NotFoundError
from lapel.events.models import Event
from lapel.events.schemas import EventSummary
from lapel.pagination import MAX_PAGE_SIZE, Page, PageRequest, fetch_page_rows
from lapel.search import SEARCH_QUERY

EVENT_COLUMNS = [getattr(Event, name) for name in EventSummary.model_fields]
SELECT_CONNECTIONS = (
    select(Connection)
    .join(Connection.contact)
    .outerjoin(Event, (Event.id == Connection.met_at_event_id) & Event.published)
    .options(
        contains_eager(Connection.contact).load_only(*CONTACT_COLUMNS, raiseload=True),
        contains_eager(Connection.met_at_event).load_only(*EVENT_COLUMNS, raiseload=True),
    )
)


def select_connections(owner: User) -> Select[Connection]:
    return SELECT_CONNECTIONS.where(Connection.owner_id == owner.id)


@cache
def select_filtered_connections(
    *, has_query: bool, has_tag: bool, has_event: bool
) -> Select[Connection]:
    statement = SELECT_CONNECTIONS.where(Connection.owner_id == bindparam("owner_id"))
    if has_query:
        search_vector = User.search_vector.concat(Connection.search_vector)
        statement = statement.where(search_vector.bool_op("@@")(SEARCH_QUERY))
    if has_tag:
        tag = func.unnest(Connection.tags).column_valued()
        statement = statement.where(func.lower(bindparam("tag")).in_(select(func.lower(tag))))
    if has_event:
        statement = statement.where(Connection.met_at_event_id == bindparam("event_id"))
    return statement


def build_connection(owner: User, connection: Connection) -> ConnectionDetail:
    return ConnectionDetail.build_from(
        connection, contact=build_contact(owner, connection.contact, connection)
    )


async def get_connection(
    db: AsyncSession, owner: User, condition: ColumnElement[bool]
) -> ConnectionDetail:
    connection = await db.scalar(select_connections(owner).where(condition))
    if connection is None:
        raise NotFoundError("contact")
    return build_connection(owner, connection)


async def list_connections(
    db: AsyncSession,
    owner: User,
    page_request: PageRequest,
    *,
    query: str,
    tag: str | None,
    event_id: UUID | None,
) -> Page[ConnectionDetail]:
    rows, next_cursor = await fetch_page_rows(
        db,
        select_filtered_connections(
            has_query=bool(query.strip()), has_tag=bool(tag), has_event=bool(event_id)
        ),
        page_request,
        sort_key=[User.sort_name, Connection.id],
        parameters={
            "owner_id": owner.id,
            "query": query,
            "tag": tag,
            "event_id": event_id,
        },
    )
    return Page(items=[build_connection(owner, row[0]) for row in rows], next_cursor=next_cursor)


async def list_all_connections(db: AsyncSession, owner: User) -> list[ConnectionDetail]:
    connections = await db.scalars(select_connections(owner).order_by(User.sort_name))
    return [build_connection(owner, connection) for connection in connections]


async def get_overview(db: AsyncSession, owner: User) -> ContactOverview:
    is_owned = Connection.owner_id == owner.id
    tag = select(func.unnest(Connection.tags).label("tag")).where(is_owned).subquery().c.tag
    tags = select(func.min(tag)).group_by(func.lower(tag)).order_by(func.lower(tag))
    totals = await db.execute(
        select(func.count(), func.array(tags.scalar_subquery())).where(is_owned)
    )
    contact_count, tag_names = totals.one()
    events = await db.scalars(
        select(Event)
        .where(Event.published, Event.id.in_(select(Connection.met_at_event_id).where(is_owned)))
        .order_by(Event.starts_at.desc())
    )
    follow_ups = await db.scalars(
        select_connections(owner)
        .where(Connection.follow_up_at.is_not(None), User.deleted_at.is_(None))
        .order_by(Connection.follow_up_at)
        .limit(MAX_PAGE_SIZE)
    )
    return ContactOverview(
        contact_count=contact_count,
        tags=tag_names,
        events=[EventSummary.model_validate(event) for event in events],
        follow_ups=[build_connection(owner, connection) for connection in follow_ups],
    )


async def list_attended_events(db: AsyncSession, user: User) -> list[EventSummary]:
    """Return the latest events that have started and for which `user` holds a ticket."""
    events = await db.scalars(
        select(Event)
        .where(
            Event.id.in_(select_ticketed_event_ids(user.id)),
            Event.published,
            Event.starts_at <= get_current_time(),
        )
        .order_by(Event.starts_at.desc())
        .limit(MAX_PAGE_SIZE)
    )
    return [EventSummary.model_validate(event) for event in events]
