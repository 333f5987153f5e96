from datetime import date

from sqlalchemy import Date, DateTime, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.clock import get_current_time
from lapel.database import assign_columns
from lapel.files.service import lock_public_image
from lapel.organization.models import ORGANIZATION_ID, Organization
from lapel.organization.schemas import OrganizationPatch

# `callable_` reads the clock at each execution.
CURRENT_TIME = bindparam("current_time", type_=DateTime(timezone=True), callable_=get_current_time)
SELECT_CURRENT_DATE = select(cast(func.timezone(Organization.timezone, CURRENT_TIME), Date))
# Today's date in the organization's time zone, as a SQL expression.
CURRENT_DATE = SELECT_CURRENT_DATE.scalar_subquery()


async def get_organization(db: AsyncSession) -> Organization:
    return await db.get_one(Organization, ORGANIZATION_ID)


async def update_organization(
    db: AsyncSession, organization: Organization, patch: OrganizationPatch
) -> None:
    await lock_public_image(db, patch.logo_image_id, field="logoImageId")
    assign_columns(organization, patch.model_dump(exclude_unset=True))
    # Fails for a time zone that PostgreSQL lacks, which would break every membership query.
    await get_current_date(db)


async def get_current_date(db: AsyncSession) -> date:
    """Return today's date in the organization's time zone."""
    return (await db.scalars(SELECT_CURRENT_DATE)).one()
