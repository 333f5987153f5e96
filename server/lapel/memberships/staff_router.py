from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.accounts.invitations import send_invitation
from lapel.checkout.staff_actions import record_manual_payment
from lapel.http.dependencies import Context, Database, Paging, SearchQuery
from lapel.memberships import member_list, staff_roles, staff_service
from lapel.memberships.responses import build_member_detail
from lapel.memberships.staff_schemas import (
    MemberDetail,
    MemberFilter,
    MembershipUpdate,
    MemberSummary,
    NewMember,
    RecordedDuesPayment,
)
from lapel.memberships.staff_service import get_person
from lapel.pagination import Page
from lapel.payments.models import PurchaseType

router = APIRouter(prefix="/staff/members", tags=["memberships"])


@router.get("")
async def list_members(
    db: Database,
    staff_user: StaffUser,
    paging: Paging,
    query: SearchQuery = "",
    status: MemberFilter | None = None,
) -> Page[MemberSummary]:
    return await member_list.list_members(db, paging, query, status)


@router.post("", status_code=201)
async def add_member(
    db: Database, context: Context, staff_user: StaffUser, body: NewMember
) -> MemberDetail:
    user = await staff_service.add_member(db, staff_user, body)
    if body.sends_invitation:
        await send_invitation(db, user)
    return await build_member_detail(db, context.settings, user)


@router.get("/{user_id}")
async def get_member(
    db: Database, context: Context, staff_user: StaffUser, user_id: UUID
) -> MemberDetail:
    return await build_member_detail(db, context.settings, await get_person(db, user_id))


@router.post("/{user_id}/invitations", status_code=204)
async def invite_member(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    await send_invitation(db, await get_person(db, user_id))


@router.put("/{user_id}/membership", status_code=204)
async def update_membership(
    db: Database, staff_user: StaffUser, user_id: UUID, body: MembershipUpdate
) -> None:
    await staff_service.update_membership(db, staff_user, await get_person(db, user_id), body)


@router.delete("/{user_id}/membership", status_code=204)
async def end_membership(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    await staff_service.end_membership_as_staff(db, staff_user, user_id)


@router.post("/{user_id}/payments", status_code=204)
async def record_dues_payment(
    db: Database, staff_user: StaffUser, user_id: UUID, body: RecordedDuesPayment
) -> None:
    term = await staff_service.prepare_recorded_term(db, await get_person(db, user_id), body)
    await record_manual_payment(db, staff_user, PurchaseType.MEMBERSHIP_TERM, term.id)


@router.delete("/{user_id}/invoice", status_code=204)
async def cancel_member_invoice(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    await staff_service.cancel_invoice_as_staff(db, staff_user, user_id)


@router.put("/{user_id}/staff-role", status_code=204)
async def grant_staff_role(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    user = await get_person(db, user_id)
    await staff_roles.set_staff_role(db, staff_user, user, is_granted=True)


@router.delete("/{user_id}/staff-role", status_code=204)
async def revoke_staff_role(db: Database, staff_user: StaffUser, user_id: UUID) -> None:
    user = await get_person(db, user_id)
    await staff_roles.set_staff_role(db, staff_user, user, is_granted=False)
