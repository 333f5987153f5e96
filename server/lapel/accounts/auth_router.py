from fastapi import APIRouter

from lapel.accounts import service
from lapel.accounts.responses import build_account
from lapel.accounts.schemas import SignInRequest, SignInResponse, SignUpRequest
from lapel.accounts.sessions import create_bearer_token
from lapel.http.dependencies import Context, Database

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
async def sign_up(db: Database, context: Context, body: SignUpRequest) -> SignInResponse:
    user = await service.create_account(db, body.email, body.password)
    token = await create_bearer_token(db, context.settings.secret_key, user.id)
    return SignInResponse(token=token, user=await build_account(db, user))


@router.post("/login")
async def sign_in(db: Database, context: Context, body: SignInRequest) -> SignInResponse:
    user = await service.authenticate_password(db, body.email, body.password)
    token = await create_bearer_token(db, context.settings.secret_key, user.id)
    return SignInResponse(token=token, user=await build_account(db, user))
