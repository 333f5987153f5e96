"""Who may read a conversation and write to it. HTTP reads and socket delivery share these rules."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from lapel.accounts.blocks import build_block_condition
from lapel.accounts.models import User
from lapel.errors import NotAllowedError, NotFoundError
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.messaging.schemas import SendRestriction
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Ticket

RESTRICTION_MESSAGES = {
    SendRestriction.PEER_BLOCKED: "Unblock this person to message them.",
    SendRestriction.PEER_UNAVAILABLE: "This person can’t receive your messages.",
}


# Applies to a statement that joins `ConversationMember` and `Conversation`. Room access is derived
# on each read, so it ends in the transaction that cancels or transfers the ticket.
HAS_ACCESS = or_(
    Conversation.event_id.is_(None),
    exists()
    .where(
        Ticket.holder_user_id == ConversationMember.user_id,
        Ticket.event_id == Conversation.event_id,
        IS_VALID_TICKET,
    )
    .correlate_except(Ticket),
    exists().where(User.id == ConversationMember.user_id, User.is_staff).correlate_except(User),
)

IS_REQUESTED_MEMBER = and_(
    ConversationMember.conversation_id == bindparam("conversation_id"),
    ConversationMember.user_id == bindparam("user_id"),
    HAS_ACCESS,
)
SELECT_MEMBER = (
    select(ConversationMember)
    .join(Conversation)
    .options(contains_eager(ConversationMember.conversation))
    .where(IS_REQUESTED_MEMBER)
)

# Why `user_id` cannot message the statement's `User`, or NULL.
SEND_RESTRICTION = case(
    (build_block_condition(bindparam("user_id"), User.id), SendRestriction.PEER_BLOCKED.value),
    (build_block_condition(User.id, bindparam("user_id")), SendRestriction.PEER_UNAVAILABLE.value),
    (~User.is_active, SendRestriction.PEER_UNAVAILABLE.value),
)
SELECT_SEND_RESTRICTION = select(SEND_RESTRICTION).where(User.id == bindparam("peer_id"))


class SendRestrictedError(NotAllowedError):
    def __init__(self, restriction: SendRestriction) -> None:
        super().__init__(restriction.value, RESTRICTION_MESSAGES[restriction])


async def get_member(db: AsyncSession, user_id: UUID, conversation_id: UUID) -> ConversationMember:
    """Return the membership with its conversation loaded, or raise NotFoundError without access."""
    parameters = {"user_id": user_id, "conversation_id": conversation_id}
    member = await db.scalar(SELECT_MEMBER, parameters)
    if member is None:
        raise NotFoundError("conversation")
    return member


async def get_send_restriction(
    db: AsyncSession, user_id: UUID, peer_id: UUID | None
) -> SendRestriction | None:
    """Return why `user_id` cannot message `peer_id`, which is None in a group or room."""
    if peer_id is None:
        return None
    value = await db.scalar(SELECT_SEND_RESTRICTION, {"user_id": user_id, "peer_id": peer_id})
    return SendRestriction(value) if value else None


async def require_reachable_peer(db: AsyncSession, user_id: UUID, peer_id: UUID | None) -> None:
    if restriction := await get_send_restriction(db, user_id, peer_id):
        raise SendRestrictedError(restriction)


async def shares_conversation(db: AsyncSession, viewer_id: UUID, user_id: UUID) -> bool:
    """Return whether `user_id` is in a private conversation of the viewer, or wrote in a room."""
    other_member = aliased(ConversationMember)
    is_room = Conversation.type == ConversationType.EVENT_ROOM
    is_member = exists().where(
        other_member.conversation_id == Conversation.id, other_member.user_id == user_id
    )
    is_sender = exists().where(
        Message.conversation_id == Conversation.id, Message.sender_id == user_id
    )
    conversation_id = await db.scalar(
        select(Conversation.id)
        .join(ConversationMember)
        .where(ConversationMember.user_id == viewer_id, HAS_ACCESS)
        .where((~is_room & is_member) | is_sender)
        .limit(1)
    )
    return conversation_id is not None
