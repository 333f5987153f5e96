from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import StaffUser
from lapel.event_editing import duplication, queries, service, ticket_types
from lapel.event_editing.schemas import (
    EventDuplication,
    EventUpdate,
    NewEvent,
    StaffEventDetail,
    StaffEventFilter,
    StaffEventSummary,
    StaffTicketType,
    TicketTypeInput,
)
from lapel.http.dependencies import Database, Paging, SearchQuery
from lapel.pagination import Page

router = APIRouter(prefix="/staff", tags=["events"])


@router.get("/events")
async def list_staff_events(
    db: Database,
    staff_user: StaffUser,
    paging: Paging,
    status: StaffEventFilter = StaffEventFilter.UPCOMING,
    query: SearchQuery = "",
) -> Page[StaffEventSummary]:
    return await queries.list_staff_events(db, paging, status, query)


@router.post("/events", status_code=201)
async def create_event(db: Database, staff_user: StaffUser, body: NewEvent) -> StaffEventDetail:
    event = await service.create_event(db, body)
    return await queries.get_staff_event(db, event.id)


@router.get("/events/{event_id}")
async def get_staff_event(db: Database, staff_user: StaffUser, event_id: UUID) -> StaffEventDetail:
    return await queries.get_staff_event(db, event_id)


@router.put("/events/{event_id}")
async def update_event(
    db: Database, staff_user: StaffUser, event_id: UUID, body: EventUpdate
) -> StaffEventDetail:
    await service.update_event(db, event_id, body)
    return await queries.get_staff_event(db, event_id)


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(db: Database, staff_user: StaffUser, event_id: UUID) -> None:
    await service.delete_event(db, event_id)


@router.put("/events/{event_id}/publication", status_code=204)
async def publish_event(db: Database, staff_user: StaffUser, event_id: UUID) -> None:
    await service.publish_event(db, event_id)


@router.delete("/events/{event_id}/publication", status_code=204)
async def unpublish_event(db: Database, staff_user: StaffUser, event_id: UUID) -> None:
    await service.unpublish_event(db, event_id)


@router.post("/events/{event_id}/duplicates", status_code=201)
async def duplicate_event(
    db: Database, staff_user: StaffUser, event_id: UUID, body: EventDuplication
) -> StaffEventDetail:
    event = await duplication.duplicate_event(db, event_id, body)
    return await queries.get_staff_event(db, event.id)


@router.post("/events/{event_id}/ticket-types", status_code=201)
async def create_ticket_type(
    db: Database, staff_user: StaffUser, event_id: UUID, body: TicketTypeInput
) -> StaffTicketType:
    return StaffTicketType.model_validate(await ticket_types.create_ticket_type(db, event_id, body))


@router.put("/ticket-types/{ticket_type_id}")
async def update_ticket_type(
    db: Database, staff_user: StaffUser, ticket_type_id: UUID, body: TicketTypeInput
) -> StaffTicketType:
    ticket_type = await ticket_types.update_ticket_type(db, staff_user, ticket_type_id, body)
    return StaffTicketType.model_validate(ticket_type)


@router.delete("/ticket-types/{ticket_type_id}", status_code=204)
async def delete_ticket_type(db: Database, staff_user: StaffUser, ticket_type_id: UUID) -> None:
    await ticket_types.delete_ticket_type(db, ticket_type_id)
