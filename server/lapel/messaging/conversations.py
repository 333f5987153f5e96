"""Starts direct conversations, joins event rooms and changes a member's own settings."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.connections.visibility import can_browse_directory, is_in_directory
from lapel.errors import InvalidInputError, NotAllowedError
from lapel.events.service import get_event
from lapel.messaging.access import get_member, require_reachable_peer
from lapel.messaging.groups import create_group
from lapel.messaging.models import Conversation, ConversationMember, ConversationType
from lapel.messaging.schemas import ConversationRequest
from lapel.pubsub.service import Topic, publish_event
from lapel.registrations.holders import has_valid_ticket


def build_direct_key(user_id: UUID, peer_id: UUID) -> str:
    return ":".join(sorted([str(user_id), str(peer_id)]))


async def can_start_direct_conversation(db: AsyncSession, user: User, peer_id: UUID) -> bool:
    pair = tuple_(Connection.owner_id, Connection.contact_user_id)
    connection_id = await db.scalar(
        select(Connection.id).where(pair.in_([(user.id, peer_id), (peer_id, user.id)]))
    )
    if connection_id:
        return True
    return await can_browse_directory(db, user) and await is_in_directory(db, peer_id)


async def open_direct_conversation(db: AsyncSession, user: User, peer_id: UUID) -> UUID:
    """Return the id of the pair's conversation, which is created on first use."""
    direct_key = build_direct_key(user.id, peer_id)
    select_id = select(Conversation.id).where(Conversation.direct_key == direct_key)
    if existing_id := await db.scalar(select_id):
        return existing_id

    if not await can_start_direct_conversation(db, user, peer_id):
        raise NotAllowedError("not_connected", "Connect with this person to message them.")
    await require_reachable_peer(db, user.id, peer_id)

    await db.execute(
        insert(Conversation)
        .values(type=ConversationType.DIRECT, direct_key=direct_key, owner_id=user.id)
        .on_conflict_do_nothing()
    )
    conversation_id = (await db.scalars(select_id)).one()
    members = [
        {"conversation_id": conversation_id, "user_id": user.id, "peer_id": peer_id},
        {"conversation_id": conversation_id, "user_id": peer_id, "peer_id": user.id},
    ]
    await db.execute(insert(ConversationMember).values(members).on_conflict_do_nothing())
    return conversation_id


async def join_event_room(db: AsyncSession, user: User, event_id: UUID) -> UUID:
    """Add `user` to the event's room, muted, and return its id. A member stays unchanged."""
    await get_event(db, user, event_id)
    if not (user.is_staff or await has_valid_ticket(db, user.id, event_id)):
        raise NotAllowedError("ticket_required", "Register for this event to join its room.")

    await db.execute(
        insert(Conversation)
        .values(type=ConversationType.EVENT_ROOM, event_id=event_id)
        .on_conflict_do_nothing()
    )
    result = await db.execute(
        select(Conversation.id, Conversation.last_sequence_number).filter_by(event_id=event_id)
    )
    room_id, last_sequence_number = result.one()
    await db.execute(
        insert(ConversationMember)
        .values(
            conversation_id=room_id,
            user_id=user.id,
            is_muted=True,
            last_read_sequence_number=last_sequence_number,
        )
        .on_conflict_do_nothing()
    )
    return room_id


async def open_conversation(db: AsyncSession, user: User, request: ConversationRequest) -> UUID:
    invitee_ids = set(request.member_ids) - {user.id}
    match request.type:
        case ConversationType.DIRECT:
            if len(invitee_ids) != 1:
                raise InvalidInputError("invalid_members", "Choose one person.", field="memberIds")
            return await open_direct_conversation(db, user, invitee_ids.pop())
        case ConversationType.GROUP:
            if request.name is None:
                raise InvalidInputError("name_required", "Name the group.", field="name")
            return await create_group(db, user.id, request.name, invitee_ids)
        case ConversationType.EVENT_ROOM:
            if request.event_id is None:
                raise InvalidInputError("event_required", "Choose an event.", field="eventId")
            return await join_event_room(db, user, request.event_id)


async def set_muted(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, *, is_muted: bool
) -> None:
    member = await get_member(db, user_id, conversation_id)
    member.is_muted = is_muted
    await publish_event(db, Topic.CONVERSATIONS_CHANGED, [user_id])
