from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from lapel.accounts.dependencies import CurrentUser
from lapel.data_export.service import collect_user_data, generate_archive
from lapel.http.dependencies import Context, Database
from lapel.http.downloads import build_download_headers

router = APIRouter(include_in_schema=False)


@router.get("/me/data.zip")
async def export_user_data(db: Database, context: Context, user: CurrentUser) -> StreamingResponse:
    user_data = await collect_user_data(db, user)
    return StreamingResponse(
        generate_archive(user_data, context.settings.upload_directory),
        media_type="application/zip",
        headers=build_download_headers("lapel-data.zip"),
    )
