"""Group membership. Any member renames a group and adds contacts; its owner removes members."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.errors import InvalidInputError, NotAllowedError
from lapel.messaging.access import get_member
from lapel.messaging.models import Conversation, ConversationMember, ConversationType
from lapel.messaging.schemas import MAX_GROUP_SIZE, MAX_INVITEE_COUNT, MIN_INVITEE_COUNT
from lapel.pubsub.service import Topic, publish_event


async def lock_conversation(db: AsyncSession, conversation_id: UUID) -> Conversation:
    """Serialize changes to the conversation's members and counters until the transaction ends."""
    return await db.get_one(
        Conversation, conversation_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_group(db: AsyncSession, user_id: UUID, conversation_id: UUID) -> Conversation:
    member = await get_member(db, user_id, conversation_id)
    if member.conversation.type != ConversationType.GROUP:
        raise InvalidInputError("not_a_group", "Only a group can be changed.")
    return await lock_conversation(db, conversation_id)


async def list_member_ids(db: AsyncSession, conversation_id: UUID) -> list[UUID]:
    """Return the user ids in joining order."""
    user_ids = await db.scalars(
        select(ConversationMember.user_id)
        .where(ConversationMember.conversation_id == conversation_id)
        .order_by(ConversationMember.joined_at, ConversationMember.user_id)
    )
    return list(user_ids)


async def require_contacts(db: AsyncSession, user_id: UUID, invitee_ids: set[UUID]) -> None:
    contact_count = await db.scalar(
        select(func.count())
        .join_from(Connection, User, User.id == Connection.contact_user_id)
        .where(Connection.owner_id == user_id, User.id.in_(invitee_ids), User.is_active)
        .where(~build_block_condition(user_id, User.id), ~build_block_condition(User.id, user_id))
    )
    if contact_count != len(invitee_ids):
        raise NotAllowedError("not_connected", "Choose only contacts you can message.")


async def insert_members(db: AsyncSession, group: Conversation, user_ids: set[UUID]) -> None:
    db.add_all(
        ConversationMember(
            conversation_id=group.id,
            user_id=user_id,
            last_read_sequence_number=group.last_sequence_number,
        )
        for user_id in user_ids
    )
    await publish_event(db, Topic.CONVERSATIONS_CHANGED, await list_member_ids(db, group.id))


async def create_group(db: AsyncSession, owner_id: UUID, name: str, invitee_ids: set[UUID]) -> UUID:
    if not MIN_INVITEE_COUNT <= len(invitee_ids) <= MAX_INVITEE_COUNT:
        message = f"Choose {MIN_INVITEE_COUNT} to {MAX_INVITEE_COUNT} contacts."
        raise InvalidInputError("invalid_members", message, field="memberIds")
    await require_contacts(db, owner_id, invitee_ids)

    group = Conversation(type=ConversationType.GROUP, name=name, owner_id=owner_id)
    db.add(group)
    await db.flush()
    await insert_members(db, group, invitee_ids | {owner_id})
    return group.id


async def rename_group(db: AsyncSession, user_id: UUID, conversation_id: UUID, name: str) -> None:
    group = await lock_group(db, user_id, conversation_id)
    group.name = name
    await publish_event(db, Topic.CONVERSATIONS_CHANGED, await list_member_ids(db, group.id))


async def add_group_members(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, requested_ids: list[UUID]
) -> None:
    group = await lock_group(db, user_id, conversation_id)
    member_ids = await list_member_ids(db, group.id)
    invitee_ids = set(requested_ids) - set(member_ids)
    if len(member_ids) + len(invitee_ids) > MAX_GROUP_SIZE:
        message = f"A group holds you and up to {MAX_INVITEE_COUNT} others."
        raise InvalidInputError("group_full", message, field="memberIds")
    await require_contacts(db, user_id, invitee_ids)
    await insert_members(db, group, invitee_ids)


async def delete_member(db: AsyncSession, conversation: Conversation, user_id: UUID) -> None:
    """Remove `user_id` from the locked `conversation`. Ownership passes to the earliest member."""
    await db.execute(
        delete(ConversationMember).filter_by(conversation_id=conversation.id, user_id=user_id)
    )
    is_group = conversation.type == ConversationType.GROUP
    remaining_ids = await list_member_ids(db, conversation.id) if is_group else []
    if conversation.owner_id == user_id:
        conversation.owner_id = remaining_ids[0] if remaining_ids else None
    await publish_event(db, Topic.CONVERSATIONS_CHANGED, [user_id, *remaining_ids])


async def leave_conversation(db: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    member = await get_member(db, user_id, conversation_id)
    if member.conversation.type == ConversationType.DIRECT:
        raise InvalidInputError("cannot_leave", "Mute this conversation instead.")
    await delete_member(db, await lock_conversation(db, conversation_id), user_id)


async def remove_member(
    db: AsyncSession, user_id: UUID, conversation_id: UUID, removed_user_id: UUID
) -> None:
    if removed_user_id == user_id:
        await leave_conversation(db, user_id, conversation_id)
        return
    group = await lock_group(db, user_id, conversation_id)
    if group.owner_id != user_id:
        raise NotAllowedError("owner_only", "Only the group’s admin can remove members.")
    if removed_user_id in await list_member_ids(db, group.id):
        await delete_member(db, group, removed_user_id)
