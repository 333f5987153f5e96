import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.accounts.passwords import hash_password
from lapel.accounts.schemas import ProfileUpdate, SignUpRequest
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError, NotFoundError
from lapel.files.service import delete_image

PUBLIC_TOKEN_BYTES = 16


class EmailTakenError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("email_taken", "This address already has an account.", field="email")


def get_email(user: User) -> str:
    """Return `user.email`, which only a deleted user lacks."""
    if user.email is None:
        raise NotFoundError("account")
    return user.email


async def find_user_by_email(db: AsyncSession, email: str) -> User | None:
    return (await db.scalars(select(User).where(User.email == email))).one_or_none()


async def lock_or_create_user(db: AsyncSession, email: str) -> User:
    await db.execute(insert(User).values(email=email).on_conflict_do_nothing())
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    return (await db.scalars(statement.execution_options(populate_existing=True))).one()


async def create_account(db: AsyncSession, request: SignUpRequest) -> User:
    password_hash = await hash_password(request.password)
    user: User | None = await db.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=password_hash,
            is_claimed=True,
            needs_profile_setup=True,
            terms_accepted_at=get_current_time() if request.accepts_terms else None,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError
    return user


def update_profile(user: User, profile: ProfileUpdate) -> None:
    values = profile.model_dump(exclude_unset=True, exclude={"accepts_terms"})
    for field_name, value in values.items():
        setattr(user, field_name, None if value == "" else value)
    user.needs_profile_setup = False
    if profile.accepts_terms and user.terms_accepted_at is None:
        user.terms_accepted_at = get_current_time()


def generate_public_token() -> str:
    return secrets.token_hex(PUBLIC_TOKEN_BYTES)


def reset_card_token(user: User) -> None:
    user.card_token = generate_public_token()


async def replace_photo(db: AsyncSession, user: User, image_id: UUID | None) -> None:
    await db.refresh(user, with_for_update={"key_share": True})
    previous_image_id = user.photo_image_id
    user.photo_image_id = image_id
    if previous_image_id:
        await delete_image(db, previous_image_id)
