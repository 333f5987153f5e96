from datetime import timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.database import inline_constant
from lapel.events.catalog import IS_UPCOMING, MATCH_COUNT, RANKING_SORT_KEY
from lapel.events.models import Event
from lapel.events.responses import (
    SELECT_EVENT_SUMMARIES,
    SELECT_LIST_ITEMS,
    build_viewer_parameters,
)
from lapel.home.schemas import Home
from lapel.news.models import PostKind
from lapel.news.service import list_posts
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import PageRequest
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Ticket

ANNOUNCEMENT_COUNT = 3
RECOMMENDATION_COUNT = 6
FOLLOW_UP_PERIOD = timedelta(days=14)

IS_REGISTERED = Event.id.in_(
    select(Ticket.event_id).where(Ticket.holder_user_id == bindparam("viewer_id"), IS_VALID_TICKET)
)
SELECT_NEXT_EVENT = (
    SELECT_EVENT_SUMMARIES.where(IS_UPCOMING, IS_REGISTERED)
    .order_by(Event.starts_at, Event.id)
    .limit(1)
)
SELECT_RECOMMENDED_EVENTS = (
    SELECT_LIST_ITEMS.where(IS_UPCOMING, ~IS_REGISTERED, MATCH_COUNT > 0)
    .order_by(*RANKING_SORT_KEY)
    .limit(inline_constant(RECOMMENDATION_COUNT))
)
SELECT_RECENT_EVENT = (
    SELECT_EVENT_SUMMARIES.add_columns(func.count().label("contact_count"))
    .join(Connection, Connection.met_at_event_id == Event.id)
    .where(
        Connection.owner_id == bindparam("viewer_id"),
        Event.ends_at.between(CURRENT_TIME - FOLLOW_UP_PERIOD, CURRENT_TIME),
        Event.published,
    )
    .group_by(Event.id)
    .order_by(Event.ends_at.desc())
    .limit(1)
)


async def get_home(db: AsyncSession, user: User) -> Home:
    parameters = build_viewer_parameters(user)
    announcements = await list_posts(
        db, user, PageRequest(limit=ANNOUNCEMENT_COUNT), PostKind.ANNOUNCEMENT
    )
    return Home(
        next_event=(await db.execute(SELECT_NEXT_EVENT, parameters)).first(),
        recent_event=(await db.execute(SELECT_RECENT_EVENT, parameters)).first(),
        announcements=announcements.items,
        recommended_events=(await db.execute(SELECT_RECOMMENDED_EVENTS, parameters)).all(),
    )
