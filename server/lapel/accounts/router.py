from fastapi import APIRouter

from lapel.accounts import service
from lapel.accounts.dependencies import CurrentUser
from lapel.accounts.responses import build_account
from lapel.accounts.schemas import Account, ProfileUpdate
from lapel.http.dependencies import Database

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(db: Database, user: CurrentUser) -> Account:
    return await build_account(db, user)


@router.put("/me")
async def update_profile(db: Database, user: CurrentUser, body: ProfileUpdate) -> Account:
    service.update_profile(user, body)
    return await build_account(db, user)
