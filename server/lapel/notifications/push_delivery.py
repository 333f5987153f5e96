"""Sends each push at most once, however many workers receive its event."""

import asyncio
import logging
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.database import SessionFactory, match_ids
from lapel.formatting import truncate_text
from lapel.notifications.models import DeviceToken, Notification, PushClaim
from lapel.notifications.push import InvalidDeviceTokenError, PushMessage, PushSender

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 10
# Providers limit a payload to 4 KB.
MAX_PUSH_BODY_LENGTH = 200


class PendingPush(NamedTuple):
    device: DeviceToken
    message: PushMessage


async def list_notification_pushes(
    db: AsyncSession, notification_ids: Sequence[UUID]
) -> list[PendingPush]:
    rows = await db.execute(
        select(DeviceToken, Notification)
        .join(Notification, Notification.user_id == DeviceToken.user_id)
        .where(match_ids(Notification.id, notification_ids))
    )
    return [PendingPush(device, build_push_message(notification)) for device, notification in rows]


def build_push_message(notification: Notification) -> PushMessage:
    return PushMessage(
        id=str(notification.id),
        title=notification.title,
        body=truncate_text(notification.body, MAX_PUSH_BODY_LENGTH),
        data={"path": notification.path, "notificationId": str(notification.id)},
    )


async def claim_pushes(db: AsyncSession, pushes: list[PendingPush]) -> list[PendingPush]:
    """Return those of `pushes` that no other worker has claimed."""
    if not pushes:
        return []
    # A fixed insertion order prevents a deadlock between workers.
    push_ids = sorted({push.message.id for push in pushes})
    result = await db.scalars(
        insert(PushClaim)
        .values([{"push_id": push_id} for push_id in push_ids])
        .on_conflict_do_nothing()
        .returning(PushClaim.push_id)
    )
    claimed_ids = set(result)
    return [push for push in pushes if push.message.id in claimed_ids]


async def deliver_push(
    session_factory: SessionFactory, push_sender: PushSender, push: PendingPush
) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await push_sender.send_push(push.device.token, push.device.platform, push.message)
    except InvalidDeviceTokenError:
        async with session_factory.begin() as db:
            await db.execute(delete(DeviceToken).filter_by(token=push.device.token))
    except Exception as error:
        # One failing device must not affect the others.
        logger.warning("Delivery of push %s failed", push.message.id, exc_info=error)
