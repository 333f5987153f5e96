from lapel.events.responses import EventListItem
from lapel.events.schemas import EventSummary
from lapel.news.schemas import PostSummary
from lapel.schemas import ResponseSchema


class RecentEvent(EventSummary):
    """An event that has just ended, with the number of the user's contacts who were met there."""

    contact_count: int


class Home(ResponseSchema):
    next_event: EventSummary | None
    recent_event: RecentEvent | None
    announcements: list[PostSummary]
    recommended_events: list[EventListItem]
