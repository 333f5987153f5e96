from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from lapel.accounts.dependencies import StaffUser
from lapel.files import service
from lapel.files.encoding import ImageVariant
from lapel.files.schemas import PublicImage
from lapel.http.dependencies import Context, Database

router = APIRouter(tags=["files"])


@router.get("/images/{image_id}", include_in_schema=False)
async def get_image(
    db: Database, context: Context, image_id: UUID, variant: ImageVariant = ImageVariant.FULL
) -> FileResponse:
    image = await service.get_public_image(db, image_id)
    return FileResponse(
        service.get_image_path(context.settings.upload_directory, image.id, variant),
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )


@router.post("/staff/images", status_code=201)
async def upload_public_image(
    db: Database, context: Context, staff_user: StaffUser, file: UploadFile
) -> PublicImage:
    image = await service.store_image(
        db, context.settings.upload_directory, file.file, uploader_id=staff_user.id, is_public=True
    )
    return PublicImage.model_validate(image)
