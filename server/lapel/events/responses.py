"""Events as one user sees them, with seat availability and that user's registration state."""

from typing import Any
from uuid import UUID

from pydantic import computed_field
from sqlalchemy import Select, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.errors import NotFoundError
from lapel.events.catalog import MATCHING_TAGS, PERIOD_CONDITIONS, RANKING_SORT_KEY
from lapel.events.models import Event, TicketType
from lapel.events.schemas import EventPeriod, EventSummary, TicketOffer, TicketTypeAvailability
from lapel.events.service import build_visible_condition
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.registrations.availability import REMAINING_COUNT, ViewerState, build_viewer_state
from lapel.search import match_search_query


class PersonalizedEvent(EventSummary):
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
    description: str
    lat: float | None
    lng: float | None
    published: bool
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
    Event.tags,
    MATCHING_TAGS.label("matching_tags"),
    build_viewer_state(bindparam("viewer_id")).label("viewer_state"),
)
SELECT_LIST_ITEMS = SELECT_PERSONALIZED_EVENTS.add_columns(OFFERS.label("offers"))
SELECT_DETAILS = SELECT_PERSONALIZED_EVENTS.add_columns(
    Event.description, Event.lat, Event.lng, Event.published
)
SELECT_TICKET_TYPES = (
    select(TicketType, REMAINING_COUNT)
    .where(TicketType.event_id == bindparam("event_id"))
    .order_by(TicketType.created_at, TicketType.id)
)


def bind_viewer(statement: Select[*tuple[Any, ...]], viewer: User) -> Select[*tuple[Any, ...]]:
    return statement.params(viewer_id=viewer.id, interests=viewer.interests)


async def list_events(
    db: AsyncSession,
    viewer: User,
    page_request: PageRequest,
    *,
    period: EventPeriod,
    query: str,
    tag: str,
) -> Page[EventListItem]:
    statement = SELECT_LIST_ITEMS.where(
        PERIOD_CONDITIONS[period], match_search_query(Event.search_vector, query)
    )
    if tag:
        statement = statement.where(Event.tags.contains([tag.strip().lower()]))
    is_past = period == EventPeriod.PAST
    return await fetch_page(
        db,
        bind_viewer(statement, viewer),
        page_request,
        item_schema=EventListItem,
        sort_key=[Event.starts_at, Event.id] if is_past else RANKING_SORT_KEY,
        is_descending=is_past,
    )


async def build_event_detail(db: AsyncSession, viewer: User, event_id: UUID) -> EventDetail:
    statement = SELECT_DETAILS.where(Event.id == event_id, build_visible_condition(viewer))
    event_row = (await db.execute(bind_viewer(statement, viewer))).first()
    if event_row is None:
        raise NotFoundError("event")

    ticket_type_rows = await db.execute(SELECT_TICKET_TYPES, {"event_id": event_id})
    ticket_types = [
        TicketTypeAvailability.build_from(ticket_type, remaining_count=remaining_count)
        for ticket_type, remaining_count in ticket_type_rows
    ]
    return EventDetail.build_from(event_row, ticket_types=ticket_types)
