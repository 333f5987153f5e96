from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.dashboard.event_sales import list_event_sales
from lapel.dashboard.members import compute_member_statistics
from lapel.dashboard.revenue import compute_monthly_revenue
from lapel.dashboard.schemas import Dashboard
from lapel.dashboard.setup_checklist import dismiss_checklist, list_remaining_steps
from lapel.http.dependencies import Database
from lapel.organization.service import get_current_date, get_organization

router = APIRouter(prefix="/staff", tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(db: Database, staff_user: StaffUser) -> Dashboard:
    organization = await get_organization(db)
    today = await get_current_date(db)
    return Dashboard(
        members=await compute_member_statistics(db, today),
        revenue=await compute_monthly_revenue(db, today, organization.timezone),
        events=await list_event_sales(db),
        remaining_setup_steps=await list_remaining_steps(db, organization),
    )


@router.delete("/setup-checklist", status_code=204)
async def dismiss_setup_checklist(db: Database, staff_user: StaffUser) -> None:
    await dismiss_checklist(db)
