from fastapi import APIRouter

from lapel.accounts import credentials, identity
from lapel.accounts.dependencies import CurrentSession, CurrentUser
from lapel.accounts.responses import build_account, build_sign_in_response
from lapel.accounts.schemas import (
    Account,
    ChallengeAnswer,
    EmailChange,
    IdentityProof,
    PasswordChange,
    SignInResponse,
)
from lapel.accounts.service import get_email
from lapel.accounts.sessions import lock_session_user
from lapel.assignments.service import claim_assignments, require_verified_assignments
from lapel.http.dependencies import Context, Database
from lapel.mail.dependencies import SEND_URGENT_MAIL
from lapel.registrations.holders import update_holder_email
from lapel.verification import sign_up_review

router = APIRouter(prefix="/me", tags=["accounts"])


@router.post("/confirmation-code", status_code=202, dependencies=[SEND_URGENT_MAIL])
async def send_confirmation_code(db: Database, context: Context, user: CurrentUser) -> None:
    await identity.send_confirmation_code(db, context.settings.secret_key, get_email(user))


@router.post("/identity-confirmation", status_code=204)
async def confirm_identity(
    db: Database, context: Context, auth_session: CurrentSession, body: IdentityProof
) -> None:
    """Check `body`. The app does so before `DELETE /me`, in case the phone was left unlocked."""
    await identity.confirm_identity(db, context.settings.secret_key, auth_session, body)


@router.put("/password")
async def change_password(
    db: Database, context: Context, auth_session: CurrentSession, body: PasswordChange
) -> Account:
    await identity.confirm_identity(db, context.settings.secret_key, auth_session, body)
    await credentials.change_password(db, auth_session, body.new_password)
    return await build_account(db, auth_session)


@router.post("/verification-mail", status_code=202, dependencies=[SEND_URGENT_MAIL])
async def send_verification_mail(db: Database, context: Context, user: CurrentUser) -> None:
    await credentials.send_verification(db, context.settings.secret_key, user)


@router.put("/pending-email", dependencies=[SEND_URGENT_MAIL])
async def request_email_change(
    db: Database, context: Context, auth_session: CurrentSession, body: EmailChange
) -> Account:
    await identity.confirm_identity(db, context.settings.secret_key, auth_session, body)
    user = await lock_session_user(db, auth_session)
    await require_verified_assignments(db, user)
    await credentials.request_email_change(db, context.settings.secret_key, user, body.email)
    return await build_account(db, auth_session)


@router.delete("/pending-email")
async def cancel_email_change(db: Database, auth_session: CurrentSession) -> Account:
    auth_session.user.pending_email = None
    return await build_account(db, auth_session)


@router.post("/pending-email/verify")
async def complete_email_change(
    db: Database, context: Context, auth_session: CurrentSession, body: ChallengeAnswer
) -> Account:
    """This needs the bearer token, so a mistyped address gives its recipient no access."""
    user = await lock_session_user(db, auth_session)
    await require_verified_assignments(db, user)
    await credentials.complete_email_change(db, context.settings.secret_key, user, body)
    await update_holder_email(db, user)
    await claim_assignments(db, user)
    return await build_account(db, auth_session)


@router.post("/sign-up/confirmation")
async def confirm_sign_up(db: Database, auth_session: CurrentSession) -> Account:
    await sign_up_review.confirm_sign_up(db, auth_session)
    return await build_account(db, auth_session)


@router.post("/sign-up/rejection")
async def reject_sign_up(
    db: Database, context: Context, auth_session: CurrentSession
) -> SignInResponse:
    new_session = await sign_up_review.reject_sign_up(db, auth_session)
    return await build_sign_in_response(db, context.settings.secret_key, new_session)
