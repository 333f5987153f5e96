from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.dashboard.schemas import SetupStep
from lapel.events.models import Event
from lapel.memberships.models import Membership, MembershipTier
from lapel.organization.models import DEFAULT_NAME, Organization

COMPLETION_CONDITIONS: dict[SetupStep, ColumnElement[bool]] = {
    SetupStep.PROFILE: Organization.name != DEFAULT_NAME,
    SetupStep.SUPPORT: Organization.support_email.is_not(None),
    SetupStep.PAYMENTS: Organization.payment_instructions.is_not(None),
    SetupStep.INTERESTS: func.cardinality(Organization.interest_tags) > 0,
    SetupStep.TIERS: exists().where(MembershipTier.price_cents.is_not(None)),
    SetupStep.MEMBERS: exists().where(~Membership.is_pending),
    SetupStep.EVENTS: exists().where(Event.published),
}


async def list_remaining_steps(db: AsyncSession, organization: Organization) -> list[SetupStep]:
    if organization.is_checklist_dismissed:
        return []
    result = await db.execute(select(*COMPLETION_CONDITIONS.values()))
    steps = zip(COMPLETION_CONDITIONS, result.one(), strict=True)
    return [step for step, is_complete in steps if not is_complete]


async def dismiss_checklist(db: AsyncSession) -> None:
    await db.execute(update(Organization).values(is_checklist_dismissed=True))
