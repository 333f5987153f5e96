"""The two ways in which the owner of an email address takes control of its account."""

from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.attempts import PASSWORD_LIMIT, reset_attempts
from lapel.accounts.challenges import consume_challenge
from lapel.accounts.credentials import clear_credentials
from lapel.accounts.invitations import delete_invitations
from lapel.accounts.models import AuthSession, ChallengePurpose, User
from lapel.accounts.passwords import hash_password
from lapel.accounts.schemas import ChallengeAnswer, StaffAccountRequest
from lapel.accounts.service import lock_or_create_user
from lapel.accounts.sessions import create_session
from lapel.accounts.sign_in import require_not_suspended
from lapel.assignments.service import claim_assignments
from lapel.clock import get_current_time
from lapel.verification.sign_up_review import start_sign_up_review

SIGN_IN_PURPOSES = [
    ChallengePurpose.SIGN_IN,
    ChallengePurpose.PASSWORD_RESET,
    ChallengePurpose.VERIFICATION,
    ChallengePurpose.INVITATION,
]


async def take_over_account(db: AsyncSession, user: User) -> None:
    """Revoke all earlier access to the locked `user`, which another person may have had."""
    await clear_credentials(db, user)
    if user.is_claimed and not user.is_email_verified:
        await start_sign_up_review(db, user)


async def sign_in_with_challenge(
    db: AsyncSession, secret_key: str, answer: ChallengeAnswer, current_session: AuthSession | None
) -> AuthSession:
    """Verify an address, and create or claim its account. A session of that account is reused."""
    email = await consume_challenge(db, secret_key, answer, SIGN_IN_PURPOSES)
    user = await lock_or_create_user(db, email)
    require_not_suspended(user)

    own_session = current_session if current_session and current_session.user is user else None
    if not user.is_email_verified and own_session is None:
        await take_over_account(db, user)
    if not user.is_claimed:
        user.is_claimed = True
        user.needs_profile_setup = True
        await delete_invitations(db, email)
    await reset_attempts(db, PASSWORD_LIMIT, email)
    await claim_assignments(db, user)

    auth_session = own_session or await create_session(db, user)
    auth_session.link_verified_at = get_current_time()
    return auth_session


async def create_staff_account(db: AsyncSession, request: StaffAccountRequest) -> None:
    """Create a verified staff user. An existing account is promoted and signed out everywhere."""
    password_hash = await hash_password(request.password)
    user = await lock_or_create_user(db, request.email)
    await take_over_account(db, user)
    user.name = request.name
    user.password_hash = password_hash
    user.has_staff_role = True
    user.is_claimed = True
    user.suspended_at = None
    await claim_assignments(db, user)
