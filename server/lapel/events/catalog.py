"""Which events are listed, and in what order."""

from sqlalchemy import and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.events.models import Event
from lapel.events.schemas import EventPeriod
from lapel.organization.service import CURRENT_TIME
from lapel.pagination import SortKey

IS_LISTED = and_(Event.published, Event.cancelled_at.is_(None))
IS_UPCOMING = and_(IS_LISTED, Event.ends_at > CURRENT_TIME)
PERIOD_CONDITIONS = {
    EventPeriod.UPCOMING: IS_UPCOMING,
    EventPeriod.PAST: and_(IS_LISTED, Event.ends_at <= CURRENT_TIME),
}
EVENT_TAG = func.unnest(Event.tags).column_valued("tag", joins_implicitly=True)
MAX_FILTER_TAG_COUNT = 30

# A statement with these expressions takes the user's `interests` as a parameter.
IS_MATCHING_TAG = any_(bindparam("interests", type_=Event.tags.type)) == EVENT_TAG
MATCHING_TAGS = func.array(
    select(EVENT_TAG).where(IS_MATCHING_TAG, IS_UPCOMING).correlate(Event).scalar_subquery()
)
MATCH_COUNT = select(func.count()).where(IS_MATCHING_TAG).correlate(Event).scalar_subquery()
RANKING_SORT_KEY: SortKey = [-MATCH_COUNT, Event.starts_at, Event.id]


async def list_event_tags(db: AsyncSession, period: EventPeriod) -> list[str]:
    """Return the tags of the events in `period`, most frequent first."""
    tags = await db.scalars(
        select(EVENT_TAG)
        .select_from(Event)
        .where(PERIOD_CONDITIONS[period])
        .group_by(EVENT_TAG)
        .order_by(func.count().desc(), EVENT_TAG)
        .limit(MAX_FILTER_TAG_COUNT)
    )
    return list(tags)
