from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lapel.accounts.dependencies import StaffUser
from lapel.checkin import batches, conflicts, service, ticket_list, undo
from lapel.checkin.schemas import (
    CheckinConflict,
    CheckinRequest,
    CheckinResponse,
    CheckinTicket,
    ScanBatch,
    ScanBatchResponse,
    TicketListPage,
)
from lapel.events.schemas import EventSummary
from lapel.http.dependencies import Database, Paging
from lapel.pagination import Page

router = APIRouter(prefix="/checkin", tags=["checkin"])


@router.post("")
async def check_in_ticket(
    db: Database, staff_user: StaffUser, body: CheckinRequest
) -> CheckinResponse:
    return await service.check_in_ticket(db, staff_user, body)


@router.post("/batch")
async def synchronize_scans(
    db: Database, staff_user: StaffUser, body: ScanBatch
) -> ScanBatchResponse:
    return await batches.synchronize_scans(db, staff_user, body)


@router.delete("/tickets/{ticket_id}")
async def undo_checkin(db: Database, staff_user: StaffUser, ticket_id: UUID) -> CheckinTicket:
    return await undo.undo_checkin(db, ticket_id)


@router.get("/events")
async def list_checkin_events(
    db: Database, staff_user: StaffUser, paging: Paging
) -> Page[EventSummary]:
    return await ticket_list.list_checkin_events(db, paging)


@router.get("/events/{event_id}/tickets")
async def list_changed_tickets(
    db: Database,
    staff_user: StaffUser,
    event_id: UUID,
    since: Annotated[int, Query(ge=0)] = 0,
    cursor: Annotated[str | None, Query(max_length=200)] = None,
) -> TicketListPage:
    return await ticket_list.list_changed_tickets(db, event_id, since, cursor)


@router.get("/events/{event_id}/conflicts")
async def list_checkin_conflicts(
    db: Database, staff_user: StaffUser, event_id: UUID, paging: Paging
) -> Page[CheckinConflict]:
    return await conflicts.list_conflicts(db, event_id, paging)
