from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from lapel.checkin.models import RejectionReason, ScanResult
from lapel.events.schemas import EventSummary
from lapel.registrations.models import TicketStatus
from lapel.registrations.ticket_codes import normalize_ticket_code
from lapel.schemas import ClientId, Instant, RequestSchema, ResponseSchema

MAX_BATCH_SIZE = 2000
MAX_STORED_CODE_LENGTH = 64

# Any QR code can be scanned, so a malformed code is an unknown ticket and not a 422.
ScannedCode = Annotated[
    str, AfterValidator(lambda text: normalize_ticket_code(text)[:MAX_STORED_CODE_LENGTH])
]


class CheckinRequest(RequestSchema):
    event_id: UUID
    ticket_code: ScannedCode
    scan_id: ClientId | None = None


class QueuedScan(RequestSchema):
    scan_id: ClientId
    ticket_code: ScannedCode
    scanned_at: Instant
    # The device's decision. False also withdraws an earlier admission with the same `scan_id`.
    is_admitted: bool = True


class ScanBatch(RequestSchema):
    event_id: UUID
    scans: list[QueuedScan] = Field(max_length=MAX_BATCH_SIZE)


class CheckinTicket(ResponseSchema):
    id: UUID
    revision: int
    ticket_code: str
    status: TicketStatus
    checked_in_at: datetime | None
    holder_name: str
    holder_email: str | None
    ticket_type_name: str
    seat_number: int
    seat_count: int


class CheckinResponse(ResponseSchema):
    result: ScanResult
    attendee_name: str | None
    checked_in_at: datetime | None
    reason: RejectionReason | None
    other_event_title: str | None
    # The ticket's current state. Null unless it belongs to the scanned event.
    ticket: CheckinTicket | None


class ScanBatchResponse(ResponseSchema):
    # In the order of the request's scans.
    results: list[CheckinResponse]
    new_conflict_count: int


class TicketListPage(ResponseSchema):
    items: list[CheckinTicket]
    next_cursor: str | None
    event: EventSummary
    conflict_count: int
    server_time: datetime
    # The first page's value is the `since` of the next download.
    sync_token: int


class CheckinConflict(ResponseSchema):
    id: UUID
    ticket_code: str
    # Null if a transfer has replaced the code.
    attendee_name: str | None
    # Null for a valid ticket that was admitted more than once.
    reason: RejectionReason | None
    scanned_at: datetime
    staff_name: str
    checked_in_at: datetime | None
    first_staff_name: str | None
    timezone: str
