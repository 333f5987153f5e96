from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select

from lapel.accounts.models import User
from lapel.events.models import Event
from lapel.messaging.models import Conversation, ConversationMember


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match a group's name, a peer's name and company, or the title of a room's event."""
    search_query = select(func.to_search_query(query)).scalar_subquery()

    def match_columns(
        stored_vector: SQLColumnExpression[str], *columns: SQLColumnExpression[str | None]
    ) -> ColumnElement[bool]:
        # `stored_vector` covers more than `columns`, but spares most rows a computed vector.
        computed_vector = func.to_search_vector(*columns)
        return stored_vector.bool_op("@@")(search_query) & computed_vector.bool_op("@@")(
            search_query
        )

    return or_(
        Conversation.search_vector.bool_op("@@")(search_query),
        select(match_columns(User.search_vector, User.name, User.company))
        .where(User.id == ConversationMember.peer_id)
        .scalar_subquery(),
        select(match_columns(Event.search_vector, Event.title))
        .where(Event.id == Conversation.event_id)
        .scalar_subquery(),
    )
