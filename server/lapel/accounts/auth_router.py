from fastapi import APIRouter, Depends, Request

from lapel.accounts.attempts import IP_ADDRESS_LIMIT, count_attempt
from lapel.accounts.challenges import InvalidLinkError, find_challenge, send_challenge
from lapel.accounts.dependencies import CurrentUser, OptionalSession
from lapel.accounts.models import ChallengePurpose
from lapel.accounts.responses import build_sign_in_response
from lapel.accounts.schemas import (
    ChallengeAnswer,
    LinkPreview,
    LinkPreviewRequest,
    LinkRequest,
    SignInRequest,
    SignInResponse,
    SignOutRequest,
    SignUpRequest,
)
from lapel.accounts.service import create_account
from lapel.accounts.sessions import create_session, revoke_session, revoke_sessions
from lapel.accounts.sign_in import sign_in_with_password
from lapel.http.dependencies import Context, Database
from lapel.mail.dependencies import SEND_URGENT_MAIL
from lapel.verification.service import sign_in_with_challenge

router = APIRouter(prefix="/auth", tags=["auth"])


async def count_ip_address_attempt(request: Request, db: Database) -> None:
    await count_attempt(db, IP_ADDRESS_LIMIT, request.client.host if request.client else "")
    # A whole venue shares this counter, so its lock must not last for the request.
    await db.commit()


LIMIT_IP_ADDRESS = Depends(count_ip_address_attempt)


@router.post("/signup", dependencies=[LIMIT_IP_ADDRESS, SEND_URGENT_MAIL])
async def sign_up(db: Database, context: Context, body: SignUpRequest) -> SignInResponse:
    secret_key = context.settings.secret_key
    user = await create_account(db, body)
    await send_challenge(db, secret_key, body.email, ChallengePurpose.VERIFICATION)
    return await build_sign_in_response(db, secret_key, await create_session(db, user))


@router.post("/login", dependencies=[LIMIT_IP_ADDRESS])
async def sign_in(db: Database, context: Context, body: SignInRequest) -> SignInResponse:
    auth_session = await sign_in_with_password(db, body.email, body.password)
    return await build_sign_in_response(db, context.settings.secret_key, auth_session)


@router.post("/link", status_code=202, dependencies=[LIMIT_IP_ADDRESS, SEND_URGENT_MAIL])
async def request_link(db: Database, context: Context, body: LinkRequest) -> None:
    """Mail a link and code. No account is read, so the response cannot reveal one."""
    purpose = ChallengePurpose.PASSWORD_RESET if body.resets_password else ChallengePurpose.SIGN_IN
    await send_challenge(db, context.settings.secret_key, body.email, purpose)


@router.post("/link/preview")
async def preview_link(db: Database, body: LinkPreviewRequest) -> LinkPreview:
    """Describe a link without consuming it, so that the app can ask before switching accounts."""
    challenge = await find_challenge(db, body.token)
    if challenge is None:
        raise InvalidLinkError
    return LinkPreview.model_validate(challenge)


@router.post("/link/verify", dependencies=[LIMIT_IP_ADDRESS])
async def verify_link(
    db: Database, context: Context, current_session: OptionalSession, body: ChallengeAnswer
) -> SignInResponse:
    secret_key = context.settings.secret_key
    auth_session = await sign_in_with_challenge(db, secret_key, body, current_session)
    return await build_sign_in_response(db, secret_key, auth_session)


@router.post("/logout", status_code=204)
async def sign_out(
    db: Database, current_session: OptionalSession, body: SignOutRequest | None = None
) -> None:
    """Revoke `sessionId`, or else the bearer token's session.

    The id is random and permits nothing else. A device that signs out offline can therefore delete
    its token at once, and send the id later.
    """
    if body and body.session_id:
        await revoke_session(db, body.session_id)
    elif current_session:
        await revoke_session(db, current_session.id)


@router.post("/logout-everywhere", status_code=204)
async def sign_out_everywhere(db: Database, user: CurrentUser) -> None:
    await revoke_sessions(db, user.id)
