from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.http.dependencies import Database
from lapel.memberships import tiers
from lapel.memberships.schemas import TierDetail, TierInput
from lapel.pagination import Page

router = APIRouter(prefix="/staff/tiers", tags=["memberships"])


@router.get("")
async def list_staff_tiers(db: Database, staff_user: StaffUser) -> Page[TierDetail]:
    """Return every tier, including those that are not for sale."""
    all_tiers = await tiers.list_tiers(db, for_sale_only=False)
    return Page(items=list(map(TierDetail.model_validate, all_tiers)), next_cursor=None)


@router.post("", status_code=201)
async def create_tier(db: Database, staff_user: StaffUser, body: TierInput) -> TierDetail:
    return TierDetail.model_validate(await tiers.create_tier(db, staff_user, body))


@router.put("/{tier_id}")
async def update_tier(
    db: Database, staff_user: StaffUser, tier_id: UUID, body: TierInput
) -> TierDetail:
    return TierDetail.model_validate(await tiers.update_tier(db, staff_user, tier_id, body))


@router.delete("/{tier_id}", status_code=204)
async def delete_tier(db: Database, staff_user: StaffUser, tier_id: UUID) -> None:
    await tiers.delete_tier(db, staff_user, tier_id)
