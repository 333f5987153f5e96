from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from lapel.accounts.schemas import PersonSummary
from lapel.messaging.models import ConversationType
from lapel.pagination import Page
from lapel.schemas import ClientId, Name, RequestSchema, ResponseSchema

MAX_BODY_LENGTH = 2000
MIN_INVITEE_COUNT = 2
MAX_INVITEE_COUNT = 50
MAX_GROUP_SIZE = MAX_INVITEE_COUNT + 1
MAX_SEQUENCE_NUMBER = 2**31 - 1

MemberIds = Annotated[list[UUID], Field(max_length=MAX_GROUP_SIZE)]


class ChatImage(ResponseSchema):
    id: UUID
    width: int
    height: int


class ChatMessage(ResponseSchema):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sender: PersonSummary
    client_message_id: str
    sequence_number: int
    updated_sequence_number: int
    body: str
    image: ChatImage | None
    sent_at: datetime
    deleted: bool

    @computed_field
    def image_url(self) -> str | None:
        return f"/messages/{self.id}/image" if self.image else None


class MessagePage(Page[ChatMessage]):
    updated_sequence_number: int = Field(
        description="The conversation's counter before `items` was read."
    )
    last_read_sequence_number: int
    hidden_sender_ids: list[UUID] = Field(
        description="The users whose messages are omitted because the caller blocked them."
    )


class MessagePreview(ResponseSchema):
    id: UUID
    sender_id: UUID
    sender_name: str
    body: str
    has_image: bool
    deleted: bool


class UnreadState(ResponseSchema):
    """`unread_count` covers the messages up to `last_sequence_number`, and stops at 100."""

    id: UUID
    is_muted: bool
    unread_count: int
    last_sequence_number: int
    last_read_sequence_number: int


class UnreadSummary(ResponseSchema):
    conversations: list[UnreadState]


class Peer(PersonSummary):
    is_deleted: bool


class ConversationSummary(UnreadState):
    type: ConversationType
    name: str | None = Field(description="The name of a group, or the title of a room's event.")
    event_id: UUID | None
    member_ids: list[UUID] = Field(description="An event room lists only the caller.")
    peer: Peer | None
    last_message: MessagePreview | None
    last_message_at: datetime


class SendRestriction(StrEnum):
    PEER_BLOCKED = "peer_blocked"
    # The peer blocked the caller, is suspended or is deleted. The caller is not told which.
    PEER_UNAVAILABLE = "peer_unavailable"


class ReadMarker(ResponseSchema):
    conversation_id: UUID
    user_id: UUID
    last_read_sequence_number: int
    last_read_at: datetime | None


class ConversationDetail(ConversationSummary):
    owner_id: UUID | None
    member_count: int
    members: list[PersonSummary] = Field(description="Empty unless the conversation is a group.")
    peer_read_marker: ReadMarker | None
    send_restriction: SendRestriction | None


class ConversationRequest(RequestSchema):
    """`direct` takes one member id, `group` takes a name too, and `event_room` takes `event_id`."""

    type: ConversationType
    member_ids: MemberIds = Field(default_factory=list)
    name: Name | None = None
    event_id: UUID | None = None


class GroupNameRequest(RequestSchema):
    name: Name


class GroupMembersRequest(RequestSchema):
    member_ids: Annotated[MemberIds, Field(min_length=1)]


class MuteRequest(RequestSchema):
    is_muted: bool


class MessageRequest(RequestSchema):
    conversation_id: UUID
    client_message_id: Annotated[ClientId, StringConstraints(strip_whitespace=False)]
    body: str = Field(default="", max_length=MAX_BODY_LENGTH)
    image_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and not self.image_id:
            raise ValueError("Write a message or add a photo.")
        return self
