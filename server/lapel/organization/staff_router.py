from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.audit.models import AuditCategory
from lapel.audit.service import record_audit_entry
from lapel.http.dependencies import Database
from lapel.organization import regional_options, service
from lapel.organization.schemas import OrganizationPatch, OrganizationSettings, RegionalOptions

router = APIRouter(prefix="/staff", tags=["organization"])


@router.get("/organization")
async def get_organization_settings(db: Database, staff_user: StaffUser) -> OrganizationSettings:
    return OrganizationSettings.model_validate(await service.get_organization(db))


@router.patch("/organization")
async def update_organization(
    db: Database, staff_user: StaffUser, body: OrganizationPatch
) -> OrganizationSettings:
    organization = await service.get_organization(db)
    previous_instructions = organization.payment_instructions
    await service.update_organization(db, organization, body)
    if organization.payment_instructions != previous_instructions:
        summary = "Changed the payment instructions"
        record_audit_entry(db, AuditCategory.MONEY, summary, actor_id=staff_user.id)
    return OrganizationSettings.model_validate(organization)


@router.get("/regional-options")
async def get_regional_options(staff_user: StaffUser) -> RegionalOptions:
    return regional_options.get_regional_options()
