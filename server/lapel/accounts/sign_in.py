"""Sign-in by password. `lapel.verification` has sign-in by a mailed link or code."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.attempts import (
    PASSWORD_LIMIT,
    count_attempt,
    require_remaining_attempt,
    reset_attempts,
)
from lapel.accounts.models import AuthSession, User
from lapel.accounts.passwords import verify_password
from lapel.accounts.service import find_user_by_email
from lapel.accounts.sessions import create_session
from lapel.errors import AuthenticationError, NotAllowedError


class WrongCredentialsError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__("wrong_credentials", "That email and password don’t match.")


def require_not_suspended(user: User) -> None:
    if user.suspended_at is not None:
        raise NotAllowedError("account_suspended", "This account is suspended. Contact the staff.")


async def attempt_password(
    db: AsyncSession, email: str, password: str, password_hash: str | None
) -> bool:
    """Return whether `password` matches, within the attempt limit of `email`. Commits."""
    await require_remaining_attempt(db, PASSWORD_LIMIT, email)
    await db.commit()
    is_correct = await verify_password(password, password_hash)
    # Counting after hashing hides the result of parallel guesses beyond the limit, and admits any
    # number of parallel correct ones.
    await count_attempt(db, PASSWORD_LIMIT, email)
    if is_correct:
        await reset_attempts(db, PASSWORD_LIMIT, email)
    await db.commit()
    return is_correct


async def sign_in_with_password(db: AsyncSession, email: str, password: str) -> AuthSession:
    user = await find_user_by_email(db, email)
    password_hash = user.password_hash if user else None
    is_correct = await attempt_password(db, email, password, password_hash)
    if user is None or not is_correct:
        raise WrongCredentialsError

    # The password may have been changed or cleared during hashing.
    await db.refresh(user, with_for_update={"key_share": True})
    if user.password_hash != password_hash:
        raise WrongCredentialsError
    require_not_suspended(user)
    return await create_session(db, user)
