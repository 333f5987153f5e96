from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.events.service import get_event
from lapel.http.dependencies import Database
from lapel.payments.service import find_payment
from lapel.registrations import cancellation, invoices, service, waitlist
from lapel.registrations.options import build_registration_options
from lapel.registrations.responses import build_registration_detail
from lapel.registrations.schemas import RegistrationDetail, RegistrationOptions, RegistrationRequest

router = APIRouter(tags=["registrations"])


@router.get("/events/{event_id}/registration-options")
async def get_registration_options(
    db: Database, user: CurrentUser, event_id: UUID
) -> RegistrationOptions:
    return await build_registration_options(db, user, await get_event(db, user, event_id))


@router.post("/registrations", status_code=201)
async def create_registration(
    db: Database, user: CurrentUser, body: RegistrationRequest
) -> RegistrationDetail:
    registration = await service.create_registration(db, user, body)
    # Releases the ticket type's lock before the response is built.
    await db.commit()
    return await build_registration_detail(db, user, registration, payment=None)


@router.get("/registrations/{registration_id}")
async def get_registration(
    db: Database, user: CurrentUser, registration_id: UUID
) -> RegistrationDetail:
    registration = await service.get_registration(db, user, registration_id)
    payment = await find_payment(db, registration_id)
    return await build_registration_detail(db, user, registration, payment)


@router.delete("/registrations/{registration_id}", status_code=204)
async def cancel_hold(db: Database, user: CurrentUser, registration_id: UUID) -> None:
    await cancellation.cancel_hold(db, user, registration_id)


@router.post("/registrations/{registration_id}/invoice")
async def request_ticket_invoice(
    db: Database, user: CurrentUser, registration_id: UUID
) -> RegistrationDetail:
    registration = await invoices.request_invoice(db, user, registration_id)
    return await build_registration_detail(db, user, registration, payment=None)


@router.put("/ticket-types/{ticket_type_id}/waitlist", status_code=204)
async def join_waitlist(db: Database, user: CurrentUser, ticket_type_id: UUID) -> None:
    await waitlist.join_waitlist(db, user, ticket_type_id)


@router.delete("/ticket-types/{ticket_type_id}/waitlist", status_code=204)
async def leave_waitlist(db: Database, user: CurrentUser, ticket_type_id: UUID) -> None:
    await waitlist.leave_waitlist(db, user, ticket_type_id)
