"""Events as one user sees them, with seat availability and that user's registration state."""

from functools import cache
from uuid import UUID

from pydantic import computed_field
from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.catalog import MATCHING_TAGS, PERIOD_CONDITIONS, RANKING_SORT_KEY
from lapel.events.models import Event, TicketType
from lapel.events.schemas import EventPeriod, EventSummary, TicketOffer, TicketTypeAvailability
from lapel.events.service import build_visible_condition
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import Page, PageRequest, RowStatement, fetch_page
from lapel.registrations.availability import REMAINING_COUNT, ViewerState, build_viewer_state
from lapel.search import SEARCH_QUERY


class PersonalizedEvent(EventSummary):
    description: str
    lat: float | None
    lng: float | None
    published: bool
    tags: list[str]
    matching_tags: list[str]
    viewer_state: ViewerState | None

    @computed_field
    def is_recommended(self) -> bool:
        return bool(self.matching_tags)


class EventListItem(PersonalizedEvent):
    """`offers` are the ticket types whose sale period is open."""

    offers: list[TicketOffer]


class EventDetail(PersonalizedEvent):
    ticket_types: list[TicketTypeAvailability]


OFFERS = func.array(
    select(
        func.json_build_object(
            *("price_cents", TicketType.price_cents),
            *("currency", TicketType.currency),
            *("remaining_count", REMAINING_COUNT),
        )
    )
    .where(
        TicketType.event_id == Event.id,
        or_(TicketType.sales_start_at.is_(None), TicketType.sales_start_at <= CURRENT_TIME),
        func.least(TicketType.sales_end_at, Event.ends_at) > CURRENT_TIME,
    )
    .scalar_subquery()
)
SELECT_EVENT_SUMMARIES = select(*(getattr(Event, name) for name in EventSummary.model_fields))
SELECT_PERSONALIZED_EVENTS = SELECT_EVENT_SUMMARIES.add_columns(
    Event.description,
    Event.lat,
    Event.lng,
    Event.published,
    Event.tags,
    MATCHING_TAGS.label("matching_tags"),
    build_viewer_state(bindparam("viewer_id")).label("viewer_state"),
)
SELECT_LIST_ITEMS = SELECT_PERSONALIZED_EVENTS.add_columns(OFFERS.label("offers"))
SELECT_TICKET_TYPES = (
    select(TicketType, REMAINING_COUNT)
    .where(TicketType.event_id == bindparam("event_id"))
    .order_by(TicketType.created_at, TicketType.id)
)


def build_viewer_parameters(viewer: User) -> dict[str, object]:
    return {"viewer_id": viewer.id, "interests": viewer.interests}


@cache
def select_listed_events(period: EventPeriod, *, has_query: bool, has_tag: bool) -> RowStatement:
    statement = SELECT_LIST_ITEMS.where(PERIOD_CONDITIONS[period])
    if has_query:
        statement = statement.where(Event.search_vector.bool_op("@@")(SEARCH_QUERY))
    if has_tag:
        statement = statement.where(Event.tags.contains(bindparam("tags")))
    return statement


async def list_events(
    db: AsyncSession,
    viewer: User,
    page_request: PageRequest,
    *,
    period: EventPeriod,
    query: str,
    tag: str,
) -> Page[EventListItem]:
    filters = {"query": query, "tags": [tag.strip().lower()]}
    is_past = period == EventPeriod.PAST
    return await fetch_page(
        db,
        select_listed_events(period, has_query=bool(query.strip()), has_tag=bool(tag)),
        page_request,
        item_schema=EventListItem,
        sort_key=[Event.starts_at, Event.id] if is_past else RANKING_SORT_KEY,
        is_descending=is_past,
        parameters=build_viewer_parameters(viewer) | filters,
    )


async def build_event_detail(db: AsyncSession, viewer: User, event_id: UUID) -> EventDetail:
    statement = SELECT_PERSONALIZED_EVENTS.where(
        Event.id == event_id, build_visible_condition(viewer)
    )
    event_row = (await db.execute(statement, build_viewer_parameters(viewer))).first()
    if event_row is None:
        raise NotFoundError("event")

    ticket_type_rows = await db.execute(SELECT_TICKET_TYPES, {"event_id": event_id})
    ticket_types = [
        TicketTypeAvailability.build_from(ticket_type, remaining_count=remaining_count)
        for ticket_type, remaining_count in ticket_type_rows
    ]
    return EventDetail.build_from(event_row, ticket_types=ticket_types)
