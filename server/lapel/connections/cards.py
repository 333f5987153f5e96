"""Business cards. Holding a card's token is the permission to read it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.connections.schemas import BusinessCard
from lapel.errors import NotFoundError


def build_card(user: User, public_url: str) -> BusinessCard:
    return BusinessCard(card_token=user.card_token, url=f"{public_url}/cards/{user.card_token}")


async def find_card_owner(db: AsyncSession, card_token: str) -> User | None:
    return await db.scalar(select(User).where(User.card_token == card_token, User.is_active))


async def get_card_owner(db: AsyncSession, card_token: str) -> User:
    user = await find_card_owner(db, card_token)
    if user is None:
        raise NotFoundError("card")
    return user
