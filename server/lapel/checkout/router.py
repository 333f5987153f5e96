from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser, StaffUser
from lapel.checkout import event_cancellation, refunds, service
from lapel.checkout.schemas import DuesCardPayment, EventCancellation
from lapel.http.dependencies import Context, Database
from lapel.memberships.responses import build_membership
from lapel.memberships.schemas import MembershipState
from lapel.payments.schemas import CardPayment
from lapel.payments.service import find_payment
from lapel.registrations.responses import build_registration_detail, build_ticket_detail
from lapel.registrations.schemas import RegistrationDetail, TicketDetail

router = APIRouter()


@router.post("/registrations/{registration_id}/payments", tags=["registrations"])
async def pay_registration(
    db: Database,
    context: Context,
    user: CurrentUser,
    registration_id: UUID,
    body: CardPayment,
) -> RegistrationDetail:
    registration = await service.pay_registration(
        db, context.payment_gateway, user, registration_id, body.payment_token
    )
    payment = await find_payment(db, registration_id)
    return await build_registration_detail(db, user, registration, payment)


@router.post("/me/membership/payments", tags=["memberships"])
async def pay_membership(
    db: Database, context: Context, user: CurrentUser, body: DuesCardPayment
) -> MembershipState:
    await service.pay_dues(db, context.payment_gateway, user, body)
    return await build_membership(db, context.settings, user)


@router.post("/tickets/{ticket_id}/cancellation", tags=["registrations"])
async def cancel_own_ticket(db: Database, user: CurrentUser, ticket_id: UUID) -> TicketDetail:
    return build_ticket_detail(await refunds.cancel_own_ticket(db, user, ticket_id))


@router.post("/staff/events/{event_id}/cancellation", status_code=204, tags=["registrations"])
async def cancel_event(
    db: Database, staff_user: StaffUser, event_id: UUID, body: EventCancellation
) -> None:
    await event_cancellation.cancel_event(db, staff_user, event_id, body.reason or "")
