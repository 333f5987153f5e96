from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.http.dependencies import Database, Paging
from lapel.news import service
from lapel.news.models import PostKind
from lapel.news.schemas import PostDetail, PostSummary
from lapel.pagination import Page

router = APIRouter(tags=["news"])


@router.get("/posts")
async def list_posts(
    db: Database, user: CurrentUser, paging: Paging, kind: PostKind | None = None
) -> Page[PostSummary]:
    return await service.list_posts(db, user, paging, kind)


@router.get("/posts/{post_id}")
async def get_post(db: Database, user: CurrentUser, post_id: UUID) -> PostDetail:
    return PostDetail.model_validate(await service.get_post(db, user, post_id))
