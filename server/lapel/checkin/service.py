"""One scan, decided by the server. Its two statements are built once, at import."""

from uuid import uuid4

from sqlalchemy import bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lapel.accounts.models import User
from lapel.checkin.models import Admission, Scan, ScanResult
from lapel.checkin.schemas import CheckinRequest, CheckinResponse
from lapel.checkin.verdicts import SELECT_SCANNED_TICKETS, build_response, evaluate_ticket
from lapel.clock import get_current_time
from lapel.errors import NotFoundError
from lapel.events.models import Event
from lapel.registrations.models import Registration, RegistrationStatus, Ticket, TicketStatus

LOCKED_EVENT = (
    select(Event.id)
    .where(Event.id == bindparam("event_id"))
    .with_for_update(read=True, key_share=True)
    .subquery()
)
LOCKED_TICKET = (
    SELECT_SCANNED_TICKETS.where(Ticket.ticket_code == bindparam("ticket_code"))
    .with_for_update(of=[Registration, Ticket], key_share=True)
    .subquery()
)
# Locks the event, the registration and the ticket, in the order of `registrations.locking`.
LOCK_TICKET = select(LOCKED_TICKET).select_from(LOCKED_EVENT.outerjoin(LOCKED_TICKET, true()))

# SQLAlchemy would add a parameter that is named like a column to each UPDATE, hence the prefix.
SCAN_PARAMETERS = {
    column.key: bindparam(f"new_{column.key}", type_=column.type)
    for column in Scan.__table__.columns
}
NEW_SCAN = (
    insert(Scan)
    .values(SCAN_PARAMETERS)
    .on_conflict_do_nothing()
    .returning(Scan.id, Scan.ticket_code, Scan.admission, Scan.scanned_at)
    .cte()
)
ADMITTED_TICKET = (
    update(Ticket)
    .where(Ticket.ticket_code == NEW_SCAN.c.ticket_code, NEW_SCAN.c.admission == Admission.FIRST)
    .values(status=TicketStatus.CHECKED_IN, checked_in_at=NEW_SCAN.c.scanned_at)
    .returning(Ticket.registration_id, Ticket.checked_in_at)
    .cte()
)
ADMITTED_REGISTRATION = (
    update(Registration)
    .where(Registration.id == ADMITTED_TICKET.c.registration_id)
    .values(
        status=RegistrationStatus.CHECKED_IN,
        checked_in_at=func.least(Registration.checked_in_at, ADMITTED_TICKET.c.checked_in_at),
    )
    .cte()
)
# Changes nothing and returns no row for a retry.
RECORD_SCAN = select(NEW_SCAN.c.id).add_cte(ADMITTED_REGISTRATION)


async def check_in_ticket(
    db: AsyncSession, staff_user: User, request: CheckinRequest
) -> CheckinResponse:
    scan_key = {
        "event_id": request.event_id,
        "ticket_code": request.ticket_code,
        "scan_id": request.scan_id or uuid4().hex,
    }
    connection = await db.connection()
    row = (await connection.execute(LOCK_TICKET, scan_key)).one_or_none()
    if row is None:
        raise NotFoundError("event")
    ticket = row if row.id else None

    now = get_current_time()
    verdict = evaluate_ticket(ticket, request.event_id, now)
    is_admitted = verdict.result == ScanResult.CHECKED_IN
    values = {
        **scan_key,
        **verdict._asdict(),
        "id": uuid4(),
        "staff_user_id": staff_user.id,
        "scanned_at": now,
        "admission": Admission.FIRST if is_admitted else Admission.REFUSED,
    }
    parameters = {f"new_{name}": value for name, value in values.items()}
    if await connection.scalar(RECORD_SCAN, parameters) is None:
        first_attempt = (await db.scalars(select(Scan).filter_by(**scan_key))).one()
        return build_response(first_attempt, ticket)

    response = build_response(verdict, ticket)
    if is_admitted and response.ticket:
        # `ticket` was read before the update.
        response.ticket.status = TicketStatus.CHECKED_IN
        response.ticket.checked_in_at = now
        response.ticket.revision += 1
    return response
