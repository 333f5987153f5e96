from typing import Annotated

from fastapi import APIRouter, Query

from lapel.account_deletion import service
from lapel.account_deletion.preview import build_deletion_preview
from lapel.account_deletion.schemas import DeletionPreview
from lapel.accounts.dependencies import CurrentSession, CurrentUser
from lapel.accounts.responses import build_account
from lapel.accounts.schemas import Account
from lapel.http.dependencies import Database

router = APIRouter(prefix="/me", tags=["deletion"])


@router.get("/deletion-preview", tags=["memberships", "registrations"])
async def get_deletion_preview(db: Database, user: CurrentUser) -> DeletionPreview:
    return await build_deletion_preview(db, user)


@router.delete("")
async def delete_account(
    db: Database,
    auth_session: CurrentSession,
    erases_messages: Annotated[bool, Query(alias="erasesMessages")] = False,
) -> Account:
    """Respond with the account as it was before the deletion."""
    account = await build_account(db, auth_session)
    await service.delete_account(db, auth_session.user, erases_messages=erases_messages)
    return account
