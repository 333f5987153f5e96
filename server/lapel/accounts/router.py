from fastapi import APIRouter, UploadFile

from lapel.accounts import service
from lapel.accounts.dependencies import CurrentSession
from lapel.accounts.models import NotificationCategory
from lapel.accounts.preferences import set_category_enabled
from lapel.accounts.responses import build_account
from lapel.accounts.schemas import Account, NotificationPreference, ProfileUpdate
from lapel.accounts.sessions import lock_session_user
from lapel.files.service import store_image
from lapel.http.dependencies import Context, Database

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_account(db: Database, auth_session: CurrentSession) -> Account:
    return await build_account(db, auth_session)


@router.put("")
async def update_profile(
    db: Database, auth_session: CurrentSession, body: ProfileUpdate
) -> Account:
    # The lock keeps this from writing a profile to an account that is being deleted.
    service.update_profile(await lock_session_user(db, auth_session), body)
    return await build_account(db, auth_session)


@router.post("/photo")
async def upload_photo(
    db: Database, context: Context, auth_session: CurrentSession, file: UploadFile
) -> Account:
    user = auth_session.user
    image = await store_image(
        db, context.settings.upload_directory, file.file, uploader_id=user.id, is_public=True
    )
    # If the account was deleted meanwhile, `delete_unused_images` needs the image's row.
    await db.commit()
    await service.replace_photo(db, await lock_session_user(db, auth_session), image.id)
    return await build_account(db, auth_session)


@router.delete("/photo")
async def delete_photo(db: Database, auth_session: CurrentSession) -> Account:
    await service.replace_photo(db, auth_session.user, None)
    return await build_account(db, auth_session)


@router.put("/notification-preferences/{category}")
async def update_notification_preference(
    db: Database,
    auth_session: CurrentSession,
    category: NotificationCategory,
    body: NotificationPreference,
) -> Account:
    await set_category_enabled(db, auth_session.user, category, is_enabled=body.is_enabled)
    return await build_account(db, auth_session)
