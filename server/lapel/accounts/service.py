from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.passwords import hash_password, verify_password
from lapel.accounts.schemas import ProfileUpdate
from lapel.errors import AuthenticationError, InvalidInputError


async def find_user_by_email(db: AsyncSession, email: str) -> User | None:
    return (await db.scalars(select(User).where(User.email == email))).one_or_none()


async def create_account(db: AsyncSession, email: str, password: str) -> User:
    password_hash = await hash_password(password)
    user: User | None = await db.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash, is_claimed=True)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise InvalidInputError(
            "email_taken", "This address already has an account. Sign in instead.", field="email"
        )
    return user


async def authenticate_password(db: AsyncSession, email: str, password: str) -> User:
    user = await find_user_by_email(db, email)
    await db.commit()
    is_correct = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise AuthenticationError("wrong_credentials", "That email and password don’t match.")
    return user


def update_profile(user: User, profile: ProfileUpdate) -> None:
    for field_name, value in profile.model_dump(exclude_unset=True).items():
        setattr(user, field_name, None if value == "" else value)
