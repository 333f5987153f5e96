from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.http.dependencies import Database
from lapel.moderation import reporting
from lapel.moderation.schemas import ReportReceipt, ReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201)
async def create_report(db: Database, user: CurrentUser, body: ReportRequest) -> ReportReceipt:
    return await reporting.create_report(db, user, body)
