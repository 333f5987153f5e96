"""Reauthentication, which a sensitive change requires in addition to the bearer token."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.challenges import consume_code, send_challenge
from lapel.accounts.models import AuthSession, ChallengePurpose
from lapel.accounts.schemas import IdentityProof
from lapel.accounts.service import get_email
from lapel.accounts.sign_in import attempt_password
from lapel.clock import get_current_time
from lapel.errors import InvalidInputError

LINK_CONFIRMATION_PERIOD = timedelta(minutes=15)


def is_identity_confirmed(auth_session: AuthSession) -> bool:
    verified_at = auth_session.link_verified_at
    return verified_at is not None and get_current_time() - verified_at < LINK_CONFIRMATION_PERIOD


async def send_confirmation_code(db: AsyncSession, secret_key: str, email: str) -> None:
    await send_challenge(db, secret_key, email, ChallengePurpose.IDENTITY_CONFIRMATION)


async def consume_confirmation_code(
    db: AsyncSession, secret_key: str, email: str, code: str
) -> None:
    await consume_code(db, secret_key, email, code, [ChallengePurpose.IDENTITY_CONFIRMATION])


async def confirm_identity(
    db: AsyncSession, secret_key: str, auth_session: AuthSession, proof: IdentityProof
) -> None:
    """Raise unless `proof` is correct or `auth_session` has just consumed a sign-in link.

    This may commit, so it must precede the change that it guards.
    """
    user = auth_session.user
    email = get_email(user)
    if proof.verification_code:
        await consume_confirmation_code(db, secret_key, email, proof.verification_code)
    elif proof.current_password:
        if not await attempt_password(db, email, proof.current_password, user.password_hash):
            raise InvalidInputError(
                "wrong_password", "That isn’t your current password.", field="currentPassword"
            )
    elif not is_identity_confirmed(auth_session):
        raise InvalidInputError("identity_unconfirmed", "Confirm it’s you to continue.")
