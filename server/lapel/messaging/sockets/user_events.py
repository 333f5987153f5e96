"""Turns the events that address users into frames for this worker's sockets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import AuthSession, User
from lapel.messaging.sockets.frames import (
    AccessChangedFrame,
    ConversationsChangedFrame,
    NewNotificationFrame,
    PushedNotification,
)
from lapel.messaging.sockets.registry import ClientSocket, CloseCode, SocketRegistry
from lapel.notifications.models import Notification

SELECT_VALID_SESSION_IDS = (
    select(AuthSession.id)
    .join(AuthSession.user)
    .where(AuthSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))), User.is_active)
)


async def close_revoked_sockets(db: AsyncSession, sockets: list[ClientSocket]) -> None:
    parameters = {"session_ids": [socket.session_id for socket in sockets]}
    valid_session_ids = set(await db.scalars(SELECT_VALID_SESSION_IDS, parameters))
    for socket in sockets:
        if socket.session_id not in valid_session_ids:
            socket.close(CloseCode.SIGN_IN_REQUIRED)


async def deliver_access_change(
    db: AsyncSession, registry: SocketRegistry, user_ids: Sequence[UUID]
) -> None:
    if sockets := registry.list_sockets(user_ids):
        await close_revoked_sockets(db, sockets)
        registry.broadcast_frame(set(user_ids), AccessChangedFrame())


async def deliver_conversation_changes(
    db: AsyncSession, registry: SocketRegistry, user_ids: Sequence[UUID]
) -> None:
    registry.broadcast_frame(user_ids, ConversationsChangedFrame())


async def deliver_notifications(
    db: AsyncSession, registry: SocketRegistry, notification_ids: Sequence[UUID]
) -> None:
    statement = select(Notification).where(Notification.id.in_(notification_ids))
    for notification in await db.scalars(statement):
        if user_ids := registry.filter_connected([notification.user_id]):
            content = PushedNotification.model_validate(notification)
            registry.broadcast_frame(user_ids, NewNotificationFrame(notification=content))
