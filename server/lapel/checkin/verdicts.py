"""The answer to a scan, for single scans and batches alike."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row

from lapel.checkin.models import RejectionReason, Scan, ScanResult
from lapel.checkin.schemas import CheckinResponse, CheckinTicket
from lapel.checkin.ticket_list import SELECT_TICKETS
from lapel.events.models import Event
from lapel.registrations.models import Ticket, TicketStatus

REASONS_BY_STATUS = {
    TicketStatus.HELD: RejectionReason.UNPAID,
    TicketStatus.CANCELLED: RejectionReason.CANCELLED,
}
SELECT_SCANNED_TICKETS = SELECT_TICKETS.add_columns(
    Ticket.event_id, Event.title.label("event_title")
).join(Event, Event.id == Ticket.event_id)

TicketRow = Row[*tuple[Any, ...]]


class Verdict(NamedTuple):
    result: ScanResult
    reason: RejectionReason | None = None
    checked_in_at: datetime | None = None


def evaluate_ticket(
    ticket: Ticket | TicketRow | None, event_id: UUID, scanned_at: datetime
) -> Verdict:
    if ticket is None:
        return Verdict(ScanResult.INVALID, RejectionReason.UNKNOWN)
    if ticket.event_id != event_id:
        return Verdict(ScanResult.INVALID, RejectionReason.WRONG_EVENT)
    if ticket.status in REASONS_BY_STATUS:
        return Verdict(ScanResult.INVALID, REASONS_BY_STATUS[ticket.status])
    if ticket.status == TicketStatus.CHECKED_IN:
        return Verdict(ScanResult.ALREADY_CHECKED_IN, checked_in_at=ticket.checked_in_at)
    return Verdict(ScanResult.CHECKED_IN, checked_in_at=scanned_at)


def build_response(verdict: Verdict | Scan, ticket: TicketRow | None) -> CheckinResponse:
    """`ticket` is a row of `SELECT_SCANNED_TICKETS`."""
    is_other_event = verdict.reason == RejectionReason.WRONG_EVENT
    return CheckinResponse(
        result=verdict.result,
        reason=verdict.reason,
        checked_in_at=verdict.checked_in_at,
        attendee_name=ticket.holder_name if ticket else None,
        other_event_title=ticket.event_title if ticket and is_other_event else None,
        ticket=CheckinTicket.model_validate(ticket) if ticket and not is_other_event else None,
    )
