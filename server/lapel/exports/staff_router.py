from uuid import UUID

from fastapi import APIRouter, Response

from lapel.accounts.dependencies import StaffUser
from lapel.csv_writing import CSV_MEDIA_TYPE
from lapel.exports.attendees import serialize_attendees
from lapel.exports.members import serialize_members
from lapel.exports.payments import serialize_payments
from lapel.http.dependencies import Database
from lapel.http.downloads import build_download_response

router = APIRouter(prefix="/staff", include_in_schema=False)


@router.get("/members.csv")
async def export_members(db: Database, staff_user: StaffUser) -> Response:
    return build_download_response(await serialize_members(db), CSV_MEDIA_TYPE, "members.csv")


@router.get("/events/{event_id}/attendees.csv")
async def export_attendees(db: Database, staff_user: StaffUser, event_id: UUID) -> Response:
    content = await serialize_attendees(db, event_id)
    return build_download_response(content, CSV_MEDIA_TYPE, "attendees.csv")


@router.get("/payments.csv")
async def export_payments(db: Database, staff_user: StaffUser) -> Response:
    return build_download_response(await serialize_payments(db), CSV_MEDIA_TYPE, "payments.csv")
