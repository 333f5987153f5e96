"""Reads a user's conversations. One statement returns a page with its previews and counts."""

from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ColumnElement,
    Integer,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lapel.accounts.models import User
from lapel.accounts.schemas import PersonSummary
from lapel.errors import NotFoundError
from lapel.events.models import Event
from lapel.messaging.access import HAS_ACCESS, get_member, get_send_restriction
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.messaging.schemas import ConversationDetail, ConversationSummary
from lapel.messaging.search import build_search_condition
from lapel.messaging.unread import IS_VISIBLE_MESSAGE, SELECT_UNREAD_STATES
from lapel.pagination import Page, PageRequest, decode_cursor, encode_cursor

PREVIEW_LENGTH = 120


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    pairs = [(literal_column(f"'{name}'", JSON), column) for name, column in columns.items()]
    return func.json_build_object(*chain.from_iterable(pairs), type_=JSON)


group_member = aliased(ConversationMember)

# Each subquery is in the select list, so PostgreSQL evaluates it only for the rows of the page.
CONVERSATION_NAME = func.coalesce(
    Conversation.name,
    select(Event.title).where(Event.id == Conversation.event_id).scalar_subquery(),
)
GROUP_MEMBER_IDS = (
    select(func.array_agg(group_member.user_id))
    .where(group_member.conversation_id == Conversation.id)
    .scalar_subquery()
)
MEMBER_IDS = case(
    (Conversation.type == ConversationType.GROUP, GROUP_MEMBER_IDS),
    (Conversation.type == ConversationType.EVENT_ROOM, array([ConversationMember.user_id])),
    else_=array([ConversationMember.user_id, ConversationMember.peer_id]),
)
PERSON_COLUMNS = {name: getattr(User, name) for name in PersonSummary.model_fields}
PEER = (
    select(build_json_object(**PERSON_COLUMNS, is_deleted=User.deleted_at.is_not(None)))
    .where(User.id == ConversationMember.peer_id)
    .scalar_subquery()
)
LAST_MESSAGE = (
    select(
        build_json_object(
            id=Message.id,
            sender_id=Message.sender_id,
            sender_name=select(User.name).where(User.id == Message.sender_id).scalar_subquery(),
            body=func.left(Message.body, PREVIEW_LENGTH),
            has_image=Message.image_id.is_not(None),
            deleted=Message.deleted,
        )
    )
    .where(IS_VISIBLE_MESSAGE)
    .order_by(Message.sequence_number.desc())
    # With a bound limit, PostgreSQL's generic plan would expect a tenth of the history.
    .limit(literal_column("1"))
    .correlate_except(Message)
    .scalar_subquery()
)

SELECT_SUMMARIES = SELECT_UNREAD_STATES.add_columns(
    Conversation.type,
    Conversation.event_id,
    Conversation.last_message_at,
    CONVERSATION_NAME.label("name"),
    MEMBER_IDS.label("member_ids"),
    PEER.label("peer"),
    LAST_MESSAGE.label("last_message"),
).where(ConversationMember.user_id == bindparam("user_id"))
SELECT_SUMMARY = SELECT_SUMMARIES.where(Conversation.id == bindparam("conversation_id"))

# Complete with its order and limit, instead of going through `fetch_page`: SQLAlchemy takes longer
# to derive the cache key of a new statement of this size than PostgreSQL takes to execute it.
SELECT_SUMMARY_PAGE = (
    SELECT_SUMMARIES.where(
        # The recipient sees a direct conversation from its first message.
        ConversationMember.peer_id.is_(None)
        | (Conversation.last_sequence_number > 0)
        | (Conversation.owner_id == ConversationMember.user_id)
    )
    .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
    .limit(bindparam("row_limit", type_=Integer, literal_execute=True))
)


async def list_conversations(
    db: AsyncSession,
    user_id: UUID,
    page_request: PageRequest,
    conversation_type: ConversationType | None,
    query: str,
) -> Page[ConversationSummary]:
    statement = SELECT_SUMMARY_PAGE
    if conversation_type:
        statement = statement.where(Conversation.type == conversation_type)
    if query.strip():
        statement = statement.where(build_search_condition(query))
    if page_request.cursor:
        cursor_values = decode_cursor(page_request.cursor, (datetime, UUID))
        row_key = tuple_(Conversation.last_message_at, Conversation.id)
        statement = statement.where(row_key < cursor_values)

    result = await db.execute(statement, {"user_id": user_id, "row_limit": page_request.limit + 1})
    rows = result.mappings().all()
    items = [ConversationSummary.model_validate(row) for row in rows[: page_request.limit]]
    if len(rows) == len(items):
        return Page(items=items, next_cursor=None)
    return Page(items=items, next_cursor=encode_cursor([items[-1].last_message_at, items[-1].id]))


async def list_group_members(db: AsyncSession, conversation: Conversation) -> list[User]:
    if conversation.type != ConversationType.GROUP:
        return []
    users = await db.scalars(
        select(User)
        .join(ConversationMember, ConversationMember.user_id == User.id)
        .where(ConversationMember.conversation_id == conversation.id)
        .order_by(User.sort_name, User.id)
    )
    return list(users)


async def count_members(db: AsyncSession, conversation_id: UUID) -> int:
    result = await db.execute(
        select(func.count())
        .join_from(ConversationMember, Conversation)
        .where(Conversation.id == conversation_id, HAS_ACCESS)
    )
    return result.scalar_one()


async def get_conversation(
    db: AsyncSession, user_id: UUID, conversation_id: UUID
) -> ConversationDetail:
    member = await get_member(db, user_id, conversation_id)
    parameters = {"user_id": user_id, "conversation_id": conversation_id}
    summary = (await db.execute(SELECT_SUMMARY, parameters)).one_or_none()
    if summary is None:
        raise NotFoundError("conversation")

    send_restriction = await get_send_restriction(db, user_id, member.peer_id)
    peer_read_marker = None
    if member.peer_id and not send_restriction:
        peer_read_marker = await db.get(ConversationMember, (conversation_id, member.peer_id))
    return ConversationDetail.build_from(
        summary,
        owner_id=member.conversation.owner_id,
        member_count=await count_members(db, conversation_id),
        members=await list_group_members(db, member.conversation),
        peer_read_marker=peer_read_marker,
        send_restriction=send_restriction,
    )
