from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.http.dependencies import Database, Paging
from lapel.news import editing, service
from lapel.news.schemas import NewPost, PostInput, PostStatus, StaffPostDetail, StaffPostSummary
from lapel.pagination import Page

router = APIRouter(prefix="/staff/posts", tags=["news"])


@router.get("")
async def list_staff_posts(
    db: Database, staff_user: StaffUser, paging: Paging, status: PostStatus | None = None
) -> Page[StaffPostSummary]:
    return await editing.list_staff_posts(db, paging, status)


@router.post("", status_code=201)
async def create_post(db: Database, staff_user: StaffUser, body: NewPost) -> StaffPostDetail:
    return StaffPostDetail.model_validate(await editing.create_post(db, body))


@router.get("/{post_id}")
async def get_staff_post(db: Database, staff_user: StaffUser, post_id: UUID) -> StaffPostDetail:
    return StaffPostDetail.model_validate(await service.get_post(db, staff_user, post_id))


@router.put("/{post_id}")
async def update_post(
    db: Database, staff_user: StaffUser, post_id: UUID, body: PostInput
) -> StaffPostDetail:
    return StaffPostDetail.model_validate(await editing.update_post(db, post_id, body))


@router.delete("/{post_id}", status_code=204)
async def delete_post(db: Database, staff_user: StaffUser, post_id: UUID) -> None:
    await editing.delete_post(db, post_id)
