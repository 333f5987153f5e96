from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.events import responses
from lapel.events.catalog import list_event_tags
from lapel.events.responses import EventDetail, EventListItem
from lapel.events.schemas import EventPeriod, EventTags
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    db: Database,
    user: CurrentUser,
    paging: Paging,
    period: EventPeriod = EventPeriod.UPCOMING,
    query: SearchQuery = "",
    tag: SearchQuery = "",
) -> Page[EventListItem]:
    return await responses.list_events(db, user, paging, period=period, query=query, tag=tag)


@router.get("/event-tags")
async def get_event_tags(db: Database, user: CurrentUser, period: EventPeriod) -> EventTags:
    return EventTags(tags=await list_event_tags(db, period))


@router.get("/events/{event_id}")
async def get_event(db: Database, user: CurrentUser, event_id: UUID) -> EventDetail:
    return await responses.build_event_detail(db, user, event_id)
