from datetime import timedelta
from io import BytesIO
from typing import Any
from uuid import UUID

from PIL import Image, ImageDraw
from sqlalchemy import select

from dev.seed.context import SeedContext, read_toml
from lapel.accounts.models import User
from lapel.files.service import store_image
from lapel.messaging.conversations import build_direct_key
from lapel.messaging.models import Conversation, ConversationMember, ConversationType, Message
from lapel.registrations.holders import IS_VALID_TICKET
from lapel.registrations.models import Ticket

Record = dict[str, Any]

CHART_BAR_HEIGHTS = [150, 210, 190, 280, 330, 420]


def draw_chart() -> BytesIO:
    chart = Image.new("RGB", (1080, 600), "#11604F")
    drawing = ImageDraw.Draw(chart)
    for index, height in enumerate(CHART_BAR_HEIGHTS):
        left = 105 + index * 150
        color = "#F2C14E" if height == max(CHART_BAR_HEIGHTS) else "#6DB86B"
        drawing.rounded_rectangle((left, 520 - height, left + 120, 520), radius=16, fill=color)
    buffer = BytesIO()
    chart.save(buffer, "PNG")
    return buffer


async def store_chart(seed: SeedContext, uploader_id: UUID) -> UUID:
    image = await store_image(
        seed.db,
        seed.settings.upload_directory,
        draw_chart(),
        uploader_id=uploader_id,
        is_public=False,
    )
    return image.id


async def build_conversation(seed: SeedContext, record: Record) -> tuple[Conversation, set[UUID]]:
    """Return the conversation and the ids of its members."""
    if "event" in record:
        event_id = seed.events[record["event"]].id
        sender_ids = {seed.users[message["sender"]].id for message in record["messages"]}
        holders = select(User.id).join(Ticket).where(Ticket.event_id == event_id, IS_VALID_TICKET)
        holder_ids = set(await seed.db.scalars(holders))
        room = Conversation(type=ConversationType.EVENT_ROOM, event_id=event_id)
        return room, sender_ids | holder_ids

    member_ids = [seed.users[name].id for name in record["members"]]
    if "name" in record:
        conversation = Conversation(type=ConversationType.GROUP, name=record["name"])
    else:
        direct_key = build_direct_key(*member_ids)
        conversation = Conversation(type=ConversationType.DIRECT, direct_key=direct_key)
    conversation.owner_id = member_ids[0]
    return conversation, set(member_ids)


async def add_messages(
    seed: SeedContext, conversation: Conversation, records: list[Record]
) -> None:
    for sequence_number, record in enumerate(records, start=1):
        sender_id = seed.users[record["sender"]].id
        message = Message(
            conversation_id=conversation.id,
            sender_id=sender_id,
            client_message_id=f"seed-{sequence_number}",
            sequence_number=sequence_number,
            updated_sequence_number=sequence_number,
            body=record["body"],
            image_id=await store_chart(seed, sender_id) if record.get("has_chart") else None,
            sent_at=seed.now - timedelta(minutes=record["minutes_ago"]),
            deleted=record.get("deleted", False),
        )
        seed.db.add(message)
        conversation.last_message_at = message.sent_at
        conversation.last_sequence_number = conversation.updated_sequence_number = sequence_number


def add_members(
    seed: SeedContext, conversation: Conversation, member_ids: set[UUID], record: Record
) -> None:
    unmuted_ids = {seed.users[name].id for name in record.get("unmuted", [])}
    read_count = sum(not message.get("unread") for message in record["messages"])
    seed.db.add_all(
        ConversationMember(
            conversation_id=conversation.id,
            user_id=user_id,
            peer_id=(member_ids - {user_id}).pop() if conversation.direct_key else None,
            is_muted=conversation.event_id is not None and user_id not in unmuted_ids,
            last_read_sequence_number=read_count,
            last_read_at=conversation.last_message_at,
        )
        for user_id in member_ids
    )


async def seed_conversations(seed: SeedContext) -> None:
    for record in read_toml("conversations.toml")["conversations"]:
        conversation, member_ids = await build_conversation(seed, record)
        seed.db.add(conversation)
        await seed.db.flush()
        await add_messages(seed, conversation, record["messages"])
        add_members(seed, conversation, member_ids, record)
