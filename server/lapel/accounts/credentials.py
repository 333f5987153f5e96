"""Changes to the password and email address of an account."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.challenges import (
    InvalidLinkError,
    consume_challenge,
    delete_challenges,
    send_challenge,
)
from lapel.accounts.models import AuthSession, ChallengePurpose, User
from lapel.accounts.passwords import hash_password
from lapel.accounts.schemas import ChallengeAnswer
from lapel.accounts.service import EmailTakenError, find_user_by_email, get_email, reset_card_token
from lapel.accounts.sessions import lock_session_user, revoke_sessions
from lapel.errors import InvalidInputError
from lapel.mail.service import enqueue_notice


def send_security_notice(db: AsyncSession, user: User, subject: str, body: str) -> None:
    # An unverified address may belong to a stranger.
    if user.is_email_verified:
        enqueue_notice(db, get_email(user), subject, body)


async def clear_credentials(db: AsyncSession, user: User) -> None:
    """Revoke the password, pending address, card link and sessions of `user`."""
    user.password_hash = None
    user.pending_email = None
    reset_card_token(user)
    await revoke_sessions(db, user.id)


async def change_password(db: AsyncSession, auth_session: AuthSession, password: str) -> None:
    """Set `password`, and revoke unused links and every session but `auth_session`."""
    await db.commit()
    password_hash = await hash_password(password)
    # Challenges before the user is the lock order of `sign_in_with_challenge`.
    await delete_challenges(db, get_email(auth_session.user))
    user = await lock_session_user(db, auth_session)
    user.password_hash = password_hash
    auth_session.link_verified_at = None
    await revoke_sessions(db, user.id, kept_session_id=auth_session.id)
    send_security_notice(
        db,
        user,
        "Your password was changed",
        "Your other devices were signed out. If you didn’t do this, open the app and choose "
        "“Forgot password?” now.",
    )


async def send_verification(db: AsyncSession, secret_key: str, user: User) -> None:
    """Mail a link and code to the address that `user` has yet to verify."""
    if user.pending_email:
        await send_challenge(db, secret_key, user.pending_email, ChallengePurpose.EMAIL_CHANGE)
    elif not user.is_email_verified:
        await send_challenge(db, secret_key, get_email(user), ChallengePurpose.VERIFICATION)
    else:
        raise InvalidInputError("already_verified", "Your email address is already verified.")


async def request_email_change(db: AsyncSession, secret_key: str, user: User, email: str) -> None:
    if await find_user_by_email(db, email):
        raise EmailTakenError
    user.pending_email = email
    await send_verification(db, secret_key, user)


async def complete_email_change(
    db: AsyncSession, secret_key: str, user: User, answer: ChallengeAnswer
) -> None:
    email = await consume_challenge(db, secret_key, answer, [ChallengePurpose.EMAIL_CHANGE])
    if email != user.pending_email:
        raise InvalidLinkError
    send_security_notice(
        db,
        user,
        "Your email address was changed",
        f"Your account now uses {email}. If you didn’t do this, contact the staff now.",
    )
    user.email = email
    user.pending_email = None
    try:
        await db.flush()
    except IntegrityError:
        raise EmailTakenError from None
