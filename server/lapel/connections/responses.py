"""Composes a profile from the connections and messaging domains."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.models import Connection
from lapel.connections.profiles import build_contact
from lapel.connections.schemas import UserProfile
from lapel.messaging.conversations import can_start_direct_conversation
from lapel.messaging.models import ConversationMember


async def can_message_user(db: AsyncSession, viewer: User, user: User) -> bool:
    own_member = select(ConversationMember).filter_by(user_id=viewer.id, peer_id=user.id)
    has_conversation = await db.scalar(select(own_member.exists()))
    return has_conversation or await can_start_direct_conversation(db, viewer, user.id)


async def build_profile(db: AsyncSession, viewer: User, user: User) -> UserProfile:
    connection = await db.scalar(
        select(Connection).filter_by(owner_id=viewer.id, contact_user_id=user.id)
    )
    return UserProfile.build_from(
        build_contact(viewer, user, connection),
        connection_id=connection and connection.id,
        can_message=connection is not None or await can_message_user(db, viewer, user),
    )
