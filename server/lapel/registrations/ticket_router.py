from uuid import UUID

from fastapi import APIRouter

from lapel.accounts.dependencies import CurrentUser
from lapel.events.schemas import EventSummary
from lapel.http.dependencies import Database, Paging
from lapel.pagination import Page
from lapel.registrations import my_tickets, ticket_changes
from lapel.registrations.responses import build_ticket_detail
from lapel.registrations.schemas import (
    EventTickets,
    HolderName,
    MyTickets,
    TicketDetail,
    TicketTransfer,
)

router = APIRouter(tags=["registrations"])


@router.get("/me/tickets")
async def get_my_tickets(db: Database, user: CurrentUser) -> MyTickets:
    return await my_tickets.get_my_tickets(db, user)


@router.get("/me/tickets/past-events")
async def list_past_ticket_events(
    db: Database, user: CurrentUser, paging: Paging
) -> Page[EventSummary]:
    return await my_tickets.list_past_events(db, user, paging)


@router.get("/events/{event_id}/tickets")
async def get_event_tickets(db: Database, user: CurrentUser, event_id: UUID) -> EventTickets:
    return await my_tickets.get_event_tickets(db, user, event_id)


@router.put("/tickets/{ticket_id}/holder")
async def rename_ticket_holder(
    db: Database, user: CurrentUser, ticket_id: UUID, body: HolderName
) -> TicketDetail:
    return build_ticket_detail(await ticket_changes.rename_holder(db, user, ticket_id, body.name))


@router.post("/tickets/{ticket_id}/transfer")
async def transfer_ticket(
    db: Database, user: CurrentUser, ticket_id: UUID, body: TicketTransfer
) -> TicketDetail:
    return build_ticket_detail(await ticket_changes.transfer_ticket(db, user, ticket_id, body))
