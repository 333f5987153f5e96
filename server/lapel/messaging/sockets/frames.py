"""The JSON frames of `/ws`."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from lapel.accounts.models import NotificationCategory
from lapel.messaging.models import ConversationType
from lapel.messaging.schemas import MAX_SEQUENCE_NUMBER, ChatMessage, MessageRequest, ReadMarker
from lapel.schemas import RequestSchema, ResponseSchema


class AuthFrame(RequestSchema):
    type: Literal["auth"]
    token: str


class SendMessageFrame(MessageRequest):
    type: Literal["message:send"]


class MarkReadFrame(RequestSchema):
    type: Literal["read"]
    conversation_id: UUID
    sequence_number: int = Field(ge=0, le=MAX_SEQUENCE_NUMBER)


class AnnounceTypingFrame(RequestSchema):
    type: Literal["typing"]
    conversation_id: UUID


class PingFrame(RequestSchema):
    """The app's heartbeat. JavaScript cannot observe the protocol's own ping frames."""

    type: Literal["ping"]


class AuthSuccessFrame(ResponseSchema):
    """Every later change arrives as a frame. The client fetches earlier ones over HTTP."""

    type: Literal["auth:success"] = "auth:success"


class PongFrame(ResponseSchema):
    type: Literal["pong"] = "pong"


class NewMessageFrame(ResponseSchema):
    """Also the sender's acknowledgement. `is_muted` is the recipient's setting."""

    type: Literal["message:new"] = "message:new"
    message: ChatMessage
    conversation_type: ConversationType
    conversation_name: str | None
    is_muted: bool


class DeletedMessageFrame(ResponseSchema):
    type: Literal["message:deleted"] = "message:deleted"
    conversation_id: UUID
    message_id: UUID
    message: ChatMessage


class UnreadFrame(ResponseSchema):
    """Acknowledges a `read`, and follows a new or deleted message outside an event room."""

    type: Literal["unread"] = "unread"
    conversation_id: UUID
    is_muted: bool
    unread_count: int
    last_sequence_number: int
    last_read_sequence_number: int


class PeerReadFrame(ResponseSchema):
    """The other user of a direct conversation advanced their read marker."""

    type: Literal["read"] = "read"
    conversation_id: UUID
    read_marker: ReadMarker


class TypingFrame(ResponseSchema):
    type: Literal["typing"] = "typing"
    conversation_id: UUID
    user_id: UUID
    user_name: str


class ConversationsChangedFrame(ResponseSchema):
    """The user's conversations changed in name, members or settings."""

    type: Literal["conversations:changed"] = "conversations:changed"


class AccessChangedFrame(ResponseSchema):
    """The user's role, tickets or blocks changed."""

    type: Literal["access:changed"] = "access:changed"


class PushedNotification(ResponseSchema):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    path: str
    created_at: datetime


class NewNotificationFrame(ResponseSchema):
    type: Literal["notification:new"] = "notification:new"
    notification: PushedNotification


class ErrorFrame(ResponseSchema):
    """`status` is the failure's HTTP status code. The ids are those of the failed frame."""

    type: Literal["error"] = "error"
    status: int
    code: str
    message: str
    conversation_id: str | None = None
    client_message_id: str | None = None


ClientFrame = Annotated[
    SendMessageFrame | MarkReadFrame | AnnounceTypingFrame | PingFrame, Field(discriminator="type")
]
ServerFrame = Annotated[
    AuthSuccessFrame
    | PongFrame
    | NewMessageFrame
    | DeletedMessageFrame
    | UnreadFrame
    | PeerReadFrame
    | TypingFrame
    | ConversationsChangedFrame
    | AccessChangedFrame
    | NewNotificationFrame
    | ErrorFrame,
    Field(discriminator="type"),
]


class SocketProtocol(ResponseSchema):
    """Describes the frames in the OpenAPI document."""

    first_client_frame: AuthFrame
    client_frame: ClientFrame
    server_frame: ServerFrame
