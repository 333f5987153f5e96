from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lapel.accounts.models import User
from lapel.database import Base, CreatedAt, FalseByDefault, PrimaryKey
from lapel.files.models import Image
from lapel.search import create_search_column

SequenceNumber = Annotated[int, mapped_column(default=0, server_default="0")]


class ConversationType(StrEnum):
    DIRECT = "direct"
    GROUP = "group"
    EVENT_ROOM = "event_room"


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(type = 'direct') = (direct_key IS NOT NULL)", name="direct_has_key"),
        CheckConstraint("(type = 'group') = (name IS NOT NULL)", name="group_has_name"),
        CheckConstraint("(type = 'event_room') = (event_id IS NOT NULL)", name="room_has_event"),
    )

    id: Mapped[PrimaryKey]
    type: Mapped[ConversationType]
    name: Mapped[str | None]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), unique=True
    )
    # The two user ids in sorted order, so that a pair has one direct conversation.
    direct_key: Mapped[str | None] = mapped_column(unique=True)
    # The administrator of a group, or the user who started a direct conversation.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Advances when a message is created.
    last_sequence_number: Mapped[SequenceNumber]
    # Advances when a message is created or deleted.
    updated_sequence_number: Mapped[SequenceNumber]
    # The creation time until the first message.
    last_message_at: Mapped[CreatedAt]
    search_vector: Mapped[str] = create_search_column("name")


class ConversationMember(Base):
    """A user's membership of a conversation, with their read marker."""

    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # The other user of a direct conversation.
    peer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_muted: Mapped[FalseByDefault]
    last_read_sequence_number: Mapped[SequenceNumber]
    last_read_at: Mapped[datetime | None]
    # The last message that a digest mail covered.
    last_mailed_sequence_number: Mapped[SequenceNumber]
    joined_at: Mapped[CreatedAt]

    conversation: Mapped[Conversation] = relationship(lazy="raise")


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("conversation_id", "updated_sequence_number"),
        UniqueConstraint("sender_id", "conversation_id", "client_message_id"),
        Index(None, "sender_id", "sent_at"),
        Index(None, "image_id", postgresql_where=text("image_id IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[str]
    sequence_number: Mapped[int]
    updated_sequence_number: Mapped[int]
    body: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("images.id", ondelete="SET NULL"))
    sent_at: Mapped[CreatedAt]
    deleted: Mapped[FalseByDefault]

    conversation: Mapped[Conversation] = relationship(lazy="raise")
    sender: Mapped[User] = relationship(lazy="raise")
    image: Mapped[Image | None] = relationship(lazy="raise")


class PendingAttachment(Base):
    """An uploaded chat image that no message references yet."""

    __tablename__ = "pending_attachments"

    image_id: Mapped[UUID] = mapped_column(
        ForeignKey("images.id", ondelete="CASCADE"), primary_key=True
    )
