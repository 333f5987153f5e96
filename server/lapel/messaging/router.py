from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from lapel.accounts.dependencies import CurrentUser
from lapel.errors import NotFoundError
from lapel.files.encoding import ImageVariant
from lapel.files.service import get_image_path
from lapel.http.dependencies import Context, Database, Paging, SearchQuery
from lapel.messaging import attachments, conversations, erasure, groups, history, summaries, unread
from lapel.messaging.models import ConversationType
from lapel.messaging.schemas import (
    MAX_SEQUENCE_NUMBER,
    ChatImage,
    ConversationDetail,
    ConversationRequest,
    ConversationSummary,
    GroupMembersRequest,
    GroupNameRequest,
    MessagePage,
    MuteRequest,
    UnreadSummary,
)
from lapel.pagination import Page

router = APIRouter(tags=["messaging"])


@router.get("/conversations")
async def list_conversations(
    db: Database,
    user: CurrentUser,
    paging: Paging,
    conversation_type: Annotated[ConversationType | None, Query(alias="type")] = None,
    query: SearchQuery = "",
) -> Page[ConversationSummary]:
    return await summaries.list_conversations(db, user.id, paging, conversation_type, query)


@router.post("/conversations", status_code=201)
async def open_conversation(
    db: Database, user: CurrentUser, body: ConversationRequest
) -> ConversationDetail:
    """Create a group, join an event room, or get or create a direct conversation."""
    conversation_id = await conversations.open_conversation(db, user, body)
    return await summaries.get_conversation(db, user.id, conversation_id)


@router.get("/conversations/unread")
async def get_unread_summary(db: Database, user: CurrentUser) -> UnreadSummary:
    return await unread.get_unread_summary(db, user.id)


@router.post("/conversations/read", status_code=204)
async def mark_all_conversations_read(db: Database, user: CurrentUser) -> None:
    await unread.mark_all_read(db, user.id)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    db: Database, user: CurrentUser, conversation_id: UUID
) -> ConversationDetail:
    return await summaries.get_conversation(db, user.id, conversation_id)


@router.put("/conversations/{conversation_id}/name", status_code=204)
async def rename_group(
    db: Database, user: CurrentUser, conversation_id: UUID, body: GroupNameRequest
) -> None:
    await groups.rename_group(db, user.id, conversation_id, body.name)


@router.put("/conversations/{conversation_id}/mute", status_code=204)
async def set_conversation_muted(
    db: Database, user: CurrentUser, conversation_id: UUID, body: MuteRequest
) -> None:
    await conversations.set_muted(db, user.id, conversation_id, is_muted=body.is_muted)


@router.post("/conversations/{conversation_id}/members", status_code=204)
async def add_group_members(
    db: Database, user: CurrentUser, conversation_id: UUID, body: GroupMembersRequest
) -> None:
    await groups.add_group_members(db, user.id, conversation_id, body.member_ids)


@router.delete("/conversations/{conversation_id}/members/{user_id}", status_code=204)
async def remove_conversation_member(
    db: Database, user: CurrentUser, conversation_id: UUID, user_id: UUID
) -> None:
    """Remove a group member. With the caller's own id, leave a group or an event room."""
    await groups.remove_member(db, user.id, conversation_id, user_id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    db: Database, user: CurrentUser, paging: Paging, conversation_id: UUID
) -> MessagePage:
    return await history.list_messages(db, user.id, conversation_id, paging)


@router.get("/conversations/{conversation_id}/message-changes")
async def list_message_changes(
    db: Database,
    user: CurrentUser,
    paging: Paging,
    conversation_id: UUID,
    after: Annotated[int, Query(ge=0, le=MAX_SEQUENCE_NUMBER)],
) -> MessagePage:
    return await history.list_message_changes(db, user.id, conversation_id, paging, after)


@router.post("/conversations/{conversation_id}/images", status_code=201)
async def upload_chat_image(
    db: Database, context: Context, user: CurrentUser, conversation_id: UUID, file: UploadFile
) -> ChatImage:
    image = await attachments.store_attachment(
        db, context.settings.upload_directory, user.id, conversation_id, file.file
    )
    return ChatImage.model_validate(image)


@router.get("/messages/{message_id}/image", include_in_schema=False)
async def get_message_image(
    db: Database,
    context: Context,
    user: CurrentUser,
    message_id: UUID,
    variant: ImageVariant = ImageVariant.FULL,
) -> FileResponse:
    message = await history.get_message(db, user.id, message_id)
    if message.image_id is None:
        raise NotFoundError("image")
    return FileResponse(
        get_image_path(context.settings.upload_directory, message.image_id, variant),
        headers={"Cache-Control": "no-store"},
    )


@router.delete("/messages/{message_id}", status_code=204)
async def delete_message(db: Database, user: CurrentUser, message_id: UUID) -> None:
    await erasure.delete_own_message(db, user.id, message_id)
