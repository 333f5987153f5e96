"""The two ways to start a session: a password, and a mailed link or code."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.attempts import (
    PASSWORD_LIMIT,
    count_attempt,
    require_remaining_attempt,
    reset_attempts,
)
from lapel.accounts.challenges import consume_challenge
from lapel.accounts.invitations import delete_invitations
from lapel.accounts.models import AuthSession, ChallengePurpose, User
from lapel.accounts.passwords import verify_password
from lapel.accounts.schemas import ChallengeAnswer
from lapel.accounts.service import find_user_by_email, lock_or_create_user, reset_card_token
from lapel.accounts.sessions import create_session, revoke_sessions
from lapel.clock import get_current_time
from lapel.errors import AuthenticationError, NotAllowedError

SIGN_IN_PURPOSES = [
    ChallengePurpose.SIGN_IN,
    ChallengePurpose.PASSWORD_RESET,
    ChallengePurpose.VERIFICATION,
    ChallengePurpose.INVITATION,
]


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


async def clear_credentials(db: AsyncSession, user: User) -> None:
    """Revoke the credentials of `user`, which may predate the verification of `user.email`."""
    user.password_hash = None
    user.pending_email = None
    reset_card_token(user)
    await revoke_sessions(db, user.id)


async def sign_in_with_challenge(
    db: AsyncSession, secret_key: str, answer: ChallengeAnswer, current_session: AuthSession | None
) -> AuthSession:
    """Verify an address, and create or claim its account. A session of that account is reused."""
    email = await consume_challenge(db, secret_key, answer, SIGN_IN_PURPOSES)
    user = await lock_or_create_user(db, email)
    require_not_suspended(user)

    own_session = current_session if current_session and current_session.user is user else None
    if not user.is_email_verified and own_session is None:
        await clear_credentials(db, user)
    user.is_email_verified = True
    if not user.is_claimed:
        user.is_claimed = True
        user.needs_profile_setup = True
        await delete_invitations(db, email)
    await reset_attempts(db, PASSWORD_LIMIT, email)

    auth_session = own_session or await create_session(db, user)
    auth_session.link_verified_at = get_current_time()
    return auth_session
