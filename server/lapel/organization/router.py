from fastapi import APIRouter

from lapel.http.dependencies import Context, Database
from lapel.organization import service
from lapel.organization.schemas import OrganizationDetail

router = APIRouter(tags=["organization"])


@router.get("/organization")
async def get_organization(db: Database, context: Context) -> OrganizationDetail:
    organization = await service.get_organization(db)
    return OrganizationDetail.build_from(
        organization,
        public_url=context.settings.public_url,
        accepts_cards=context.payment_gateway is not None,
        accepts_invoices=bool(organization.payment_instructions),
    )
