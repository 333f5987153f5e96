from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from lapel.accounts.dependencies import StaffUser
from lapel.files.encoding import ImageVariant
from lapel.files.service import get_image_path
from lapel.http.dependencies import Context, Database, Paging
from lapel.moderation import report_queue, resolutions, suspensions
from lapel.moderation.schemas import ReportDetail, ReportStatus, ReportSummary, ResolutionRequest
from lapel.pagination import Page

router = APIRouter(prefix="/staff", tags=["moderation"])


@router.get("/reports")
async def list_reports(
    db: Database, staff_user: StaffUser, paging: Paging, status: ReportStatus = ReportStatus.OPEN
) -> Page[ReportDetail]:
    return await report_queue.list_reports(db, staff_user.id, paging, status)


@router.get("/reports/summary")
async def get_report_summary(db: Database, staff_user: StaffUser) -> ReportSummary:
    return await report_queue.get_report_summary(db, staff_user.id)


@router.get("/reports/{report_id}/image", include_in_schema=False)
async def get_reported_image(
    db: Database, context: Context, staff_user: StaffUser, report_id: UUID
) -> FileResponse:
    image_id = await report_queue.get_reported_image_id(db, staff_user.id, report_id)
    return FileResponse(
        get_image_path(context.settings.upload_directory, image_id, ImageVariant.FULL),
        headers={"Cache-Control": "no-store"},
    )


@router.post("/reports/{report_id}/resolution", status_code=204)
async def resolve_report(
    db: Database, staff_user: StaffUser, report_id: UUID, body: ResolutionRequest
) -> None:
    """A suspension also removes the reported message."""
    await resolutions.resolve_report(db, staff_user.id, report_id, body.resolution)


@router.put("/members/{user_id}/suspension", status_code=204)
async def suspend_user(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    await suspensions.suspend_user(db, staff_user.id, user_id)


@router.delete("/members/{user_id}/suspension", status_code=204)
async def lift_suspension(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    await suspensions.lift_suspension(db, staff_user.id, user_id)
