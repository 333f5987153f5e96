"""A user's block list. Messaging and the directory enforce it on each read and delivery."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import Block, User
from lapel.accounts.schemas import PersonSummary
from lapel.pagination import Page, PageRequest, fetch_page
from lapel.pubsub.service import Topic, publish_event

UserIdExpression = UUID | SQLColumnExpression[UUID | None]


def build_block_condition(
    blocker_id: UserIdExpression, blocked_id: UserIdExpression
) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


async def block_user(db: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    inserted_id = await db.scalar(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id)
        .on_conflict_do_nothing()
        .returning(Block.blocked_id)
    )
    if inserted_id:
        await publish_event(db, Topic.ACCESS_CHANGED, [blocker_id, blocked_id])


async def unblock_user(db: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(Block)
        .filter_by(blocker_id=blocker_id, blocked_id=blocked_id)
        .returning(Block.blocked_id)
    )
    if deleted_id:
        await publish_event(db, Topic.ACCESS_CHANGED, [blocker_id, blocked_id])


async def list_blocked_ids(db: AsyncSession, blocker_id: UUID) -> list[UUID]:
    return list(await db.scalars(select(Block.blocked_id).filter_by(blocker_id=blocker_id)))


async def list_blocked_users(
    db: AsyncSession, blocker_id: UUID, page_request: PageRequest
) -> Page[PersonSummary]:
    statement = (
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id, User.deleted_at.is_(None))
    )
    return await fetch_page(
        db,
        statement,
        page_request,
        item_schema=PersonSummary,
        sort_key=[Block.created_at, Block.blocked_id],
        is_descending=True,
    )
