from uuid import UUID

from fastapi import APIRouter

from lapel.accounts import blocks
from lapel.accounts.dependencies import CurrentUser
from lapel.accounts.schemas import PersonSummary
from lapel.http.dependencies import Database, Paging
from lapel.moderation.reporting import require_other_visible_user
from lapel.pagination import Page

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_users(
    db: Database, user: CurrentUser, paging: Paging
) -> Page[PersonSummary]:
    return await blocks.list_blocked_users(db, user.id, paging)


@router.get("/user-ids")
async def list_blocked_user_ids(db: Database, user: CurrentUser) -> list[UUID]:
    return await blocks.list_blocked_ids(db, user.id)


@router.put("/{user_id}", status_code=204)
async def block_user(db: Database, user: CurrentUser, user_id: UUID) -> None:
    await require_other_visible_user(db, user, user_id)
    await blocks.block_user(db, user.id, user_id)


@router.delete("/{user_id}", status_code=204)
async def unblock_user(db: Database, user: CurrentUser, user_id: UUID) -> None:
    await blocks.unblock_user(db, user.id, user_id)
